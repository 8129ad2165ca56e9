import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Theme} from '../theme/theme';
import {useTheme} from './useTheme';

/** All instances of a component share one style sheet for each theme. */
const getStyles = weakMapMemoize(
  <Styles>(createStyles: (theme: Theme) => Styles, theme: Theme) =>
    createStyles(theme),
);

/** `createStyles` must be a module-level function, or it runs on every render. */
export function useThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  return getStyles(createStyles, useTheme());
}
