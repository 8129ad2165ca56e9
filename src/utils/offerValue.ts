import Big from 'big.js';
import type {Cash, Money, TradeItem} from '../services/generatedApi';
import {findReferencePrice} from './cardAttributes';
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

function getSideValue(
  {items, cash}: OfferSide<PricedItem>,
  convertMoney: MoneyConverter,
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
    hasUnconvertedCash: cashValue === null,
  };
}

export function getOfferValue(
  offer: {items: PricedItem[]; cash: Cash | null},
  userId: string,
  convertMoney: MoneyConverter,
): OfferValue {
  const sides = getOfferSides(offer, userId);
  const given = getSideValue(sides.given, convertMoney);
  const received = getSideValue(sides.received, convertMoney);
  return {given, received, difference: received.total.minus(given.total)};
}

/** False when the side's total is 0 only because nothing in it could be priced. */
export function hasKnownValue(side: SideValue): boolean {
  return (
    side.total.gt(0) || (side.unpricedCount === 0 && !side.hasUnconvertedCash)
  );
}
