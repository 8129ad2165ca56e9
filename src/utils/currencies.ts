import type {Currency} from '../services/generatedApi';

/** Each currency with the ISO 3166 codes of the countries where it is the default. */
const COUNTRY_CODES_BY_CURRENCY: Record<Currency, string[]> = {
  EUR: ['ES'],
  USD: ['US', 'EC', 'SV', 'PR'],
  MXN: ['MX'],
  ARS: ['AR'],
  BOB: ['BO'],
  CLP: ['CL'],
  COP: ['CO'],
  CRC: ['CR'],
  CUP: ['CU'],
  DOP: ['DO'],
  GTQ: ['GT'],
  HNL: ['HN'],
  NIO: ['NI'],
  PAB: ['PA'],
  PEN: ['PE'],
  PYG: ['PY'],
  UYU: ['UY'],
  VES: ['VE'],
};

export const CURRENCIES = Object.keys(COUNTRY_CODES_BY_CURRENCY) as Currency[];

/** Returns USD, the currency of reference prices, for an unlisted `countryCode`. */
export function getDefaultCurrency(countryCode: string): Currency {
  return (
    CURRENCIES.find(currency =>
      COUNTRY_CODES_BY_CURRENCY[currency].includes(countryCode),
    ) ?? 'USD'
  );
}
