import type {
  Coordinates,
  LocationResult,
  LocationService,
} from '../../src/types/platformServices';
import {createObservable} from './createObservable';

export const MADRID_CENTER: Coordinates = {lat: 40.4168, lng: -3.7038};

const METERS_PER_LATITUDE_DEGREE = 111_195;
const DEFAULT_ACCURACY_METERS = 10;
/** A phone keeps reporting fixes while it is stationary. */
const FIX_INTERVAL_MS = 5000;

export type LocationFailure = Exclude<LocationResult['status'], 'located'>;

export type SimulatedLocation =
  (Coordinates & {accuracyMeters?: number}) | LocationFailure;

export interface StandInLocationService extends LocationService {
  setLocation(location: SimulatedLocation): void;
  getOpenSettingsCount(): number;
}

export function moveNorth(
  {lat, lng}: Coordinates,
  meters: number,
): Coordinates {
  return {lat: lat + meters / METERS_PER_LATITUDE_DEGREE, lng};
}

function createLocationResult(location: SimulatedLocation): LocationResult {
  if (typeof location === 'string') {
    return {status: location};
  }
  const {lat, lng, accuracyMeters = DEFAULT_ACCURACY_METERS} = location;
  return {
    status: 'located',
    fix: {lat, lng, accuracyMeters, timestamp: Date.now()},
  };
}

export function createStandInLocationService(): StandInLocationService {
  const location = createObservable<SimulatedLocation>(MADRID_CENTER);
  let openSettingsCount = 0;

  return {
    setLocation: location.setValue,
    getOpenSettingsCount: () => openSettingsCount,
    getApproximateLocation: async () =>
      createLocationResult(location.getValue()),
    watchPreciseLocation(listener) {
      const reportLocation = () =>
        listener(createLocationResult(location.getValue()));
      const unsubscribe = location.subscribe(reportLocation);
      const interval = setInterval(reportLocation, FIX_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(interval);
      };
    },
    async openSettings() {
      openSettingsCount += 1;
    },
  };
}
