import {getNumberFormat} from './intlFormats';

const SMALLEST_FIVE_DIGIT_NUMBER = 10_000;

/**
 * Groups four-digit numbers too. Spanish locales skip their separator, and
 * Hermes lacks `useGrouping: 'always'`, so a leading 1 is added and removed.
 * `value` must already be rounded to the precision of `format`.
 */
export function formatGrouped(
  format: Intl.NumberFormat,
  value: number,
): string {
  const magnitude = Math.abs(value);
  if (magnitude < 1000 || magnitude >= SMALLEST_FIVE_DIGIT_NUMBER) {
    return format.format(value);
  }
  return format
    .format(value + Math.sign(value) * SMALLEST_FIVE_DIGIT_NUMBER)
    .replace('1', '');
}

export function formatNumber(
  value: number,
  locale: string,
  fractionDigits = 0,
): string {
  const format = getNumberFormat(locale, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return formatGrouped(format, Number(value.toFixed(fractionDigits)));
}
