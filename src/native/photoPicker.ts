import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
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

/** iOS prompts by itself when the camera opens. */
async function requestCameraPermission(): Promise<boolean> {
  return (
    Platform.OS === 'ios' ||
    (await PermissionsAndroid.request('android.permission.CAMERA')) ===
      'granted'
  );
}

export const photoPickerService: PhotoPickerService = {
  async pickPhotos(source, maxCount) {
    if (source === 'library') {
      return convertResponse(
        await launchImageLibrary({...PICKER_OPTIONS, selectionLimit: maxCount}),
      );
    }
    return (await requestCameraPermission())
      ? convertResponse(await launchCamera(PICKER_OPTIONS))
      : {status: 'denied'};
  },
  openSettings: () => Linking.openSettings(),
};
