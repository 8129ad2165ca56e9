import {weakMapMemoize} from '@reduxjs/toolkit';
import {getCardName} from '../../utils/cardAttributes';
import {memoizeByIdentity} from '../../utils/memoize';
import type {Pricing} from '../../utils/pricing';
import {getNaturalSortKey, normalizeSearchText} from '../../utils/text';
import type {CatalogCard} from '../generatedApi';
import type {CollectionItem} from './types';

/** A folder key is a folder id or one of these. */
export const ALL_CARDS_KEY = 'all';
export const UNFILED_KEY = 'unfiled';

export const SORT_ORDERS = [
  'recent',
  'name',
  'price',
  'number',
  'quantity',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const FOLDER_VIEWS = ['grid', 'list', 'binder'] as const;
export type FolderView = (typeof FOLDER_VIEWS)[number];

export function getFolderKey(folderId: string | null): string {
  return folderId ?? UNFILED_KEY;
}

const getSearchText = memoizeByIdentity(
  ({name, nameEs, setName, setCode, number}: CatalogCard) =>
    normalizeSearchText([name, nameEs, setName, setCode, number].join(' ')),
);

const getSearchTexts = memoizeByIdentity((items: CollectionItem[]) =>
  items.map(({card}) => getSearchText(card)),
);

/** Normalizes the texts of `items`, which the first keystroke would otherwise wait for. */
export function prepareSearch(items: CollectionItem[]) {
  getSearchTexts(items);
}

/** Keeps the items whose names, set or number contain every word of `query`. */
export function searchItems(items: CollectionItem[], query: string) {
  const words = normalizeSearchText(query)
    .split(/[\s.,:;!?¡¿-]+/)
    .filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  const searchTexts = getSearchTexts(items);
  return items.filter((_item, index) =>
    words.every(word => searchTexts[index]?.includes(word)),
  );
}

const getSortNameReader = weakMapMemoize((language: string) =>
  memoizeByIdentity((card: CatalogCard) =>
    normalizeSearchText(getCardName(card, language)),
  ),
);

/** Memoized by text, since a collection has far fewer sets than printings. */
const getSetNameKey = weakMapMemoize(getNaturalSortKey);

const getPrintingKey = memoizeByIdentity(
  ({gameId, setName, setCode, number}: CatalogCard) =>
    [gameId, getSetNameKey(setName), setCode, getNaturalSortKey(number)].join(
      '\t',
    ),
);

/** Orders cards by the name of their set, as the `number` order does within a game. */
export function compareSetNames(first: CatalogCard, second: CatalogCard) {
  return getSetNameKey(first.setName) < getSetNameKey(second.setName) ? -1 : 1;
}

export interface SortOptions {
  pricing: Pricing;
  language: string;
  isReversed?: boolean;
}

/** Null sorts last in both directions. */
function getSortKey(
  item: CollectionItem,
  order: SortOrder,
  {pricing, language}: SortOptions,
): string | number | null {
  switch (order) {
    case 'recent':
      return -Date.parse(item.createdAt);
    case 'name':
      return getSortNameReader(language)(item.card);
    case 'number':
      return getPrintingKey(item.card);
    case 'quantity':
      return -item.quantity;
    case 'price': {
      const {money} = pricing.getUnitPrice(item);
      return money?.currency === pricing.currency
        ? -Number(money.amount)
        : null;
    }
  }
}

interface SortEntry {
  item: CollectionItem;
  key: string | number | null;
}

function createComparator({isReversed}: SortOptions) {
  const direction = isReversed ? -1 : 1;
  return (first: SortEntry, second: SortEntry) => {
    if (first.key === second.key) {
      return first.item.id < second.item.id ? -1 : 1;
    }
    if (first.key === null || second.key === null) {
      return first.key === null ? 1 : -1;
    }
    return first.key < second.key ? -direction : direction;
  };
}

/**
 * Names and printings ascend; dates, prices and quantities descend. Ties are
 * ordered by id. Keys are computed once per item, never in the comparator.
 */
export function sortItems(
  items: CollectionItem[],
  order: SortOrder,
  options: SortOptions,
): CollectionItem[] {
  return items
    .map(item => ({item, key: getSortKey(item, order, options)}))
    .sort(createComparator(options))
    .map(({item}) => item);
}

/** Finds by binary search the index at which `item` keeps `sortedItems` in the order of `sortItems`. */
export function findInsertionIndex(
  sortedItems: CollectionItem[],
  item: CollectionItem,
  order: SortOrder,
  options: SortOptions,
): number {
  const compareEntries = createComparator(options);
  const entry = {item, key: getSortKey(item, order, options)};
  let start = 0;
  let end = sortedItems.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    const middleItem = sortedItems[middle]!;
    const key = getSortKey(middleItem, order, options);
    if (compareEntries({item: middleItem, key}, entry) < 0) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}
