import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from './useTheme';

const MIN_COLUMN_COUNT = 2;

/** Two columns on a phone, and more where the window has room. */
export function useListingGrid() {
  const {sizes, spacing} = useTheme();
  const {width} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const cellPadding = spacing.md / 2;
  const gridPadding = spacing.lg - cellPadding;
  const gridWidth = width - insets.left - insets.right - 2 * gridPadding;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / sizes.card.hero),
  );

  return {
    columnCount,
    cellPadding,
    gridPadding,
    cardWidth:
      Math.floor(gridWidth / columnCount) - 2 * (cellPadding + spacing.sm),
  };
}
