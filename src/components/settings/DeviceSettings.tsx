import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {
  LANGUAGES,
  selectLanguage,
  selectThemePreference,
  settingsChanged,
  THEME_PREFERENCES,
} from '../../store/settings/settingsSlice';
import Panel from '../shared/Panel';
import PickerRow from './PickerRow';

/** The settings that this device stores: language and theme. */
function DeviceSettings() {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const themePreference = useAppSelector(selectThemePreference);

  return (
    <Panel padding="none">
      <PickerRow
        hasDivider
        icon="translate"
        title={t('language.title')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`language.${value}`),
        }))}
        value={language}
        onSelect={value => dispatch(settingsChanged({language: value}))}
      />
      <PickerRow
        icon="theme-light-dark"
        title={t('theme.title')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`theme.${value}`),
        }))}
        value={themePreference}
        onSelect={value => dispatch(settingsChanged({themePreference: value}))}
      />
    </Panel>
  );
}

export default DeviceSettings;
