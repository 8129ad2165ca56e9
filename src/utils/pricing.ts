import type {
  Amount,
  CatalogCard,
  Currency,
  ExchangeRate,
  Finish,
  Money,
  ReferencePrice,
} from '../services/generatedApi';
import {findReferencePrice} from './cardAttributes';
import {memoizeByIdentity} from './memoize';
import {convertMoney} from './money';

/** The props of a `PriceLabel`. */
export interface Price {
  /** Null when unknown. */
  money: Money | null;
  /** The record behind `money`, if it is a reference price. */
  reference: ReferencePrice | null;
}

interface PricedCopy {
  card: Pick<CatalogCard, 'prices'>;
  finish: Finish;
  estPrice: Money | null;
}

export interface Pricing {
  /** The user's currency, or USD while that has no exchange rate. */
  currency: Currency;
  exchangeRates: readonly ExchangeRate[];
  /** Converts to `currency`. Without a rate, it returns `money` in its own currency. */
  convertForDisplay(money: Money): Money;
  getReferencePrice(card: Pick<CatalogCard, 'prices'>, finish: Finish): Price;
  /** The value of one copy: the owner's estimate, or else the reference price. */
  getUnitPrice(copy: PricedCopy): Price;
}

export function createPricing(
  userCurrency: Currency,
  exchangeRates: readonly ExchangeRate[],
): Pricing {
  const hasRate = exchangeRates.some(rate => rate.currency === userCurrency);
  const currency = hasRate ? userCurrency : 'USD';

  function convertForDisplay(money: Money): Money {
    return convertMoney(money, currency, exchangeRates) ?? money;
  }

  // A large collection has few distinct prices.
  const moneyByUsdAmount = new Map<Amount, Money>();

  function convertFromUsd(amount: Amount): Money {
    let money = moneyByUsdAmount.get(amount);
    if (money === undefined) {
      money = convertForDisplay({amount, currency: 'USD'});
      moneyByUsdAmount.set(amount, money);
    }
    return money;
  }

  function getReferencePrice(
    card: Pick<CatalogCard, 'prices'>,
    finish: Finish,
  ): Price {
    const reference = findReferencePrice(card, finish);
    const money = reference && convertFromUsd(reference.priceUsd);
    return {money, reference};
  }

  // Memoized, since every total converts every estimate.
  const convertEstimate = memoizeByIdentity(convertForDisplay);

  function getUnitPrice({card, finish, estPrice}: PricedCopy): Price {
    return estPrice === null
      ? getReferencePrice(card, finish)
      : {money: convertEstimate(estPrice), reference: null};
  }

  return {
    currency,
    exchangeRates,
    convertForDisplay,
    getReferencePrice,
    getUnitPrice,
  };
}
