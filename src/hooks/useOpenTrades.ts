import {useEffect} from 'react';
import type {Trade} from '../services/generatedApi';
import {useTradePagesInfiniteQuery} from '../services/pagedApi';
import {usePagedList, type PagedList} from './usePagedList';

/** Loads every page, since grouping and counting need all open trades. */
export function useOpenTrades(): PagedList<Trade> {
  const query = useTradePagesInfiniteQuery({scope: 'open'});
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return usePagedList(query);
}
