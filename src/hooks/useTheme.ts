import {useContext} from 'react';
import {ThemeContext} from '../context/ThemeContext';
import type {Theme} from '../theme/theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
