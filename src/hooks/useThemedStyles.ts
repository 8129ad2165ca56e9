import {useMemo} from 'react';
import type {Theme} from '../theme/theme';
import {useTheme} from './useTheme';

/** `createStyles` must be a module-level function, or it runs on every render. */
export function useThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
