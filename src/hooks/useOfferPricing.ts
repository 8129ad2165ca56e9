import Big from 'big.js';
import type {Cash} from '../services/generatedApi';
import {convertMoney} from '../utils/money';
import {
  getItemValue,
  getOfferValue,
  type MoneyConverter,
  type PricedItem,
} from '../utils/offerValue';
import {useAppServices} from './useAppServices';
import {useCurrentUser} from './useCurrentUser';
import {useFormatters} from './useFormatters';
import {usePricing} from './usePricing';

/** Values offers from the user's side, in their display currency. */
export function useOfferPricing() {
  const {currency, exchangeRates} = usePricing();
  const {formatMoney} = useFormatters();
  const {id: userId} = useCurrentUser();
  const {serverClock} = useAppServices();

  const convertToAmount: MoneyConverter = money => {
    const converted = convertMoney(money, currency, exchangeRates);
    return converted && new Big(converted.amount);
  };

  return {
    getOfferValue: (offer: {items: PricedItem[]; cash: Cash | null}) =>
      getOfferValue(offer, userId, convertToAmount, serverClock.getTime()),
    getItemValue: (item: PricedItem) => getItemValue(item, convertToAmount),
    /** Formats an unknown `amount` as a dash. */
    formatAmount: (amount: Big | null) =>
      amount === null ? '—' : formatMoney({amount: amount.toFixed(), currency}),
  };
}
