import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {SortOrder} from '../services/collection/browsing';
import {createItemSorter} from '../services/collection/itemSorter';
import type {CollectionItem} from '../services/collection/types';
import {usePricing} from './usePricing';

export function useSortedItems(
  items: CollectionItem[],
  order: SortOrder,
  isReversed = false,
): CollectionItem[] {
  const {language} = useTranslation().i18n;
  const pricing = usePricing();
  const sortItems = useMemo(
    () => createItemSorter(order, {pricing, language, isReversed}),
    [order, pricing, language, isReversed],
  );
  return useMemo(() => sortItems(items), [sortItems, items]);
}
