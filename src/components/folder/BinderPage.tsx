import {StyleSheet, View} from 'react-native';
import type {CardInteraction} from '../../hooks/useCardSelection';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CollectionItem} from '../../services/collection/types';
import type {Theme} from '../../theme/theme';
import BinderPocket from './BinderPocket';

const POCKETS_PER_SIDE = 3;
export const POCKETS_PER_PAGE = POCKETS_PER_SIDE ** 2;
const SIDE_INDEXES = [...Array(POCKETS_PER_SIDE).keys()];

interface BinderPageProps extends CardInteraction {
  /** At most `POCKETS_PER_PAGE`. The remaining pockets are drawn empty. */
  items: CollectionItem[];
  width: number;
  height: number;
}

function BinderPage({
  items,
  width,
  height,
  selectedIds,
  ...handlers
}: BinderPageProps) {
  const {sizes, spacing} = useTheme();
  const styles = useThemedStyles(createStyles);

  // The largest card that fits both axes, so that a page never scrolls.
  const getPocketLimit = (length: number) =>
    (length - spacing.md * 2 - spacing.xs * (POCKETS_PER_SIDE - 1)) /
    POCKETS_PER_SIDE;
  const horizontalInset = spacing.xs * 2;
  const verticalInset = spacing.xs + sizes.badge;
  const cardWidth = Math.max(
    sizes.card.xs,
    Math.floor(
      Math.min(
        getPocketLimit(width) - horizontalInset,
        (getPocketLimit(height) - verticalInset) * sizes.cardAspectRatio,
      ),
    ),
  );
  const pocketSize = {
    width: cardWidth + horizontalInset,
    height: cardWidth / sizes.cardAspectRatio + verticalInset,
  };

  function renderPocket(index: number) {
    const item = items[index];
    return (
      <View key={index} style={[styles.pocket, pocketSize]}>
        {item && (
          <BinderPocket
            {...handlers}
            item={item}
            isSelected={selectedIds?.has(item.id)}
            cardWidth={cardWidth}
          />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.page, {width, height}]}>
      {SIDE_INDEXES.map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {SIDE_INDEXES.map(columnIndex =>
            renderPocket(rowIndex * POCKETS_PER_SIDE + columnIndex),
          )}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    page: {alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
    row: {flexDirection: 'row', gap: spacing.xs},
    pocket: {
      borderRadius: radii.control,
      backgroundColor: colors.pocket,
      boxShadow: `inset 0 0 0 ${sizes.border}px ${colors.border}`,
    },
  });

export default BinderPage;
