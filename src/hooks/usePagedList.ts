import {useEffect, useMemo, useState} from 'react';
import type {CursorPage} from '../services/pagedApi';

interface InfiniteQueryResult<Item> {
  currentData?: {pages: CursorPage<Item>[]};
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isUninitialized: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface PagedList<Item> {
  /** `ready` once a page has loaded, even if a later request fails. */
  status: 'loading' | 'error' | 'ready';
  items: Item[];
  /** The failure of the last request, unless another is pending. */
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** True only during `refresh`, so a background refetch shows no spinner. */
  isRefreshing: boolean;
  loadMore: () => void;
  refresh: () => Promise<void>;
}

/** A row can move between two page requests; its first occurrence is kept. */
function flattenPages<Item extends {id: string}>(
  pages: CursorPage<Item>[],
): Item[] {
  const seenIds = new Set<string>();
  return pages
    .flatMap(page => page.items)
    .filter(({id}) => !seenIds.has(id) && seenIds.add(id));
}

/** Turns the result of a `pagedApi` hook into the state and callbacks of a list. */
export function usePagedList<Item extends {id: string}>(
  query: InfiniteQueryResult<Item>,
): PagedList<Item> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isMoreRequested, setIsMoreRequested] = useState(false);
  const {hasNextPage, isFetching, fetchNextPage} = query;
  const pages = query.currentData?.pages;
  const items = useMemo(() => flattenPages(pages ?? []), [pages]);
  const hasFailed = query.isError && !isFetching;
  const statusWithoutPages = hasFailed ? 'error' : 'loading';

  // A list reports its end only once, so a request made during a refetch waits for it.
  useEffect(() => {
    if (isMoreRequested && !isFetching) {
      setIsMoreRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isMoreRequested, isFetching, hasNextPage, fetchNextPage]);

  return {
    status: pages?.length ? 'ready' : statusWithoutPages,
    items,
    error: hasFailed ? query.error : undefined,
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    isRefreshing,
    loadMore() {
      if (hasNextPage && !query.isFetchingNextPage) {
        setIsMoreRequested(true);
      }
    },
    async refresh() {
      if (!query.isUninitialized) {
        setIsRefreshing(true);
        await query.refetch();
        setIsRefreshing(false);
      }
    },
  };
}
