import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Money} from '../services/generatedApi';
import {createDateFormatters} from '../utils/dates';
import {formatDistance} from '../utils/distance';
import {formatMoney} from '../utils/money';
import {formatNumber} from '../utils/numbers';
import {useFormatLocale} from './useFormatLocale';

export function useFormatters() {
  const {t} = useTranslation();
  const locale = useFormatLocale();

  return useMemo(
    () => ({
      ...createDateFormatters(locale, t),
      formatMoney: (money: Money) => formatMoney(money, locale),
      formatNumber: (value: number, fractionDigits?: number) =>
        formatNumber(value, locale, fractionDigits),
      formatDistance: (meters: number) => formatDistance(meters, locale),
    }),
    [locale, t],
  );
}
