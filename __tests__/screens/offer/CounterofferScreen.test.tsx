import {screen, waitFor} from '@testing-library/react-native';
import CounterofferScreen from '../../../src/screens/offer/CounterofferScreen';
import {
  buildListing,
  buildTrade,
  COUNTERPARTY_ID,
  getTimeFromNow,
  USER_ID,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from '../trade/buttons';
import {
  respondWithEditorData,
  setCash,
  waitForBodies,
  waitForCollection,
} from './offerEditor';

const api = setUpFakeApi();
const COUNTER_ROUTE = 'POST /trades/:id/counter';
const SUBMIT_LABEL = 'Enviar contraoferta';

async function renderCounteroffer(overrides = {}) {
  const trade = buildTrade({
    state: 'countered',
    revision: 2,
    offerAuthorId: COUNTERPARTY_ID,
    ...overrides,
  });
  respondWithEditorData(api);
  api.respond('GET /trades/:id', trade);
  api.respond(COUNTER_ROUTE, trade);
  const view = await renderScreen(CounterofferScreen, {
    api,
    params: {tradeId: trade.id},
  });
  await waitForCollection(view.store);
  return {...view, trade};
}

/** Sends 15 euros against revision 2, while the server is at revision 3 with `amount`. */
async function sendStaleCounteroffer(amount, offerAuthorId = COUNTERPARTY_ID) {
  const view = await renderCounteroffer();
  const {trade} = view;
  await setCash('15');
  api.respond('GET /trades/:id', {
    ...trade,
    revision: 3,
    offerAuthorId,
    cash: {...trade.cash, amount},
  });
  api.handle(COUNTER_ROUTE, () => buildErrorResponse(409, 'stale_revision'));
  await pressButton(SUBMIT_LABEL);
  return view;
}

test('an unchanged offer cannot be sent', async () => {
  await renderCounteroffer();

  expect(await findButton(SUBMIT_LABEL)).toBeDisabled();
});

test('a counteroffer keeps every term that was not edited', async () => {
  const {trade} = await renderCounteroffer();
  await setCash('15');

  await pressButton(SUBMIT_LABEL);

  expect(await waitForBodies(api, COUNTER_ROUTE)).toEqual([
    {
      revision: 2,
      requestedItems: [{listingId: trade.listingId, quantity: 1}],
      offeredItems: [],
      cash: {amount: '15.00', currency: 'EUR', payerId: USER_ID},
      safeZoneId: trade.safeZoneId,
      meetAt: trade.meetAt,
    },
  ]);
});

test('a listed card can be raised to what its listing has', async () => {
  const {trade} = await renderCounteroffer();
  const {listingId, ownedCardId} = trade.items[0];
  api.respond(
    'GET /listings/:id',
    buildListing({id: listingId, ownedCardId, availableQty: 2}),
  );
  await pressButton(/Charizard/);

  await pressButton('Aumentar: Cantidad de Charizard');
  await pressButton('Listo');
  await pressButton(SUBMIT_LABEL);

  expect(await waitForBodies(api, COUNTER_ROUTE)).toMatchObject([
    {requestedItems: [{listingId, quantity: 2}]},
  ]);
});

test('a meeting time that has passed must be replaced', async () => {
  await renderCounteroffer({meetAt: getTimeFromNow(-5)});
  await setCash('15');

  await pressButton(SUBMIT_LABEL);

  expect(
    await screen.findByText(/La hora del encuentro ya pasó/),
  ).toBeVisible();
  expect(api.getRequests(COUNTER_ROUTE)).toEqual([]);
});

test('a stale revision blocks sending until the newer offer is reviewed', async () => {
  await sendStaleCounteroffer('40.00');

  await findButton('Revisarla');

  expect(await findButton(SUBMIT_LABEL)).toBeDisabled();
});

test('kept edits are sent against the newer revision', async () => {
  await sendStaleCounteroffer('40.00');
  await pressButton('Revisarla');

  await pressButton('Mantener mis cambios');
  await pressButton(SUBMIT_LABEL);

  const [, actual] = await waitForBodies(api, COUNTER_ROUTE, 2);
  expect(actual).toMatchObject({revision: 3, cash: {amount: '15.00'}});
});

test('adopting the newer offer replaces the edits', async () => {
  await sendStaleCounteroffer('40.00');
  await pressButton('Revisarla');

  await pressButton('Partir de esta oferta');

  expect(await findButton(/^40,00/)).toBeVisible();
});

test('a retry of a counteroffer that did arrive opens the room', async () => {
  const {navigationRequests, trade} = await sendStaleCounteroffer(
    '15.00',
    USER_ID,
  );

  await waitFor(() =>
    expect(navigationRequests).toEqual([
      {name: 'TradeRoom', params: {tradeId: trade.id}},
    ]),
  );
});

test('a trade that has closed takes no counteroffer', async () => {
  await renderCounteroffer({state: 'cancelled'});

  await setCash('15');

  expect(screen.getByText(/ya no permite esta acción/)).toBeVisible();
  expect(await findButton(SUBMIT_LABEL)).toBeDisabled();
});
