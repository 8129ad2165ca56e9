import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../types/platformServices';
import {findCityAt, loadCities, type City} from '../utils/cities';
import {roundCoordinates, type Place} from '../utils/region';
import {usePlatform} from './usePlatform';

/** Returns a function that rounds a position and names it from the city list, with no request. */
export function usePlaceLookup() {
  const {t} = useTranslation('settings');
  const {locale} = usePlatform();
  const citiesRef = useRef<City[]>(null);

  return function findPlace(position: Coordinates): Place {
    const coordinates = roundCoordinates(position);
    citiesRef.current ??= loadCities();
    const city = findCityAt(citiesRef.current, coordinates);
    return {
      ...coordinates,
      name: city?.name ?? t('region.unnamed'),
      countryCode: city?.countryCode ?? locale.getLocale().countryCode,
    };
  };
}
