import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import TradeRoomScreen from '../../../src/screens/trade/TradeRoomScreen';
import {
  COUNTERPARTY_ID,
  USER_ID,
  buildTrade,
  buildTradeItem,
  getTimeFromNow,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from './buttons';
import {handleTradeAction, renderTradeRoom} from './renderTradeRoom';

const ACCEPT_ROUTE = 'POST /trades/:id/accept';

const api = setUpFakeApi();

function buildIncomingTrade(overrides = {}) {
  return buildTrade({
    ownerId: USER_ID,
    proposerId: COUNTERPARTY_ID,
    offerAuthorId: COUNTERPARTY_ID,
    items: [buildTradeItem({fromUserId: USER_ID})],
    cash: {amount: '20.00', currency: 'EUR', payerId: COUNTERPARTY_ID},
    ...overrides,
  });
}

const getAcceptedRevisions = () =>
  api.getRequests(ACCEPT_ROUTE).map(request => request.body.revision);

test('shows both totals and the difference', async () => {
  await renderTradeRoom(api, buildIncomingTrade());

  expect(await screen.findByText('Das 9,00 €')).toBeOnTheScreen();
  expect(screen.getByText('Recibes 20,00 €')).toBeOnTheScreen();
  expect(screen.getByText('11,00 € a tu favor')).toBeOnTheScreen();
});

test('shows a dash and no difference for a side without prices', async () => {
  await renderTradeRoom(
    api,
    buildIncomingTrade({
      items: [buildTradeItem({fromUserId: USER_ID, finish: 'foil'})],
    }),
  );

  expect(await screen.findByText('1 carta sin precio')).toBeOnTheScreen();
  expect(screen.getByText('Das —')).toBeOnTheScreen();
});

test('the totals flag a stale reference price', async () => {
  const item = buildTradeItem({fromUserId: USER_ID});
  item.card.prices[0].fetchedAt = '2020-01-01T00:00:00Z';

  await renderTradeRoom(api, buildIncomingTrade({items: [item]}));

  expect(
    await screen.findByText(/1 carta con precio antiguo/),
  ).toBeOnTheScreen();
});

test('accepting sends the revision on screen', async () => {
  const trade = buildIncomingTrade({revision: 3});
  handleTradeAction(api, ACCEPT_ROUTE, {...trade, state: 'accepted'});
  await renderTradeRoom(api, trade);

  await pressButton('Aceptar');
  await pressButton('Aceptar y reservar');

  await screen.findByLabelText('Paso 2 de 4: Aceptado');
  expect(getAcceptedRevisions()).toEqual([3]);
});

test('a revision that arrives during the confirmation disables it', async () => {
  const {publishTrade} = await renderTradeRoom(api, buildIncomingTrade());
  await pressButton('Aceptar');

  publishTrade({state: 'countered', revision: 2});

  await screen.findByText('La oferta acaba de cambiar.');
  expect(await findButton('Aceptar y reservar')).toBeDisabled();
});

test('a new revision can be accepted after it is reviewed', async () => {
  const {publishTrade} = await renderTradeRoom(api, buildIncomingTrade());
  await pressButton('Aceptar');
  publishTrade({state: 'countered', revision: 2});

  await pressButton('Ver la nueva');
  await pressButton('Aceptar y reservar');

  await waitFor(() => expect(getAcceptedRevisions()).toEqual([2]));
});

test('a refused acceptance shows its cause', async () => {
  api.handle(ACCEPT_ROUTE, () =>
    buildErrorResponse(409, 'insufficient_quantity'),
  );
  await renderTradeRoom(api, buildIncomingTrade());

  await pressButton('Aceptar');
  await pressButton('Aceptar y reservar');

  expect(
    await screen.findByText('No hay suficientes disponibles'),
  ).toBeOnTheScreen();
});

test('the confirmation closes when the partner cancels', async () => {
  const {publishTrade} = await renderTradeRoom(api, buildIncomingTrade());
  await pressButton('Aceptar');
  await findButton('Aceptar y reservar');

  publishTrade({state: 'cancelled'});

  await screen.findByText('Intercambio cancelado');
  expect(screen.queryByText('Aceptar y reservar')).toBeNull();
});

test('an offer with a past meeting time asks for another', async () => {
  await renderTradeRoom(api, buildIncomingTrade({meetAt: getTimeFromNow(-5)}));

  expect(screen.getByText(/La hora del encuentro ya pasó/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Aceptar'})).toBeNull();
});

test('countering opens the Counteroffer screen', async () => {
  const trade = buildIncomingTrade();
  const {navigationRequests} = await renderTradeRoom(api, trade);

  await pressButton('Contraofertar');

  expect(navigationRequests).toEqual([
    {name: 'Counteroffer', params: {tradeId: trade.id}},
  ]);
});

test('the owner declines after a confirmation', async () => {
  const trade = buildIncomingTrade();
  handleTradeAction(api, 'POST /trades/:id/decline', {
    ...trade,
    state: 'declined',
  });
  await renderTradeRoom(api, trade);

  await pressButton('Rechazar propuesta');
  await pressButton('Sí, rechazar');

  expect(await screen.findByText('Propuesta rechazada')).toBeOnTheScreen();
});

test('the menu cancels an accepted trade after a confirmation', async () => {
  const trade = buildTrade({state: 'accepted'});
  handleTradeAction(api, 'POST /trades/:id/cancel', {
    ...trade,
    state: 'cancelled',
  });
  await renderTradeRoom(api, trade);

  await pressButton('Más opciones');
  await pressButton('Cancelar intercambio');
  await pressButton('Sí, cancelar');

  expect(await screen.findByText('Intercambio cancelado')).toBeOnTheScreen();
});

test("the header opens the partner's profile", async () => {
  const {navigationRequests} = await renderTradeRoom(api, buildTrade());

  await pressButton('Ver el perfil de Diego');

  expect(navigationRequests).toEqual([
    {name: 'Profile', params: {userId: COUNTERPARTY_ID}},
  ]);
});

test('the panel collapses while the keyboard is open', async () => {
  await renderTradeRoom(api, buildIncomingTrade());

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 300, height: 268},
    }),
  );

  expect(screen.queryByRole('button', {name: 'Aceptar'})).toBeNull();
  expect(
    screen.getByRole('button', {name: /Ver la oferta completa/}),
  ).toBeOnTheScreen();
});

test('a missing trade shows an error', async () => {
  await renderScreen(TradeRoomScreen, {api, params: {tradeId: 'missing'}});

  expect(
    await screen.findByText('Esto ya no está disponible.'),
  ).toBeOnTheScreen();
});
