import {Linking, Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {
  PhotoPickerResult,
  PhotoPickerService,
  PickedFile,
} from '../types/platformServices';

const MAX_SIDE_PIXELS = 2048;

/** Keeps a photo under the server's size limit, and converts HEIC, which it cannot decode. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

function convertAsset({
  uri,
  fileName = 'photo.jpg',
  type = 'image/jpeg',
}: Asset): PickedFile[] {
  return uri === undefined
    ? []
    : [{uri, uploadPart: {uri, name: fileName, type}}];
}

function convertResponse({
  errorCode,
  assets = [],
}: ImagePickerResponse): PhotoPickerResult {
  if (errorCode !== undefined) {
    return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  return {status: 'picked', files: assets.flatMap(convertAsset)};
}

/** On iOS, `launchCamera` ignores a denied permission and opens a black preview. */
async function takePhoto(): Promise<PhotoPickerResult> {
  const permission = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (permission === RESULTS.GRANTED) {
    return convertResponse(await launchCamera(PICKER_OPTIONS));
  }
  return {
    status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
  };
}

export const photoPickerService: PhotoPickerService = {
  async pickPhotos(source, maxCount) {
    if (source === 'library') {
      return convertResponse(
        await launchImageLibrary({...PICKER_OPTIONS, selectionLimit: maxCount}),
      );
    }
    return takePhoto();
  },
  openSettings: () => Linking.openSettings(),
};
