import {getCountry, getLocales} from 'react-native-localize';
import type {LocaleService} from '../types/platformServices';

export const localeService: LocaleService = {
  getLocale: () => ({
    languageCode: getLocales()[0]?.languageCode ?? 'es',
    countryCode: getCountry(),
  }),
};
