import {useDeferredValue, useMemo} from 'react';
import {searchItems, type SortOrder} from '../services/collection/browsing';
import type {CollectionItem} from '../services/collection/types';
import {useSortedItems} from './useSortedItems';

/** Sorts and searches `items`. The search is deferred, so typing stays responsive. */
export function useVisibleItems(
  items: CollectionItem[],
  query: string,
  sortOrder: SortOrder,
): CollectionItem[] {
  const deferredQuery = useDeferredValue(query);
  const sortedItems = useSortedItems(items, sortOrder);
  return useMemo(
    () => searchItems(sortedItems, deferredQuery),
    [sortedItems, deferredQuery],
  );
}
