import {useEffect, useMemo} from 'react';
import {useWatchItemPagesInfiniteQuery} from '../services/pagedApi';
import {createWatchLookup} from '../utils/watchLookup';

/** Loads the whole watchlist, for a list whose rows would otherwise each request their status. Needs Pro. */
export function useWatchLookup() {
  const {
    data,
    isLoading,
    isFetching,
    isError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useWatchItemPagesInfiniteQuery({});

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const findItem = useMemo(
    () => createWatchLookup(data?.pages.flatMap(page => page.items) ?? []),
    [data],
  );
  return {
    findItem,
    isError,
    refetch,
    isLoading: isLoading || (hasNextPage && !isError),
  };
}
