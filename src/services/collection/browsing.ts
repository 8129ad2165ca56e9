import {weakMapMemoize} from '@reduxjs/toolkit';
import {getCardName} from '../../utils/cardAttributes';
import {memoizeByIdentity} from '../../utils/memoize';
import type {Pricing} from '../../utils/pricing';
import {normalizeSearchText} from '../../utils/text';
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

const PADDED_DIGIT_COUNT = 8;

export function getFolderKey(folderId: string | null): string {
  return folderId ?? UNFILED_KEY;
}

const getSearchText = memoizeByIdentity(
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
    : items.filter(({card}) => {
        const searchText = getSearchText(card);
        return words.every(word => searchText.includes(word));
      });
}

const getSortName = weakMapMemoize((card: CatalogCard, language: string) =>
  normalizeSearchText(getCardName(card, language)),
);

/** Pads each run of digits, so that plain string comparison puts `9` before `10a`. */
const getPrintingKey = memoizeByIdentity(
  ({gameId, setName, setCode, number}: CatalogCard) =>
    [
      gameId,
      setName.toLowerCase(),
      setCode,
      number.replace(/\d+/g, digits =>
        digits.padStart(PADDED_DIGIT_COUNT, '0'),
      ),
    ].join('\t'),
);

interface SortOptions {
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
      return getSortName(item.card, language);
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

/**
 * Names and printings ascend; dates, prices and quantities descend. Ties are
 * ordered by id. Keys are computed once per item, never in the comparator.
 */
export function sortItems(
  items: CollectionItem[],
  order: SortOrder,
  options: SortOptions,
): CollectionItem[] {
  const direction = options.isReversed ? -1 : 1;
  return items
    .map(item => ({item, key: getSortKey(item, order, options)}))
    .sort((first, second) => {
      if (first.key === second.key) {
        return first.item.id < second.item.id ? -1 : 1;
      }
      if (first.key === null || second.key === null) {
        return first.key === null ? 1 : -1;
      }
      return first.key < second.key ? -direction : direction;
    })
    .map(({item}) => item);
}
