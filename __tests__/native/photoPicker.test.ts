import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {photoPickerService} from '../../src/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PICKER_RESPONSE = {assets: [{uri: 'file:///photo.jpg'}]};

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue(RESULTS.GRANTED);
  launchCamera.mockResolvedValue(PICKER_RESPONSE);
  launchImageLibrary.mockResolvedValue(PICKER_RESPONSE);
});

test.each([
  ['ios', PERMISSIONS.IOS.CAMERA],
  ['android', PERMISSIONS.ANDROID.CAMERA],
])('on %s the camera requests %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await photoPickerService.pickPhotos('camera', 1);

  expect(request).toHaveBeenCalledWith(expected);
});

test('a granted camera returns its photo', async () => {
  const actual = await photoPickerService.pickPhotos('camera', 1);

  expect(actual).toMatchObject({
    status: 'picked',
    files: [{uri: 'file:///photo.jpg'}],
  });
});

test.each([
  [RESULTS.DENIED, 'denied'],
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'unavailable'],
])(
  'the permission result %s returns %s without opening the camera',
  async (permission, expected) => {
    request.mockResolvedValue(permission);

    const actual = await photoPickerService.pickPhotos('camera', 1);

    expect(actual).toEqual({status: expected});
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('the library requests no permission', async () => {
  await photoPickerService.pickPhotos('library', 4);

  expect(request).not.toHaveBeenCalled();
});
