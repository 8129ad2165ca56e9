import {
  type Colors,
  darkColors,
  gameColors,
  heroColors,
  lightColors,
} from './colors';
import {durations, opacity, radii, shadows, sizes, spacing} from './metrics';
import {typography} from './typography';

export type ThemePreference = 'system' | 'light' | 'dark';

function createTheme(colors: Colors, isDark: boolean) {
  return {
    isDark,
    colors,
    gameColors,
    spacing,
    radii,
    sizes,
    opacity,
    durations,
    shadows,
    typography,
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
export const heroTheme = createTheme(heroColors, true);
