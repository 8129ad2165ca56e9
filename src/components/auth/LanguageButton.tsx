import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {
  selectLanguage,
  settingsChanged,
} from '../../store/settings/settingsSlice';
import Button from '../shared/Button';

interface LanguageButtonProps {
  style: StyleProp<ViewStyle>;
}

/** Switches to the other language before sign-in, when Settings is unreachable. */
function LanguageButton({style}: LanguageButtonProps) {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const otherLanguage = useAppSelector(selectLanguage) === 'es' ? 'en' : 'es';

  return (
    <Button
      variant="text"
      size="compact"
      icon="translate"
      label={t(`language.${otherLanguage}`)}
      style={style}
      onPress={() => dispatch(settingsChanged({language: otherLanguage}))}
    />
  );
}

export default LanguageButton;
