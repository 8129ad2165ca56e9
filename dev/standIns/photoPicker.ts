import type {
  PhotoPickerResult,
  PhotoPickerService,
  PickedFile,
} from '../../src/types/platformServices';
import samplePhotos from './samplePhotos.json';

export interface StandInPhotoPicker extends PhotoPickerService {
  /** Sets the result of later calls. `null` restores the sample photos. */
  setResult(result: PhotoPickerResult | null): void;
  setCameraAllowed(isAllowed: boolean): void;
  getOpenSettingsCount(): number;
}

/** Returns one of the drawn JPEG files in `samplePhotos.json`. */
export async function loadSamplePhoto(index: number): Promise<PickedFile> {
  const uri = `data:image/jpeg;base64,${samplePhotos[index % samplePhotos.length]}`;
  const response = await fetch(uri);
  return {uri, uploadPart: await response.blob()};
}

/** Each call picks the next sample photo, without showing a picker. */
export function createStandInPhotoPicker(): StandInPhotoPicker {
  let fixedResult: PhotoPickerResult | null = null;
  let isCameraAllowed = true;
  let pickCount = 0;
  let openSettingsCount = 0;

  return {
    setResult(result) {
      fixedResult = result;
    },
    setCameraAllowed(isAllowed) {
      isCameraAllowed = isAllowed;
    },
    getOpenSettingsCount: () => openSettingsCount,
    async pickPhotos(source) {
      if (source === 'camera' && !isCameraAllowed) {
        return {status: 'denied'};
      }
      return (
        fixedResult ?? {
          status: 'picked',
          files: [await loadSamplePhoto(pickCount++)],
        }
      );
    },
    async openSettings() {
      openSettingsCount += 1;
    },
  };
}
