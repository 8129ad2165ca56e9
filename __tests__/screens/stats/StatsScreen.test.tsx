import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import StatsScreen from '../../../src/screens/stats/StatsScreen';
import {collectionChanged} from '../../../src/store/connection/socketActions';
import {createFolder} from '../../../src/store/collection/editThunks';
import {EDITS_ROUTE, holdRoute} from '../../support/collectionApi';
import {buildCatalogCard, buildUser} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const user = buildUser({isPro: true});
const totalValue = {amount: '120.00', currency: 'EUR'};
const today = {date: '2027-01-31', amount: '120.00'};
const serverError = buildErrorResponse(500, 'internal_error');

function buildSet(index) {
  return {
    gameId: 'pokemon',
    setCode: `s${index}`,
    setName: `Set ${index}`,
    ownedCount: 1,
    cardCount: 4,
  };
}

function serveStats(overrides = {}) {
  api.respond('GET /stats', {
    totalValue,
    cardCount: 3,
    unpricedCount: 0,
    history: [
      {date: '2027-01-01', amount: '100.00'},
      {date: '2027-01-24', amount: '150.00'},
      today,
    ],
    sets: [buildSet(1)],
    topCards: [],
    ...overrides,
  });
}

function renderStats(overrides = {}) {
  serveStats(overrides);
  return renderScreen(StatsScreen, {api, user});
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

test('the change covers 30 days at first', async () => {
  await renderStats();

  expect(
    await screen.findByLabelText('Sube 20,00 € (20,0 %) en 30 días'),
  ).toBeOnTheScreen();
});

test('the change follows the chosen range', async () => {
  await renderStats();

  await pressButton('7 días');

  expect(
    screen.getByLabelText('Baja 30,00 € (20,0 %) en 7 días'),
  ).toBeOnTheScreen();
});

test('the chart has an accessible summary', async () => {
  await renderStats();

  expect(
    await screen.findByRole('img', {
      name: /de 100,00.€ el 1 ene 2027 a 120,00.€ el 31 ene 2027.*Máximo: 150,00/,
    }),
  ).toBeOnTheScreen();
});

test('a single snapshot gives a sentence instead of a chart', async () => {
  await renderStats({history: [today]});

  expect(await screen.findByText(/Vuelve mañana/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Gráfica/)).toBeNull();
});

test('statistics are requested only after the collection sync', async () => {
  const syncRequest = holdRoute(api, 'GET /collection');
  await renderStats();

  await act(() => syncRequest);

  expect(api.getRequests('GET /stats')).toEqual([]);
});

test('a total that differs from the local one refreshes the prices', async () => {
  const statsRequest = holdRoute(api, 'GET /stats');
  await renderScreen(StatsScreen, {api, user});
  const respond = await act(() => statsRequest);
  const expected = api.getRequests('GET /collection/prices').length + 1;

  respond({
    body: {
      totalValue,
      cardCount: 3,
      unpricedCount: 0,
      history: [today],
      sets: [],
      topCards: [],
    },
  });

  await waitFor(() =>
    expect(api.getRequests('GET /collection/prices')).toHaveLength(expected),
  );
});

test('a change on another device updates the figures', async () => {
  const {store} = await renderStats();
  await screen.findByText('120,00 €');
  serveStats({totalValue: {...totalValue, amount: '130.00'}});

  act(() => {
    store.dispatch(collectionChanged({}));
  });

  expect(await screen.findByText('130,00 €')).toBeOnTheScreen();
});

test('an edit that could not be sent is reported', async () => {
  api.handle(EDITS_ROUTE, () => serverError);
  const {store} = await renderStats();
  await screen.findByText('120,00 €');

  await act(async () => store.dispatch(createFolder('Mazos')));

  expect(await screen.findByText(/aún no incluyen 1 cambio/)).toBeOnTheScreen();
});

test('a set opens its missing cards', async () => {
  const {navigationRequests} = await renderStats();

  await pressButton('Set 1, Pokémon: tienes 1 de 4');

  expect(navigationRequests).toEqual([
    {name: 'MissingCards', params: {set: buildSet(1)}},
  ]);
});

test('of 300 sets, 4 are rendered inline', async () => {
  await renderStats({
    sets: Array.from({length: 300}, (_, index) => buildSet(index)),
  });

  await screen.findByRole('button', {name: 'Ver las 300'});

  expect(screen.getAllByText(/^Set \d+$/)).toHaveLength(4);
});

test('a top card opens its detail', async () => {
  const card = buildCatalogCard({name: 'Gengar', nameEs: null});
  const {navigationRequests} = await renderStats({
    topCards: [
      {
        ownedCardId: 'owned',
        card,
        finish: 'foil',
        quantity: 2,
        value: totalValue,
      },
    ],
  });

  await pressButton(/Gengar/);

  expect(navigationRequests).toEqual([
    {name: 'CardDetail', params: {ownedCardId: 'owned'}},
  ]);
});

test('an empty collection invites the first card', async () => {
  await renderStats({cardCount: 0, sets: []});

  expect(
    await screen.findByRole('button', {name: 'Añadir carta'}),
  ).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  api.handle('GET /stats', () => serverError);
  await renderScreen(StatsScreen, {api, user});
  await screen.findByRole('button', {name: 'Reintentar'});
  serveStats();

  await pressButton('Reintentar');

  expect(await screen.findByText('120,00 €')).toBeOnTheScreen();
});

test('a free user is led to Go Pro without a statistics request', async () => {
  const {navigationRequests} = await renderScreen(StatsScreen, {api});

  await pressButton('Conocer Trocarta Pro');

  expect(navigationRequests).toEqual([{name: 'GoPro', params: {}}]);
  expect(api.getRequests('GET /stats')).toEqual([]);
});
