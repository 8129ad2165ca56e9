import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type {Theme} from '../theme/theme';

export function createNavigationTheme({
  colors,
  isDark,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
