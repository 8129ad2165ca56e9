import {useTranslation} from 'react-i18next';
import type {Listing} from '../services/generatedApi';
import {useFormatters} from './useFormatters';
import {usePricing} from './usePricing';

export function useListingText() {
  const {t} = useTranslation('market');
  const {formatDistance, formatMoney} = useFormatters();
  const pricing = usePricing();

  /** In the user's currency, or in its own when there is no exchange rate. */
  function getDisplayedAskPrice({askPrice}: Listing) {
    return askPrice && pricing.convertForDisplay(askPrice);
  }

  function describeAsk(listing: Listing): string {
    const askPrice = getDisplayedAskPrice(listing);
    if (askPrice !== null) {
      return formatMoney(askPrice);
    }
    return t(listing.mode === 'trade' ? 'modes.trade' : 'openToOffers');
  }

  /** Positions are rounded to about 1 km, so a finer distance would be false precision. */
  function describeDistance(
    {distanceKm}: Pick<Listing, 'distanceKm'>,
    key: 'distance' | 'approximateDistance',
  ): string {
    return Math.round(distanceKm) <= 1
      ? t('nearby')
      : t(key, {distance: formatDistance(Math.round(distanceKm) * 1000)});
  }

  return {getDisplayedAskPrice, describeAsk, describeDistance};
}
