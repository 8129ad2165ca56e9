import {useState} from 'react';
import type {LocationResult} from '../types/platformServices';
import type {Place} from '../utils/region';
import {usePlaceLookup} from './usePlaceLookup';
import {usePlatform} from './usePlatform';

type LocationFailure = Exclude<LocationResult['status'], 'located'>;

/** Finds the device's rounded position and names it from the city list, with no request. */
export function useCurrentPlace() {
  const {location} = usePlatform();
  const findPlace = usePlaceLookup();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function locatePlace(): Promise<Place | null> {
    setFailure(null);
    const result = await location.getApproximateLocation();
    if (result.status !== 'located') {
      setFailure(result.status);
      return null;
    }
    return findPlace(result.fix);
  }

  return {locatePlace, failure, clearFailure: () => setFailure(null)};
}
