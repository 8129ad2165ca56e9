import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Linking, Platform} from 'react-native';
import type {
  LocationResult,
  LocationService,
  Unsubscribe,
} from '../types/platformServices';
import {
  PERMISSION_DENIED_CODE,
  requestLocationPermission,
  type LocationPrecision,
} from './locationPermission';

/** The library applies no timeout to a watch. */
const FIRST_RESULT_TIMEOUT_MS = 20_000;

// Without `distanceFilter: 0`, a stationary phone stops reporting fixes.
const WATCH_OPTIONS = {
  approximate: {
    enableHighAccuracy: false,
    maximumAge: 600_000,
    interval: 1000,
    distanceFilter: 0,
  },
  precise: {
    enableHighAccuracy: true,
    maximumAge: 0,
    interval: 2000,
    distanceFilter: 0,
  },
};

function convertPosition({
  coords,
  timestamp,
}: GeolocationResponse): LocationResult {
  const {latitude: lat, longitude: lng, accuracy: accuracyMeters} = coords;
  return {status: 'located', fix: {lat, lng, accuracyMeters, timestamp}};
}

function watchLocation(
  precision: LocationPrecision,
  listener: (result: LocationResult) => void,
): Unsubscribe {
  let isStopped = false;
  let watchId: number | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function reportResult(result: LocationResult) {
    clearTimeout(timeout);
    if (!isStopped) {
      listener(result);
    }
  }

  function startWatch() {
    timeout = setTimeout(
      () => reportResult({status: 'timeout'}),
      FIRST_RESULT_TIMEOUT_MS,
    );
    watchId = Geolocation.watchPosition(
      position => reportResult(convertPosition(position)),
      ({code}) =>
        reportResult({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      WATCH_OPTIONS[precision],
    );
  }

  requestLocationPermission(precision).then(
    isAllowed => {
      if (!isAllowed) {
        reportResult({status: 'denied'});
      } else if (!isStopped) {
        startWatch();
      }
    },
    () => reportResult({status: 'unavailable'}),
  );

  return () => {
    isStopped = true;
    clearTimeout(timeout);
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  };
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    // On Android the library would always request the precise permission.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Safe zones are indoors, where the GPS provider alone gives no fix.
    locationProvider: 'playServices',
  });

  return {
    // With Play services, `getCurrentPosition` ignores its timeout.
    getApproximateLocation: () =>
      new Promise(resolve => {
        const stopWatch = watchLocation('approximate', result => {
          stopWatch();
          resolve(result);
        });
      }),
    watchPreciseLocation: listener => watchLocation('precise', listener),
    openSettings: () => Linking.openSettings(),
  };
}
