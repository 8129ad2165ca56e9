import fc from 'fast-check';
import {
  convertMoney,
  formatAmountInput,
  formatMoney,
  parseAmount,
} from '../../src/utils/money';

const RATES = [
  {currency: 'EUR', unitsPerUsd: '0.9', fetchedAt: ''},
  {currency: 'COP', unitsPerUsd: '4000.5', fetchedAt: ''},
];

describe('parseAmount', () => {
  test.each([
    ['1,50', '1.50'],
    ['1.50', '1.50'],
    ['1.250,00', '1250.00'],
    ['1,250.5', '1250.50'],
    ['1 250', '1250.00'],
    ['1.250.000', '1250000.00'],
    [' 007 ', '7.00'],
    [',5', '0.50'],
    ['12,', '12.00'],
  ])('reads %p as %p', (text, amount) => {
    expect(parseAmount(text, 'EUR')).toEqual({status: 'valid', amount});
  });

  test.each(['1.250', '12,500'])('reports %p as ambiguous', text => {
    expect(parseAmount(text, 'EUR')).toEqual({status: 'ambiguous'});
  });

  test.each([
    'abc',
    '-1',
    '1e3',
    '.',
    '0,125',
    '1.250.00',
    '1,2,3',
    '12.34,56',
    '1250.000',
    '5 €',
  ])('reports %p as invalid', text => {
    expect(parseAmount(text, 'EUR')).toEqual({status: 'invalid'});
  });

  test('reports blank text as empty', () => {
    expect(parseAmount('  ', 'EUR')).toEqual({status: 'empty'});
  });

  test('rejects more than 12 integer digits', () => {
    expect(parseAmount('1000000000000', 'EUR')).toEqual({status: 'tooLarge'});
  });

  test('reads one separator as grouping in a currency without a minor unit', () => {
    expect(parseAmount('50.000', 'COP')).toEqual({
      status: 'valid',
      amount: '50000.00',
    });
  });

  test('rejects a fraction in a currency without a minor unit', () => {
    expect(parseAmount('50,25', 'CLP')).toEqual({status: 'fractional'});
  });

  test('reads back every amount that formatAmountInput writes', () => {
    const property = fc.property(
      fc.integer({min: 0, max: 10 ** 14 - 1}),
      fc.constantFrom('es-ES', 'es-MX', 'en-US'),
      (cents, locale) => {
        const amount = String(cents).padStart(3, '0').replace(/\d\d$/, '.$&');

        const actual = parseAmount(formatAmountInput(amount, locale), 'EUR');

        expect(actual).toEqual({status: 'valid', amount});
      },
    );

    fc.assert(property, {seed: 1});
  });
});

describe('formatMoney', () => {
  test.each([
    ['2846.3', 'EUR', 'es-ES', '2.846,30 €'],
    ['-1000', 'EUR', 'es-ES', '-1.000,00 €'],
    ['999.995', 'EUR', 'es-ES', '1.000,00 €'],
    ['9999.999', 'EUR', 'es-ES', '10.000,00 €'],
    ['1.005', 'USD', 'en-US', '$1.01'],
    ['1846.3', 'MXN', 'es-MX', '$1,846.30'],
    ['1249600.4', 'COP', 'es-CO', '$ 1.249.600'],
  ])('formats %s %s in %s as %s', (amount, currency, locale, expected) => {
    const actual = formatMoney({amount, currency}, locale);

    expect(actual.replace(/\s/g, ' ')).toBe(expected);
  });
});

describe('convertMoney', () => {
  test('rounds half a cent up without a float error', () => {
    expect(
      convertMoney({amount: '1.15', currency: 'USD'}, 'EUR', RATES),
    ).toEqual({amount: '1.04', currency: 'EUR'});
  });

  test('converts between two currencies through their dollar rates', () => {
    expect(
      convertMoney({amount: '9.00', currency: 'EUR'}, 'COP', RATES),
    ).toEqual({amount: '40005', currency: 'COP'});
  });

  test('needs no rate for the same currency', () => {
    const expected = {amount: '3.50', currency: 'MXN'};

    expect(convertMoney(expected, 'MXN', [])).toEqual(expected);
  });

  test('returns null when a rate is missing', () => {
    expect(
      convertMoney({amount: '1', currency: 'USD'}, 'MXN', RATES),
    ).toBeNull();
  });
});
