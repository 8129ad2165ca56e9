import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExploreFilters} from '../../hooks/useMapPins';
import {usePagedList} from '../../hooks/usePagedList';
import {useExplorePagesInfiniteQuery} from '../../services/pagedApi';
import FloatingButton from '../shared/FloatingButton';
import ListingGrid from './ListingGrid';

interface ExploreListProps {
  filters: ExploreFilters;
  emptyState: ReactNode;
  onPublish: () => void;
}

function ExploreList({filters, emptyState, onPublish}: ExploreListProps) {
  const {t} = useTranslation('market');
  const pages = useExplorePagesInfiniteQuery(filters, {
    refetchOnMountOrArgChange: true,
  });
  const list = usePagedList(pages);
  // On a small phone the button would cover the actions of an empty or error state.
  const hasFloatingButton = list.status === 'loading' || list.items.length > 0;

  return (
    <>
      <ListingGrid
        // A change of filters starts again at the top.
        key={JSON.stringify(filters)}
        list={list}
        isNextPageError={pages.isFetchNextPageError}
        emptyState={emptyState}
      />
      {hasFloatingButton && (
        <FloatingButton
          label={t('explore.publish')}
          icon="plus"
          onPress={onPublish}
        />
      )}
    </>
  );
}

export default ExploreList;
