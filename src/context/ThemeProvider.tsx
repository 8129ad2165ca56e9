import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type ThemePreference} from '../theme/theme';
import {ThemeContext} from './ThemeContext';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

function ThemeProvider({preference, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export default ThemeProvider;
