import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCollectionRefresh} from '../../hooks/useCollectionRefresh';
import {useTheme} from '../../hooks/useTheme';
import type {CollectionItem} from '../../services/collection/types';
import CardTile from './CardTile';

const COLUMN_COUNT = 3;

interface CardGridProps {
  items: CollectionItem[];
  emptyState: ReactElement;
}

function CardGrid({items, emptyState}: CardGridProps) {
  const navigation = useNavigation();
  const {sizes, spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const refreshProps = useCollectionRefresh();
  const listWidth = useWindowDimensions().width - insets.left - insets.right;
  // Each cell centres its tile, which leaves half a gap on both sides.
  const cellWidth = (listWidth - spacing.md) / COLUMN_COUNT;
  const tileWidth = Math.floor(cellWidth - spacing.md);

  const openCard = useCallback(
    ({id}: CollectionItem) =>
      navigation.navigate('CardDetail', {ownedCardId: id}),
    [navigation],
  );

  return (
    <FlashList
      {...refreshProps}
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <CardTile item={item} width={tileWidth} onPress={openCard} />
      )}
      // Otherwise a card added at the top would push itself out of view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={emptyState}
      contentContainerStyle={{
        paddingHorizontal: spacing.md / 2,
        paddingTop: spacing.md,
        paddingBottom: sizes.floatingClearance + insets.bottom,
      }}
    />
  );
}

export default CardGrid;
