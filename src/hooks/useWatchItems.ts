import {useMemo} from 'react';
import {useWatchItemPagesInfiniteQuery} from '../services/pagedApi';
import {usePagedList} from './usePagedList';

/** Needs Pro. Each item's `id` is its catalog card's. */
export function useWatchItems() {
  const query = useWatchItemPagesInfiniteQuery({});
  const pages = query.currentData?.pages;
  const currentData = useMemo(
    () =>
      pages && {
        pages: pages.map(page => ({
          ...page,
          items: page.items.map(item => ({...item, id: item.catalogCardId})),
        })),
      },
    [pages],
  );
  return usePagedList({...query, currentData});
}
