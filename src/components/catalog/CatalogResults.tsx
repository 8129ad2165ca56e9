import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePagedList} from '../../hooks/usePagedList';
import {useTheme} from '../../hooks/useTheme';
import {getErrorCode} from '../../services/apiError';
import type {
  CatalogCard,
  CatalogSet,
  GameId,
} from '../../services/generatedApi';
import {useCatalogSearchPagesInfiniteQuery} from '../../services/pagedApi';
import {countCodePoints} from '../../utils/validation';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ListFooter from '../shared/ListFooter';
import ScreenScroll from '../shared/ScreenScroll';
import SkeletonList from '../shared/SkeletonList';
import CatalogResultRow from './CatalogResultRow';

interface CatalogResultsProps {
  gameId: GameId;
  query: string;
  set: CatalogSet | null;
  onSelect: (card: CatalogCard) => void;
  onClearSet: () => void;
}

function CatalogResults({
  gameId,
  query,
  set,
  onSelect,
  onClearSet,
}: CatalogResultsProps) {
  const {t} = useTranslation(['catalog', 'card']);
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const list = usePagedList(
    useCatalogSearchPagesInfiniteQuery({
      game: gameId,
      q: query,
      set: set?.code,
    }),
  );

  function renderNoMatch() {
    // One character finds only an exact name, so no result means "keep typing".
    if (countCodePoints(query) === 1) {
      return <EmptyState icon="form-textbox" title={t('keepTyping')} />;
    }
    return (
      <EmptyState
        icon="magnify-close"
        title={t('noMatchTitle', {query})}
        message={
          set
            ? t('noMatchInSet', {set: set.name})
            : t('noMatchMessage', {game: t(`card:games.${gameId}`)})
        }
        action={
          set ? {label: t('searchAllSets'), onPress: onClearSet} : undefined
        }
      />
    );
  }

  if (list.status === 'loading') {
    return <SkeletonList />;
  }
  if (list.items.length === 0) {
    return (
      <ScreenScroll hasBottomInset>
        {list.status === 'error' ? (
          <ErrorState code={getErrorCode(list.error)} onRetry={list.refresh} />
        ) : (
          renderNoMatch()
        )}
      </ScreenScroll>
    );
  }
  return (
    <FlashList
      // A new search starts at the top.
      key={[gameId, set?.code, query].join()}
      data={list.items}
      keyExtractor={card => card.id}
      renderItem={({item}) => (
        <CatalogResultRow card={item} onPress={onSelect} />
      )}
      onEndReached={list.loadMore}
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingBottom: insets.bottom,
      }}
      ListFooterComponent={
        <ListFooter
          isLoading={list.isLoadingMore}
          errorCode={list.error ? getErrorCode(list.error) : null}
          onRetry={list.hasMore ? list.loadMore : list.refresh}
        />
      }
    />
  );
}

export default CatalogResults;
