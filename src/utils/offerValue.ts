import Big from 'big.js';
import type {Cash, Money, TradeItem} from '../services/generatedApi';
import {findReferencePrice, isPriceStale} from './cardAttributes';
import {countCopies, getOfferSides, type OfferSide} from './tradeRules';

export type PricedItem = Pick<
  TradeItem,
  'fromUserId' | 'quantity' | 'card' | 'finish' | 'askPrice'
>;

/** Converts to the user's currency. Returns null when an exchange rate is missing. */
export type MoneyConverter = (money: Money) => Big | null;

export interface SideValue {
  total: Big;
  /** Copies without a price, which `total` omits. */
  unpricedCount: number;
  /** Copies that `total` counts at a stale reference price. */
  staleCount: number;
  /** The side's cash has no exchange rate, so `total` omits it. */
  hasUnconvertedCash: boolean;
}

export interface OfferValue {
  given: SideValue;
  received: SideValue;
  /** Received minus given: positive when the offer favours the user. */
  difference: Big;
}

/** Values all copies of `item` at their asking price, or else at the reference price of their finish. */
export function getItemValue(
  item: PricedItem,
  convertMoney: MoneyConverter,
): Big | null {
  const reference = findReferencePrice(item.card, item.finish);
  const unitPrice: Money | null =
    item.askPrice ??
    (reference && {amount: reference.priceUsd, currency: 'USD'});
  return (unitPrice && convertMoney(unitPrice)?.times(item.quantity)) ?? null;
}

function hasStalePrice(item: PricedItem, serverTime: number): boolean {
  const reference = findReferencePrice(item.card, item.finish);
  return (
    item.askPrice === null &&
    reference !== null &&
    isPriceStale(reference, serverTime)
  );
}

function getSideValue(
  {items, cash}: OfferSide<PricedItem>,
  convertMoney: MoneyConverter,
  serverTime: number,
): SideValue {
  const itemValues = items.map(item => getItemValue(item, convertMoney));
  const cashValue = cash ? convertMoney(cash) : new Big(0);
  return {
    total: [...itemValues, cashValue].reduce<Big>(
      (total, value) => total.plus(value ?? 0),
      new Big(0),
    ),
    unpricedCount: countCopies(
      items.filter((_, index) => itemValues[index] === null),
    ),
    staleCount: countCopies(
      items.filter(
        (item, index) =>
          itemValues[index] !== null && hasStalePrice(item, serverTime),
      ),
    ),
    hasUnconvertedCash: cashValue === null,
  };
}

export function getOfferValue(
  offer: {items: PricedItem[]; cash: Cash | null},
  userId: string,
  convertMoney: MoneyConverter,
  serverTime: number,
): OfferValue {
  const sides = getOfferSides(offer, userId);
  const given = getSideValue(sides.given, convertMoney, serverTime);
  const received = getSideValue(sides.received, convertMoney, serverTime);
  return {given, received, difference: received.total.minus(given.total)};
}

/** False when the side's total is 0 only because nothing in it could be priced. */
export function hasKnownValue(side: SideValue): boolean {
  return (
    side.total.gt(0) || (side.unpricedCount === 0 && !side.hasUnconvertedCash)
  );
}
