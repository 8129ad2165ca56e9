import {useTranslation} from 'react-i18next';
import {useOfflineCatalogSearch} from '../../hooks/useOfflineCatalogSearch';
import {usePagedList} from '../../hooks/usePagedList';
import {getErrorCode} from '../../services/apiError';
import {useCatalogSearchPagesInfiniteQuery} from '../../services/pagedApi';
import {countCodePoints} from '../../utils/validation';
import Banner from '../shared/Banner';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ListFooter from '../shared/ListFooter';
import ScreenScroll from '../shared/ScreenScroll';
import SkeletonList from '../shared/SkeletonList';
import CatalogList, {type CatalogResultsProps} from './CatalogList';

function CatalogResults(props: CatalogResultsProps) {
  const {gameId, query, set, onClearSet} = props;
  const {t} = useTranslation(['catalog', 'card', 'common']);
  const list = usePagedList(
    useCatalogSearchPagesInfiniteQuery({
      game: gameId,
      q: query,
      set: set?.code,
    }),
  );
  const cachedCards = useOfflineCatalogSearch({
    gameId,
    query,
    setCode: set?.code,
  });
  const isUnreachable =
    list.status === 'error' &&
    ['network', 'timeout'].includes(getErrorCode(list.error));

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
  if (isUnreachable && cachedCards.length > 0) {
    return (
      <CatalogList
        {...props}
        cards={cachedCards}
        ListHeaderComponent={
          <Banner
            variant="strip"
            icon="cloud-off-outline"
            message={t('recent.title')}
            action={{label: t('common:actions.retry'), onPress: list.refresh}}
          />
        }
      />
    );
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
    <CatalogList
      {...props}
      cards={list.items}
      onEndReached={list.loadMore}
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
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
