import {useMemo} from 'react';
import {useListMatchesQuery} from '../services/generatedApi';
import {usePagedList} from './usePagedList';

/** Needs Pro. The matches as a list of one page; each `id` is the collector's. */
export function useMatches() {
  const query = useListMatchesQuery();
  const page = query.currentData;
  const currentData = useMemo(
    () =>
      page && {
        pages: [
          {
            ...page,
            items: page.items.map(match => ({...match, id: match.user.id})),
          },
        ],
      },
    [page],
  );
  return usePagedList({
    ...query,
    currentData,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: query.refetch,
  });
}
