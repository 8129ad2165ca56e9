import {weakMapMemoize} from '@reduxjs/toolkit';
import {getCardName} from '../../utils/cardAttributes';
import type {Pricing} from '../../utils/pricing';
import {normalizeSearchText} from '../../utils/text';
import type {CatalogCard} from '../generatedApi';
import {getPriceRank} from './summary';
import type {CollectionItem} from './types';

/** A folder key is a folder id or one of these. */
export const ALL_CARDS_KEY = 'all';
export const UNFILED_KEY = 'unfiled';

export const SORT_ORDERS = ['recent', 'price', 'name'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export function getFolderKey(folderId: string | null): string {
  return folderId ?? UNFILED_KEY;
}

export function filterByFolder(items: CollectionItem[], folderKey: string) {
  return folderKey === ALL_CARDS_KEY
    ? items
    : items.filter(item => getFolderKey(item.folderId) === folderKey);
}

const getSearchText = weakMapMemoize(
  ({name, nameEs, setName, setCode, number}: CatalogCard) =>
    normalizeSearchText([name, nameEs, setName, setCode, number].join(' ')),
);

/** Keeps the items whose names, set or number contain every word of `query`. */
export function searchItems(items: CollectionItem[], query: string) {
  const words = normalizeSearchText(query)
    .split(/[\s.,:;!?¡¿-]+/)
    .filter(Boolean);
  return words.length === 0
    ? items
    : items.filter(({card}) =>
        words.every(word => getSearchText(card).includes(word)),
      );
}

const getSortName = weakMapMemoize((card: CatalogCard, language: string) =>
  normalizeSearchText(getCardName(card, language)),
);

function compareKeys(first: string | number, second: string | number): number {
  return Number(first > second) - Number(first < second);
}

/** Newest, most valuable or alphabetically first at the top. Ties are ordered by id. */
export function sortItems(
  items: CollectionItem[],
  order: SortOrder,
  {pricing, language}: {pricing: Pricing; language: string},
): CollectionItem[] {
  const getSortKey = {
    recent: (item: CollectionItem) => -Date.parse(item.createdAt),
    price: (item: CollectionItem) => -getPriceRank(item, pricing),
    name: (item: CollectionItem) => getSortName(item.card, language),
  }[order];
  return items
    .map(item => ({item, key: getSortKey(item)}))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key) ||
        compareKeys(first.item.id, second.item.id),
    )
    .map(({item}) => item);
}
