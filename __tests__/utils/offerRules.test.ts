import {buildListedItem, buildOwnedItem} from '../../src/utils/offerDraft';
import {findOfferProblem} from '../../src/utils/offerRules';
import {
  buildCatalogCard,
  buildListing,
  buildOwnedCard,
  buildSafeZone,
  COUNTERPARTY_ID,
  USER_ID,
} from '../support/factories';

const SERVER_TIME = Date.parse('2027-03-01T10:00:00Z');
const DAY_MS = 86_400_000;
const ownedCard = {
  ...buildOwnedCard({quantity: 3, reservedQty: 1}),
  card: buildCatalogCard(),
};
const ownItem = buildOwnedItem(ownedCard, USER_ID);
const ownCash = {amount: '5.00', currency: 'EUR', payerId: USER_ID};
const partnerCash = {...ownCash, payerId: COUNTERPARTY_ID};

const buildRequest = (mode = 'either') => buildListedItem(buildListing({mode}));
const buildRequests = count =>
  Array.from({length: count}, () => buildRequest());

function findProblem(
  overrides,
  ownedCards = new Map([[ownedCard.id, ownedCard]]),
) {
  const draft = {
    items: [buildRequest(), ownItem],
    cash: null,
    safeZone: buildSafeZone(),
    meetAt: SERVER_TIME + DAY_MS,
    ...overrides,
  };
  return findOfferProblem(draft, {
    userId: USER_ID,
    ownedCards,
    serverTime: SERVER_TIME,
  });
}

test.each([
  ['cards for cards', {}],
  ['cash for a card', {items: [buildRequest()], cash: ownCash}],
  ['a card for cash', {items: [ownItem], cash: partnerCash}],
  ['100 lines on a side', {items: [...buildRequests(100), ownItem]}],
  [
    'every unreserved copy',
    {items: [buildRequest(), {...ownItem, quantity: 2}]},
  ],
  [
    'cards and cash for both listing modes',
    {
      items: [buildRequest('sell'), buildRequest('trade'), ownItem],
      cash: ownCash,
    },
  ],
])('an offer of %s is valid', (_name, overrides) => {
  expect(findProblem(overrides)).toBeNull();
});

test.each([
  ['receiving nothing', {items: [ownItem]}, 'nothingReceived'],
  ['giving nothing', {items: [buildRequest()]}, 'nothingGiven'],
  [
    'a sell listing without cash',
    {items: [buildRequest('sell'), ownItem]},
    'cashRequired',
  ],
  [
    'a sell listing whose owner pays',
    {items: [buildRequest('sell'), ownItem], cash: partnerCash},
    'cashRequired',
  ],
  [
    'a trade listing without cards',
    {items: [buildRequest('trade')], cash: ownCash},
    'cardsRequired',
  ],
  [
    '101 lines on a side',
    {items: [...buildRequests(101), ownItem]},
    'tooManyLines',
  ],
  [
    'a reserved copy',
    {items: [buildRequest(), {...ownItem, quantity: 3}]},
    'insufficientQuantity',
  ],
  [
    'more copies than a listing has',
    {items: [{...buildRequest(), quantity: 2}, ownItem]},
    'insufficientQuantity',
  ],
  ['a missing zone', {safeZone: null}, 'zoneMissing'],
  ['a meeting at the present time', {meetAt: SERVER_TIME}, 'meetingTimePassed'],
  [
    'a meeting over a year ahead',
    {meetAt: SERVER_TIME + 366 * DAY_MS},
    'meetingTooDistant',
  ],
])('%s is refused', (_name, overrides, expected) => {
  expect(findProblem(overrides)).toBe(expected);
});

test('a card that has left the collection is refused', () => {
  expect(findProblem({}, new Map())).toBe('insufficientQuantity');
});

test('own cards are not refused before the collection has loaded', () => {
  expect(findProblem({}, null)).toBeNull();
});
