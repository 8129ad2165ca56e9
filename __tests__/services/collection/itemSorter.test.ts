import * as fc from 'fast-check';
import {
  SORT_ORDERS,
  sortItems,
} from '../../../src/services/collection/browsing';
import {createItemSorter} from '../../../src/services/collection/itemSorter';
import {createPricing} from '../../../src/utils/pricing';
import {buildCatalogCard, buildOwnedCard} from '../../support/factories';

const pricing = createPricing('USD', []);

/** Few distinct keys, so that ties are common. A `value` of 0 has no price. */
function buildItem(value) {
  return {
    ...buildOwnedCard({
      quantity: value + 1,
      createdAt: `2030-01-0${value + 1}T00:00:00Z`,
      estPrice: value === 0 ? null : {amount: `${value}.00`, currency: 'USD'},
    }),
    card: buildCatalogCard({
      name: `Card ${value}`,
      number: `${value}`,
      prices: [],
    }),
    isPending: false,
  };
}

const spliceArbitrary = fc.record({
  index: fc.nat(60),
  deleteCount: fc.nat(3),
  values: fc.array(fc.nat(4), {maxLength: 2}),
});

test('each result equals a full sort after any insertions, replacements and deletions', () => {
  const property = fc.property(
    fc.constantFrom(...SORT_ORDERS),
    fc.boolean(),
    fc.array(fc.nat(4), {maxLength: 80, size: 'max'}),
    fc.array(spliceArbitrary, {minLength: 2}),
    (order, isReversed, initialValues, splices) => {
      const options = {pricing, language: 'es', isReversed};
      const sortIncrementally = createItemSorter(order, options);
      let items = initialValues.map(buildItem);
      for (const {index, deleteCount, values} of splices) {
        items = [...items];
        items.splice(index, deleteCount, ...values.map(buildItem));

        const actual = sortIncrementally(items);

        expect(actual).toEqual(sortItems(items, order, options));
      }
    },
  );

  fc.assert(property, {seed: 1});
});

test('an edit does not modify the previous result', () => {
  const sortIncrementally = createItemSorter('quantity', {
    pricing,
    language: 'es',
  });
  const item = buildItem(1);
  const previousResult = sortIncrementally([item]);

  sortIncrementally([item, buildItem(2)]);

  expect(previousResult).toEqual([item]);
});
