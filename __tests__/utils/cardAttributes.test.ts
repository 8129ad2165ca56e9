import {
  findReferencePrice,
  getCardName,
  getPrintingCode,
  isPriceStale,
} from '../../src/utils/cardAttributes';
import {buildCatalogCard} from '../support/factories';

test.each([
  ['es', 'Relámpago', 'Relámpago'],
  ['es', null, 'Lightning Bolt'],
  ['en', 'Relámpago', 'Lightning Bolt'],
])(
  'getCardName in %s with nameEs %p returns %s',
  (language, nameEs, expected) => {
    expect(getCardName({name: 'Lightning Bolt', nameEs}, language)).toBe(
      expected,
    );
  },
);

test.each([
  ['mew', '199', 'MEW · 199'],
  ['OP01', 'OP01-024', 'OP01-024'],
])('getPrintingCode of %s and %s is %s', (setCode, number, expected) => {
  expect(getPrintingCode({setCode, number})).toBe(expected);
});

test('findReferencePrice does not use the price of another finish', () => {
  expect(findReferencePrice(buildCatalogCard(), 'foil')).toBeNull();
});

test.each([
  ['2026-03-08T00:00:00Z', false],
  ['2026-03-08T00:00:01Z', true],
])('isPriceStale for a price of 1 March at %s is %p', (now, expected) => {
  expect(isPriceStale({fetchedAt: '2026-03-01T00:00:00Z'}, now)).toBe(expected);
});
