import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import ThemeProvider from '../../context/ThemeProvider';
import {useAppSelector} from '../../hooks/useAppSelector';
import {createI18n} from '../../i18n/createI18n';
import {
  selectLanguage,
  selectThemePreference,
} from '../../store/settings/settingsSlice';

interface SettingsProviderProps {
  children: ReactNode;
}

/** Applies the stored language and theme. */
function SettingsProvider({children}: SettingsProviderProps) {
  const language = useAppSelector(selectLanguage);
  const themePreference = useAppSelector(selectThemePreference);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={themePreference}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

export default SettingsProvider;
