import Big from 'big.js';
import type {
  Amount,
  Currency,
  ExchangeRate,
  Money,
} from '../services/generatedApi';
import {getNumberFormat} from './intlFormats';
import {formatGrouped} from './numbers';

const MAX_INTEGER_DIGITS = 12;
const WHOLE_UNIT_CURRENCIES: readonly Currency[] = ['CLP', 'COP', 'PYG'];

const UNGROUPED_AMOUNT = /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/;
/** The decimal separator must differ from the group separator. */
const GROUPED_AMOUNT =
  /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type AmountFailure = 'invalid' | 'ambiguous' | 'fractional' | 'tooLarge';
export type ParsedAmount =
  {status: 'valid'; amount: Amount} | {status: 'empty' | AmountFailure};

export function getFractionDigits(currency: Currency): number {
  return WHOLE_UNIT_CURRENCIES.includes(currency) ? 0 : 2;
}

export function formatMoney({amount, currency}: Money, locale: string): string {
  const fractionDigits = getFractionDigits(currency);
  const format = getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return formatGrouped(
    format,
    new Big(amount).round(fractionDigits).toNumber(),
  );
}

/** The text that an amount field starts with. `parseAmount` reads it back unchanged. */
export function formatAmountInput(amount: Amount, locale: string): string {
  const value = new Big(amount);
  return getNumberFormat(locale, {
    useGrouping: false,
    minimumFractionDigits: value.mod(1).eq(0) ? 0 : 2,
  }).format(value.toNumber());
}

function findUnitsPerUsd(
  currency: Currency,
  exchangeRates: readonly ExchangeRate[],
) {
  return currency === 'USD'
    ? '1'
    : exchangeRates.find(rate => rate.currency === currency)?.unitsPerUsd;
}

/** Rounds to the minor unit of `currency`. Returns null when a rate is missing. */
export function convertMoney(
  money: Money,
  currency: Currency,
  exchangeRates: readonly ExchangeRate[],
): Money | null {
  if (money.currency === currency) {
    return money;
  }
  const sourceRate = findUnitsPerUsd(money.currency, exchangeRates);
  const targetRate = findUnitsPerUsd(currency, exchangeRates);
  if (sourceRate === undefined || targetRate === undefined) {
    return null;
  }
  const product = new Big(money.amount).times(targetRate);
  // Division is the slowest step of a collection's total, and reference prices need none.
  const amount = money.currency === 'USD' ? product : product.div(sourceRate);
  return {amount: amount.toFixed(getFractionDigits(currency)), currency};
}

function splitAmount(text: string) {
  const grouped = GROUPED_AMOUNT.exec(text);
  const ungrouped = UNGROUPED_AMOUNT.exec(text);
  if (grouped) {
    return {integer: grouped[1]?.replace(/\D/g, ''), fraction: grouped[3]};
  }
  return ungrouped && {integer: ungrouped[1], fraction: ungrouped[2]};
}

/**
 * Reads `1,50`, `1.50`, `1.250,00` and `1,250.00`. `1.250` is ambiguous unless
 * `currency` has no minor unit.
 */
export function parseAmount(text: string, currency: Currency): ParsedAmount {
  const normalizedText = text.trim().replace(/\s/g, ' ');
  const hasMinorUnit = getFractionDigits(currency) > 0;
  if (normalizedText === '') {
    return {status: 'empty'};
  }
  if (hasMinorUnit && AMBIGUOUS_AMOUNT.test(normalizedText)) {
    return {status: 'ambiguous'};
  }
  const parts = splitAmount(normalizedText);
  if (parts === null) {
    return {status: 'invalid'};
  }
  const value = new Big(`${parts.integer || '0'}.${parts.fraction || '0'}`);
  if (!hasMinorUnit && !value.mod(1).eq(0)) {
    return {status: 'fractional'};
  }
  if (value.gte(new Big(10).pow(MAX_INTEGER_DIGITS))) {
    return {status: 'tooLarge'};
  }
  return {status: 'valid', amount: value.toFixed(2)};
}
