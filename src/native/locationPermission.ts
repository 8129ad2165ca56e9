import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

export type LocationPrecision = 'approximate' | 'precise';

export const PERMISSION_DENIED_CODE = 1;

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const IOS_PROBE_TIMEOUT_MS = 500;

async function requestAndroidPermission(precision: LocationPrecision) {
  if (precision === 'approximate') {
    return (await PermissionsAndroid.request(COARSE_LOCATION)) === 'granted';
  }
  // Android 12 ignores a request for fine location that omits coarse location.
  const results = await PermissionsAndroid.requestMultiple([
    COARSE_LOCATION,
    FINE_LOCATION,
  ]);
  return results[FINE_LOCATION] === 'granted';
}

/**
 * Only `getCurrentPosition` reports an earlier denial on iOS. It also opens the
 * system prompt, and a denial given there reaches the watch that follows.
 */
function requestIosPermission() {
  return new Promise<boolean>(resolve =>
    Geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== PERMISSION_DENIED_CODE),
      {timeout: IOS_PROBE_TIMEOUT_MS},
    ),
  );
}

/** Resolves with false when the user has denied the permission. */
export function requestLocationPermission(
  precision: LocationPrecision,
): Promise<boolean> {
  return Platform.OS === 'ios'
    ? requestIosPermission()
    : requestAndroidPermission(precision);
}
