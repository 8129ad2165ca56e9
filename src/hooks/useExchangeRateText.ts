import {useTranslation} from 'react-i18next';
import type {Currency} from '../services/generatedApi';
import {useAppServices} from './useAppServices';
import {useFormatters} from './useFormatters';
import {usePricing} from './usePricing';

/** Describes the rate that converts reference prices to `currency`. Dollars need none. */
export function useExchangeRateText(currency: Currency): string | undefined {
  const {t} = useTranslation('settings');
  const {formatDayInline, formatNumber} = useFormatters();
  const now = useAppServices().serverClock.getTime();
  const rate = usePricing().exchangeRates.find(
    entry => entry.currency === currency,
  );

  if (currency === 'USD') {
    return undefined;
  }
  return rate === undefined
    ? t('currency.noRate')
    : t('currency.rate', {
        rate: formatNumber(Number(rate.unitsPerUsd), 2),
        currency,
        day: formatDayInline(rate.fetchedAt, now),
      });
}
