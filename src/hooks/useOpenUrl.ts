import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from './useToast';

/** The function shows a toast when no app handles `url`. */
export function useOpenUrl() {
  const {t} = useTranslation('settings');
  const {showToast} = useToast();

  return (url: string) => {
    Linking.openURL(url).catch(() =>
      showToast({message: t('linkFailed'), tone: 'error'}),
    );
  };
}
