import {selectPricing} from '../store/collection/selectors';
import type {Pricing} from '../utils/pricing';
import {useAppSelector} from './useAppSelector';

/** Prices in the user's currency. Spread a `Price` into `PriceLabel` to show it. */
export function usePricing(): Pricing {
  return useAppSelector(selectPricing);
}
