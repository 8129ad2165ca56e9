import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {CardInteraction} from '../../hooks/useCardSelection';
import {useCollectionRefresh} from '../../hooks/useCollectionRefresh';
import {useTheme} from '../../hooks/useTheme';
import type {CollectionItem} from '../../services/collection/types';
import CardRow from './CardRow';
import CardTile from './CardTile';

const GRID_COLUMN_COUNT = 3;
/** About one row of tiles. Each search or sort renders this buffer twice over, beside the visible rows. */
const DRAW_DISTANCE = 200;

const getItemKey = (item: CollectionItem) => item.id;

interface CardListProps extends CardInteraction {
  items: CollectionItem[];
  isGrid: boolean;
  /** The list returns to the top when this changes. */
  criteriaKey: string;
}

function CardList({
  items,
  isGrid,
  criteriaKey,
  selectedIds,
  onPress,
  onLongPress,
}: CardListProps) {
  const {sizes, spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const refreshProps = useCollectionRefresh();
  const listRef = useRef<FlashListRef<CollectionItem>>(null);
  const listWidth = useWindowDimensions().width - insets.left - insets.right;
  // Each cell centres its tile, which leaves half a gap on both sides.
  const cellWidth = (listWidth - spacing.md) / GRID_COLUMN_COUNT;
  const tileWidth = Math.floor(cellWidth - spacing.md);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [criteriaKey]);

  const renderItem = useCallback(
    ({item}: {item: CollectionItem}) => {
      const isSelected = selectedIds?.has(item.id);
      const cellProps = {item, isSelected, onPress, onLongPress};
      return isGrid ? (
        <CardTile {...cellProps} width={tileWidth} />
      ) : (
        <CardRow {...cellProps} />
      );
    },
    [isGrid, tileWidth, selectedIds, onPress, onLongPress],
  );

  return (
    <FlashList
      {...refreshProps}
      ref={listRef}
      data={items}
      numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
      keyExtractor={getItemKey}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderItem}
      // Otherwise a card added at the top would push itself out of view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        ...(isGrid && {
          paddingHorizontal: spacing.md / 2,
          paddingTop: spacing.md,
        }),
        paddingBottom: sizes.floatingClearance + insets.bottom,
      }}
    />
  );
}

export default memo(CardList);
