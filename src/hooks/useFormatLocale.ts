import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from './usePlatform';

/** The `Intl` locale: the app's language with the device's country, such as `es-MX`. */
export function useFormatLocale(): string {
  const {language} = useTranslation().i18n;
  const {locale} = usePlatform();
  return useMemo(
    () => `${language}-${locale.getLocale().countryCode}`,
    [language, locale],
  );
}
