import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocationResult} from '../types/platformServices';
import {findCityAt, loadCities} from '../utils/cities';
import {roundCoordinates, type Place} from '../utils/region';
import {usePlatform} from './usePlatform';

type LocationFailure = Exclude<LocationResult['status'], 'located'>;

/** Finds the device's rounded position and names it from the city list, with no request. */
export function useCurrentPlace() {
  const {t} = useTranslation('settings');
  const {location, locale} = usePlatform();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function locatePlace(): Promise<Place | null> {
    setFailure(null);
    const result = await location.getApproximateLocation();
    if (result.status !== 'located') {
      setFailure(result.status);
      return null;
    }
    const coordinates = roundCoordinates(result.fix);
    const city = findCityAt(loadCities(), coordinates);
    return {
      ...coordinates,
      name: city?.name ?? t('region.unnamed'),
      countryCode: city?.countryCode ?? locale.getLocale().countryCode,
    };
  }

  return {locatePlace, failure, clearFailure: () => setFailure(null)};
}
