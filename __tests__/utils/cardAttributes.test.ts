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
    expect(
      getCardName({name: 'Lightning Bolt', nameEs, number: '161'}, language),
    ).toBe(expected);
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

test.each([
  ['Gengar (5)', '05/62', 'Gengar'],
  ['Monkey.D.Luffy (024)', 'OP01-024', 'Monkey.D.Luffy'],
  ['Monkey.D.Luffy (024) (Parallel)', 'OP01-024', 'Monkey.D.Luffy (Parallel)'],
  ['Nami (OP01-016)', 'OP01-016', 'Nami'],
  ['Gengar (H9)', 'H9/H32', 'Gengar'],
  ['Pikachu (2023)', '25', 'Pikachu (2023)'],
  ['Gengar (Prerelease)', '5', 'Gengar (Prerelease)'],
])('getCardName shows %s with number %s as %s', (name, number, expected) => {
  expect(getCardName({name, nameEs: null, number}, 'en')).toBe(expected);
});
