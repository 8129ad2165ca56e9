import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  searchItems,
  sortItems,
  type SortOrder,
} from '../services/collection/browsing';
import type {CollectionItem} from '../services/collection/types';
import {usePricing} from './usePricing';

/** Sorts and searches `items`. The search is deferred, so typing stays responsive. */
export function useVisibleItems(
  items: CollectionItem[],
  query: string,
  sortOrder: SortOrder,
): CollectionItem[] {
  const {language} = useTranslation().i18n;
  const pricing = usePricing();
  const deferredQuery = useDeferredValue(query);
  const sortedItems = useMemo(
    () => sortItems(items, sortOrder, {pricing, language}),
    [items, sortOrder, pricing, language],
  );
  return useMemo(
    () => searchItems(sortedItems, deferredQuery),
    [sortedItems, deferredQuery],
  );
}
