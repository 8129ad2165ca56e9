import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {sortItems, type SortOrder} from '../services/collection/browsing';
import type {CollectionItem} from '../services/collection/types';
import {usePricing} from './usePricing';

export function useSortedItems(
  items: CollectionItem[],
  order: SortOrder,
  isReversed = false,
): CollectionItem[] {
  const {language} = useTranslation().i18n;
  const pricing = usePricing();
  return useMemo(
    () => sortItems(items, order, {pricing, language, isReversed}),
    [items, order, pricing, language, isReversed],
  );
}
