import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import type {
  CatalogCard,
  CatalogSet,
  GameId,
} from '../../services/generatedApi';
import {getWatchBatchIds} from '../../utils/watchBatches';

export interface CatalogResultsProps {
  gameId: GameId;
  query: string;
  set: CatalogSet | null;
  renderRow: (card: CatalogCard, watchBatchIds: string) => ReactElement;
  onClearSet: () => void;
}

interface CatalogListProps
  extends
    CatalogResultsProps,
    Pick<
      FlashListProps<CatalogCard>,
      | 'onEndReached'
      | 'refreshing'
      | 'onRefresh'
      | 'ListHeaderComponent'
      | 'ListFooterComponent'
    > {
  cards: CatalogCard[];
}

function CatalogList({
  gameId,
  query,
  set,
  cards,
  renderRow,
  onEndReached,
  refreshing,
  onRefresh,
  ListHeaderComponent,
  ListFooterComponent,
}: CatalogListProps) {
  const {sizes, spacing} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      // A new search starts at the top.
      key={[gameId, set?.code, query].join()}
      data={cards}
      keyExtractor={card => card.id}
      renderItem={({item, index}) =>
        renderRow(item, getWatchBatchIds(cards, index))
      }
      onEndReached={onEndReached}
      refreshing={refreshing}
      onRefresh={onRefresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingBottom: insets.bottom + sizes.floatingClearance,
      }}
      ListHeaderComponent={ListHeaderComponent}
      ListFooterComponent={ListFooterComponent}
    />
  );
}

export default CatalogList;
