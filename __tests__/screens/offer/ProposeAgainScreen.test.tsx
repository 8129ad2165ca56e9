import {screen} from '@testing-library/react-native';
import ProposeAgainScreen from '../../../src/screens/offer/ProposeAgainScreen';
import {
  buildCatalogCard,
  buildListing,
  buildPage,
  buildTrade,
  buildTradeItem,
  COUNTERPARTY_ID,
  USER_ID,
} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from '../trade/buttons';
import {
  BLASTOISE,
  OWNED_CARD,
  respondWithEditorData,
  waitForBodies,
} from './offerEditor';

const api = setUpFakeApi();
const listing = buildListing();
const listedItem = buildTradeItem({
  ownedCardId: listing.ownedCardId,
  listingId: listing.id,
});
const ownItem = buildTradeItem({
  ownedCardId: OWNED_CARD.id,
  fromUserId: USER_ID,
  card: BLASTOISE,
  quantity: 2,
});
const mewtwo = buildCatalogCard({name: 'Mewtwo'});

async function renderProposeAgain(overrides = {}) {
  const trade = buildTrade({
    state: 'cancelled',
    items: [listedItem, ownItem],
    meetAt: '2020-01-01T18:00:00Z',
    ...overrides,
  });
  respondWithEditorData(api);
  api.respondByDefault('GET /trades/:id', trade);
  api.respondByDefault('GET /users/:id/listings', buildPage([listing]));
  api.respondByDefault('POST /trades', buildTrade({state: 'accepted'}));
  const view = await renderScreen(ProposeAgainScreen, {
    api,
    params: {tradeId: trade.id},
  });
  return {...view, trade};
}

async function sendProposal() {
  await pressButton('Enviar propuesta');
  const [body] = await waitForBodies(api, 'POST /trades');
  return body;
}

test('the cards, cash and zone of the closed trade are proposed', async () => {
  const {trade} = await renderProposeAgain();

  const actual = await sendProposal();

  expect(actual).toMatchObject({
    previousTradeId: trade.id,
    requestedItems: [{listingId: listing.id, quantity: 1}],
    offeredItems: [{ownedCardId: OWNED_CARD.id, quantity: 2}],
    cash: trade.cash,
    safeZoneId: trade.safeZoneId,
  });
});

test('a past meeting time is replaced by a future one', async () => {
  await renderProposeAgain();

  const actual = await sendProposal();

  expect(Date.parse(actual.meetAt)).toBeGreaterThan(Date.now());
});

test("the former owner requests the proposer's card through its listing", async () => {
  await renderProposeAgain({
    ownerId: USER_ID,
    proposerId: COUNTERPARTY_ID,
    items: [
      {...ownItem, listingId: 'own-listing'},
      {...listedItem, listingId: null},
    ],
  });

  const actual = await sendProposal();

  expect(actual.requestedItems).toEqual([{listingId: listing.id, quantity: 1}]);
});

test('a listing on a later page is found', async () => {
  api.handle('GET /users/:id/listings', ({query}) => ({
    body: query.cursor
      ? buildPage([listing])
      : {items: [buildListing()], nextCursor: 'next'},
  }));
  await renderProposeAgain();

  const actual = await sendProposal();

  expect(actual.requestedItems).toEqual([{listingId: listing.id, quantity: 1}]);
});

test.each([
  ["the partner's", COUNTERPARTY_ID],
  ["the user's", USER_ID],
])('%s unavailable card is dropped and named', async (_, fromUserId) => {
  await renderProposeAgain({
    items: [
      listedItem,
      buildTradeItem({card: mewtwo, fromUserId, listingId: 'closed'}),
    ],
  });

  expect(await screen.findByText(/^Quitamos «Mewtwo»/)).toBeVisible();
  expect(await sendProposal()).toMatchObject({
    requestedItems: [{listingId: listing.id}],
    offeredItems: [],
  });
});

test('a quantity is lowered to the available copies', async () => {
  await renderProposeAgain({items: [{...listedItem, quantity: 3}]});

  const actual = await sendProposal();

  expect(actual.requestedItems).toEqual([{listingId: listing.id, quantity: 1}]);
});

test.each([
  ['quantity', {quantity: 3}],
  ['condition', {condition: 'LP'}],
  ['asking price', {askPrice: {amount: '5.00', currency: 'EUR'}}],
])('a card whose %s changed is named', async (_, originalValues) => {
  await renderProposeAgain({items: [{...listedItem, ...originalValues}]});

  expect(await screen.findByText(/^Revisa «Charizard»/)).toBeVisible();
});

test("the partner's unlisted card is requested by its id", async () => {
  api.respond('GET /users/:id/listings', buildPage([]));
  await renderProposeAgain({
    items: [ownItem, {...listedItem, listingId: null}],
  });

  const actual = await sendProposal();

  expect(actual.requestedItems).toEqual([
    {ownedCardId: listedItem.ownedCardId, quantity: 1},
  ]);
});

test('a seller proposes again to a buyer who offered only cash', async () => {
  const cash = {amount: '20.00', currency: 'EUR', payerId: COUNTERPARTY_ID};
  await renderProposeAgain({items: [ownItem], cash});

  const actual = await sendProposal();

  expect(actual).toMatchObject({requestedItems: [], cash});
});

test("the user's listed card counts at its asking price", async () => {
  const ownListing = buildListing({
    userId: USER_ID,
    ownedCardId: OWNED_CARD.id,
    askPrice: {amount: '75.00', currency: 'EUR'},
  });
  api.respond('GET /users/:id/listings', buildPage([ownListing]));

  await renderProposeAgain({
    items: [{...ownItem, quantity: 1, listingId: ownListing.id}],
    cash: null,
  });

  expect(await screen.findByText('Das 75,00 €')).toBeVisible();
});

test('listings that failed to load can be retried', async () => {
  api.handle('GET /users/:id/listings', () => NETWORK_ERROR);
  await renderProposeAgain();
  await findButton('Reintentar');
  api.respond('GET /users/:id/listings', buildPage([listing]));

  await pressButton('Reintentar');

  expect(await findButton('Enviar propuesta')).toBeVisible();
});
