import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import TradesScreen from '../../../src/screens/trade/TradesScreen';
import {selectIsSocketReady} from '../../../src/store/connection/connectionSlice';
import {
  COUNTERPARTY_ID,
  buildMessage,
  buildPage,
  buildPublicUser,
  buildTrade,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from './buttons';

const api = setUpFakeApi();

function respondWithTrades({open = [], closed = []}) {
  api.handle('GET /trades', ({query}) => ({
    body: buildPage(query.scope === 'open' ? open : closed),
  }));
}

test('shows a heading for each group of pending trades', async () => {
  respondWithTrades({
    open: [
      buildTrade(),
      buildTrade({state: 'accepted'}),
      buildTrade({offerAuthorId: COUNTERPARTY_ID}),
    ],
    closed: [buildTrade({state: 'completed', canRate: true})],
  });
  const expected = [
    'Te toca responder',
    'Próximos encuentros',
    'Esperando respuesta',
    'Por valorar',
  ];

  await renderScreen(TradesScreen, {api});

  for (const name of expected) {
    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
  }
});

test('shows the last message and the unread count', async () => {
  respondWithTrades({
    open: [
      buildTrade({
        lastMessage: buildMessage({text: '¿Y si añado 5 €?'}),
        unreadCount: 2,
      }),
    ],
  });

  await renderScreen(TradesScreen, {api});

  expect(await findButton(/2 mensajes sin leer/)).toHaveTextContent(
    /«¿Y si añado 5 €\?»/,
  );
});

test('loads every page of open trades', async () => {
  const olderTrade = buildTrade({
    counterparty: buildPublicUser({displayName: 'Nico'}),
  });
  api.handle('GET /trades', ({query}) => {
    if (query.scope === 'closed') {
      return {body: buildPage([])};
    }
    return {
      body: query.cursor
        ? buildPage([olderTrade])
        : buildPage([buildTrade()], 'next'),
    };
  });

  await renderScreen(TradesScreen, {api});

  expect(await screen.findByText('Nico')).toBeOnTheScreen();
});

test('updates when a trade changes state', async () => {
  const trade = buildTrade();
  respondWithTrades({open: [trade]});
  const {store} = await renderScreen(TradesScreen, {api});
  await screen.findByText('Propuesto');
  await waitFor(() => expect(selectIsSocketReady(store.getState())).toBe(true));

  respondWithTrades({open: [{...trade, state: 'accepted'}]});
  api.socket.emit('trade:state', {
    tradeId: trade.id,
    state: 'accepted',
    revision: 1,
  });

  expect(await screen.findByText('Aceptado')).toBeOnTheScreen();
});

test('opens the room of a trade', async () => {
  const trade = buildTrade();
  respondWithTrades({open: [trade]});
  const {navigationRequests} = await renderScreen(TradesScreen, {api});

  await pressButton(/Diego/);

  expect(navigationRequests).toEqual([
    {name: 'TradeRoom', params: {tradeId: trade.id}},
  ]);
});

test('lists closed trades in the history', async () => {
  respondWithTrades({closed: [buildTrade({state: 'expired'})]});
  await renderScreen(TradesScreen, {api});

  fireEvent.press(screen.getByRole('radio', {name: 'Historial'}));

  expect(await screen.findByText('Vencido')).toBeOnTheScreen();
});

test('the empty state leads to Explore', async () => {
  const {navigationRequests} = await renderScreen(TradesScreen, {api});

  await pressButton('Explorar cartas cerca');

  expect(navigationRequests).toEqual([
    {name: 'Tabs', params: {screen: 'Explore'}},
  ]);
});

test('a failed load shows an error instead of the empty state', async () => {
  api.handle('GET /trades', () => buildErrorResponse(500, 'internal_error'));

  await renderScreen(TradesScreen, {api});

  expect(await findButton('Reintentar')).toBeOnTheScreen();
  expect(screen.queryByText('No tienes intercambios en curso')).toBeNull();
});
