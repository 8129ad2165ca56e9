import {summarizeItems} from '../../../src/services/collection/summary';
import type {CollectionItem} from '../../../src/services/collection/types';
import type {Currency, Finish, Money} from '../../../src/services/generatedApi';
import {createPricing} from '../../../src/utils/pricing';
import vectors from '../../../testdata/collection-value.json';
import {
  buildCatalogCard,
  buildOwnedCard,
  buildReferencePrice,
  getTimeFromNow,
} from '../../support/factories';

type Vector = (typeof vectors)[number];

function buildItem(row: Vector['rows'][number]): CollectionItem {
  const prices = Object.entries(row.pricesUsd).map(([finish, priceUsd]) =>
    buildReferencePrice({finish: finish as Finish, priceUsd}),
  );
  return {
    ...buildOwnedCard({
      quantity: row.quantity,
      finish: row.finish as Finish,
      estPrice: row.estPrice as Money | null,
    }),
    card: buildCatalogCard({prices}),
    isPending: false,
  };
}

function buildPricing(vector: Vector) {
  const rates = Object.entries(vector.unitsPerUsd).map(
    ([currency, unitsPerUsd]) => ({
      currency: currency as Currency,
      unitsPerUsd,
      fetchedAt: getTimeFromNow(0),
    }),
  );
  return createPricing(vector.currency as Currency, rates);
}

// The server's statistics are tested with the same vectors.
test.each(vectors)('$name', vector => {
  const items = vector.rows.map(buildItem);

  const {value, cardCount, unpricedCount} = summarizeItems(
    items,
    buildPricing(vector),
  );

  expect({...value, cardCount, unpricedCount}).toEqual(vector.expected);
});
