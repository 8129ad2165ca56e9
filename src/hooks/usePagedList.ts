import {useMemo, useState} from 'react';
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
  const pages = query.currentData?.pages;
  const items = useMemo(() => flattenPages(pages ?? []), [pages]);
  const hasFailed = query.isError && !query.isFetching;
  const statusWithoutPages = hasFailed ? 'error' : 'loading';

  return {
    status: pages?.length ? 'ready' : statusWithoutPages,
    items,
    error: hasFailed ? query.error : undefined,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    isRefreshing,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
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
