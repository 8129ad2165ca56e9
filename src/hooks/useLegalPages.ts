import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {usePlatform} from './usePlatform';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The server's public pages, which open in the browser in the app's language. */
export function useLegalPages() {
  const {i18n} = useTranslation();
  const {apiBaseUrl, crashReporter} = usePlatform();

  function openLegalPage(page: (typeof LEGAL_PAGES)[number]) {
    Linking.openURL(`${apiBaseUrl}/${page}?lang=${i18n.language}`).catch(
      crashReporter.reportError,
    );
  }

  return {openLegalPage};
}
