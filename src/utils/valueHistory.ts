import Big from 'big.js';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import type {Amount, ValueSnapshot} from '../services/generatedApi';

export const HISTORY_RANGES = ['week', 'month', 'year', 'all'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

const RANGE_DAY_COUNTS = {week: 7, month: 30, year: 365, all: Infinity};
/** The part of the chart's height below the lowest value. */
const BASELINE_FRACTION = 0.2;
const FLAT_LINE_FRACTION = 0.5;

export interface ValueChange {
  direction: 'up' | 'down' | 'flat';
  /** Unsigned, like `percent`. */
  amount: Amount;
  /** Null when the first amount is 0. */
  percent: number | null;
}

/** Midnight in the device's time zone. `new Date` would give the previous day west of UTC. */
export function parseSnapshotDate({date}: ValueSnapshot): Date {
  return parseISO(date);
}

export function countDaysBetween(first: ValueSnapshot, last: ValueSnapshot) {
  return differenceInCalendarDays(
    parseSnapshotDate(last),
    parseSnapshotDate(first),
  );
}

/** `history` is oldest first, and `range` ends at its last snapshot. */
export function filterHistory(history: ValueSnapshot[], range: HistoryRange) {
  const last = history[history.length - 1];
  if (last === undefined) {
    return [];
  }
  return history.filter(
    snapshot => countDaysBetween(snapshot, last) <= RANGE_DAY_COUNTS[range],
  );
}

export function getValueChange(
  firstAmount: Amount,
  lastAmount: Amount,
): ValueChange {
  const first = new Big(firstAmount);
  const difference = new Big(lastAmount).minus(first);
  const sign = difference.gt(0) ? 'up' : 'down';
  return {
    direction: difference.eq(0) ? 'flat' : sign,
    amount: difference.abs().toFixed(2),
    percent: first.eq(0)
      ? null
      : difference.abs().times(100).div(first).toNumber(),
  };
}

/** `history` must not be empty. */
export function getAmountBounds(history: ValueSnapshot[]) {
  const amounts = history.map(({amount}) => amount);
  return {
    minAmount: amounts.reduce((min, amount) =>
      new Big(amount).lt(min) ? amount : min,
    ),
    maxAmount: amounts.reduce((max, amount) =>
      new Big(amount).gt(max) ? amount : max,
    ),
  };
}

/** One entry a day: a day without a snapshot repeats the previous one, with its own date. */
export function fillMissingDays(history: ValueSnapshot[]): ValueSnapshot[] {
  return history.flatMap((snapshot, index) => {
    const next = history[index + 1];
    return Array.from(
      {length: next ? countDaysBetween(snapshot, next) : 1},
      () => snapshot,
    );
  });
}

/** For drawing only: each amount as a fraction of the chart's height. */
export function scaleAmounts(history: ValueSnapshot[]): number[] {
  const {minAmount, maxAmount} = getAmountBounds(history);
  const amountSpan = Number(maxAmount) - Number(minAmount);
  return history.map(({amount}) =>
    amountSpan === 0
      ? FLAT_LINE_FRACTION
      : BASELINE_FRACTION +
        ((1 - BASELINE_FRACTION) * (Number(amount) - Number(minAmount))) /
          amountSpan,
  );
}
