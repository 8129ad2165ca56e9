import type {ReactNode} from 'react';
import type {ExploreFilters} from '../../hooks/useMapPins';
import {usePagedList} from '../../hooks/usePagedList';
import {useExplorePagesInfiniteQuery} from '../../services/pagedApi';
import ListingGrid from './ListingGrid';

interface ExploreListProps {
  filters: ExploreFilters;
  emptyState: ReactNode;
}

function ExploreList({filters, emptyState}: ExploreListProps) {
  const pages = useExplorePagesInfiniteQuery(filters, {
    refetchOnMountOrArgChange: true,
  });
  const list = usePagedList(pages);

  return (
    <ListingGrid
      // A change of filters starts again at the top.
      key={JSON.stringify(filters)}
      list={list}
      isNextPageError={pages.isFetchNextPageError}
      emptyState={emptyState}
    />
  );
}

export default ExploreList;
