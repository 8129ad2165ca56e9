import Big from 'big.js';
import {isPriceStale} from '../../utils/cardAttributes';
import type {Pricing} from '../../utils/pricing';
import type {Money} from '../generatedApi';
import type {CollectionItem} from './types';

const COVER_CARD_COUNT = 3;
/** Below every known price. */
const UNPRICED_RANK = -1;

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

interface CoverCandidate {
  item: CollectionItem;
  /** For ordering only. */
  rank: number;
}

/** Keeps the highest ranks in `candidates`, in descending order. Among equals, the earliest wins. */
function addCoverCandidate(
  candidates: CoverCandidate[],
  item: CollectionItem,
  rank: number,
) {
  const lowestRank = candidates[COVER_CARD_COUNT - 1]?.rank ?? -Infinity;
  if (rank > lowestRank) {
    candidates.push({item, rank});
    candidates.sort((first, second) => second.rank - first.rank);
    candidates.splice(COVER_CARD_COUNT);
  }
}

function addCount(counts: Map<string, number>, key: string, count: number) {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

function getLatestDate(countsByPriceDate: Map<string, number>) {
  return [...countsByPriceDate.keys()].sort().pop() ?? null;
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
  const coverCandidates: CoverCandidate[] = [];
  for (const item of items) {
    const {money, reference} = pricing.getUnitPrice(item);
    cardCount += item.quantity;
    if (money?.currency === pricing.currency) {
      addCount(countsByAmount, money.amount, item.quantity);
      addCoverCandidate(coverCandidates, item, Number(money.amount));
    } else {
      unpricedCount += item.quantity;
      addCoverCandidate(coverCandidates, item, UNPRICED_RANK);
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
    priceDate: getLatestDate(countsByPriceDate),
    countsByPriceDate,
    coverItems: coverCandidates.map(({item}) => item),
  };
}

/** Combines the `summaries` of disjoint groups of items, without reading their rows again. */
export function mergeSummaries(
  summaries: CollectionSummary[],
  pricing: Pricing,
): CollectionSummary {
  let cardCount = 0;
  let unpricedCount = 0;
  let total = new Big(0);
  const countsByPriceDate = new Map<string, number>();
  for (const summary of summaries) {
    cardCount += summary.cardCount;
    unpricedCount += summary.unpricedCount;
    total = total.plus(summary.value.amount);
    summary.countsByPriceDate.forEach((count, fetchedAt) =>
      addCount(countsByPriceDate, fetchedAt, count),
    );
  }
  const coverCandidates = summaries.flatMap(summary => summary.coverItems);
  return {
    cardCount,
    unpricedCount,
    value: {amount: total.toFixed(2), currency: pricing.currency},
    priceDate: getLatestDate(countsByPriceDate),
    countsByPriceDate,
    coverItems: summarizeItems(coverCandidates, pricing).coverItems,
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
