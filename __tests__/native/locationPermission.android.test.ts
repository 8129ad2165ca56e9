import {PermissionsAndroid} from 'react-native';
import {requestLocationPermission} from '../../src/native/locationPermission';

jest.mock('@react-native-community/geolocation', () => ({}));

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    [COARSE_LOCATION]: 'granted',
    [FINE_LOCATION]: 'denied',
  });
});

afterEach(() => jest.restoreAllMocks());

test('approximate location requests only the coarse permission', async () => {
  await requestLocationPermission('approximate');

  expect(PermissionsAndroid.request.mock.calls).toEqual([[COARSE_LOCATION]]);
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test('precise location is denied when only coarse location is granted', async () => {
  const isAllowed = await requestLocationPermission('precise');

  expect(isAllowed).toBe(false);
});
