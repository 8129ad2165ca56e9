import Big from 'big.js';
import type {Pricing} from '../../utils/pricing';
import type {Money} from '../generatedApi';
import type {CollectionItem} from './types';

const COVER_CARD_COUNT = 3;

export interface CollectionSummary {
  /** Copies, not rows. */
  cardCount: number;
  /** The copies that `value` leaves out. */
  unpricedCount: number;
  value: Money;
  /** The latest date of a reference price in `value`. */
  priceDate: string | null;
  /** The most valuable rows, in descending order. */
  coverItems: CollectionItem[];
}

/** For ordering only. An unknown price is below every known one. */
export function getPriceRank(item: CollectionItem, pricing: Pricing): number {
  const {money} = pricing.getUnitPrice(item);
  return money?.currency === pricing.currency ? Number(money.amount) : -1;
}

function findCoverItems(items: CollectionItem[], pricing: Pricing) {
  return items
    .map(item => ({item, rank: getPriceRank(item, pricing)}))
    .sort((first, second) => second.rank - first.rank)
    .slice(0, COVER_CARD_COUNT)
    .map(({item}) => item);
}

export function summarizeItems(
  items: CollectionItem[],
  pricing: Pricing,
): CollectionSummary {
  let cardCount = 0;
  let unpricedCount = 0;
  let total = new Big(0);
  let priceDate: string | null = null;
  for (const item of items) {
    const {money, reference} = pricing.getUnitPrice(item);
    cardCount += item.quantity;
    if (money?.currency === pricing.currency) {
      total = total.plus(new Big(money.amount).times(item.quantity));
    } else {
      unpricedCount += item.quantity;
    }
    if (reference !== null && reference.fetchedAt > (priceDate ?? '')) {
      priceDate = reference.fetchedAt;
    }
  }
  return {
    cardCount,
    unpricedCount,
    value: {amount: total.toFixed(2), currency: pricing.currency},
    priceDate,
    coverItems: findCoverItems(items, pricing),
  };
}
