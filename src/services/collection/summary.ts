import Big from 'big.js';
import {isPriceStale} from '../../utils/cardAttributes';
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
  /** The copies valued at a reference price, by its `fetchedAt`. */
  countsByPriceDate: Map<string, number>;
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

function addCount(counts: Map<string, number>, key: string, count: number) {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

export function summarizeItems(
  items: CollectionItem[],
  pricing: Pricing,
): CollectionSummary {
  let cardCount = 0;
  let unpricedCount = 0;
  // Decimal arithmetic runs once per distinct amount, not once per row.
  const countsByAmount = new Map<string, number>();
  const countsByPriceDate = new Map<string, number>();
  for (const item of items) {
    const {money, reference} = pricing.getUnitPrice(item);
    cardCount += item.quantity;
    if (money?.currency === pricing.currency) {
      addCount(countsByAmount, money.amount, item.quantity);
    } else {
      unpricedCount += item.quantity;
    }
    if (reference !== null) {
      addCount(countsByPriceDate, reference.fetchedAt, item.quantity);
    }
  }
  const total = [...countsByAmount].reduce(
    (sum, [amount, count]) => sum.plus(new Big(amount).times(count)),
    new Big(0),
  );
  return {
    cardCount,
    unpricedCount,
    value: {amount: total.toFixed(2), currency: pricing.currency},
    priceDate: [...countsByPriceDate.keys()].sort().pop() ?? null,
    countsByPriceDate,
    coverItems: findCoverItems(items, pricing),
  };
}

/** The copies whose reference price is stale at `now`, in milliseconds since the epoch. */
export function countStaleCopies(
  {countsByPriceDate}: CollectionSummary,
  now: number,
): number {
  return [...countsByPriceDate]
    .filter(([fetchedAt]) => isPriceStale({fetchedAt}, now))
    .reduce((total, [, count]) => total + count, 0);
}
