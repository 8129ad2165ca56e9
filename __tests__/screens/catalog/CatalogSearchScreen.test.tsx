import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import CatalogSearchScreen from '../../../src/screens/catalog/CatalogSearchScreen';
import {
  answerEdits,
  getSentEdits,
  serveCollection,
} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildOwnedCard,
  buildPage,
  buildReferencePrice,
  buildUser,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {buildWatchItem} from '../watchlist/watchlistFactories';

const SEARCH_ROUTE = 'GET /catalog/search';

const api = setUpFakeApi();
const card = buildCatalogCard();

beforeEach(() => {
  answerEdits(api);
  api.respond(SEARCH_ROUTE, buildPage([card]));
  api.respond(
    'GET /catalog/sets',
    buildPage([{code: 'base2', name: 'Jungle', cardCount: 64}]),
  );
});

async function searchFor(texts: string[], user = buildUser()) {
  const view = await renderScreen(CatalogSearchScreen, {
    api,
    user,
    params: {folderId: 'folder'},
  });
  const field = screen.getByLabelText('Nombre o número de la carta');
  texts.forEach(text => fireEvent.changeText(field, text));
  return view;
}

const findResult = () => screen.findByText('Base Set · 4 · Rara');

async function pressQuickAdd() {
  const button = await screen.findByRole('button', {name: /^Añadir una copia/});
  await waitFor(() => expect(button).toBeEnabled());
  fireEvent.press(button);
}

function changeQuery(text: string) {
  fireEvent.changeText(
    screen.getByLabelText('Nombre o número de la carta'),
    text,
  );
}

const getQueries = () => api.getRequests(SEARCH_ROUTE).map(({query}) => query);

test("typing sends one search, in the user's first game", async () => {
  await searchFor(['c', 'ch', 'char '], buildUser({gameIds: ['lorcana']}));

  await findResult();

  expect(getQueries()).toEqual([{game: 'lorcana', q: 'char'}]);
});

test('a result shows the owned copies', async () => {
  serveCollection(api, {
    cards: [buildOwnedCard({quantity: 2}), buildOwnedCard()],
  });

  await searchFor(['char']);

  expect(await screen.findByText('Tienes 3')).toBeOnTheScreen();
});

test('a result opens Add card for the same folder', async () => {
  const {navigationRequests} = await searchFor(['char']);

  fireEvent.press(await findResult());

  expect(navigationRequests).toEqual([
    {name: 'AddCard', params: {card, folderId: 'folder'}},
  ]);
});

test('choosing a set filters the search', async () => {
  await searchFor(['char']);
  fireEvent.press(screen.getByRole('button', {name: /^Edición/}));

  fireEvent.press(await screen.findByText('Jungle'));

  await waitFor(() =>
    expect(getQueries()).toContainEqual({
      game: 'pokemon',
      q: 'char',
      set: 'base2',
    }),
  );
});

test.each([
  ['z', 'Escribe al menos 2 caracteres'],
  ['zz', 'Sin resultados para «zz»'],
])('"%s" without results says "%s"', async (text, expected) => {
  api.respond(SEARCH_ROUTE, buildPage([]));

  await searchFor([text]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a failed search offers a retry', async () => {
  api.handle(SEARCH_ROUTE, () => buildErrorResponse(500, 'internal_error'));
  await searchFor(['char']);
  const retryButton = await screen.findByRole('button', {name: 'Reintentar'});
  api.respond(SEARCH_ROUTE, buildPage([card]));

  fireEvent.press(retryButton);

  expect(await findResult()).toBeOnTheScreen();
});

test('quick add saves one copy in the finish that the printing exists in', async () => {
  const prices = [buildReferencePrice({finish: 'foil'})];
  api.respond(SEARCH_ROUTE, buildPage([buildCatalogCard({prices})]));
  await searchFor(['char']);
  const expected = {
    catalogCardId: card.id,
    folderId: 'folder',
    condition: 'NM',
    finish: 'foil',
    language: 'es',
    quantity: 1,
  };

  await pressQuickAdd();

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([{card: expected}]),
  );
});

test('undo removes only the copy that quick add added', async () => {
  serveCollection(api, {cards: [buildOwnedCard({quantity: 2})]});
  const {services} = await searchFor(['char']);
  await screen.findByText('Tienes 2');
  await act(async () => services.connectivity.setConnected(false));
  await pressQuickAdd();
  await screen.findByText('Tienes 3');

  fireEvent.press(await screen.findByRole('button', {name: 'Deshacer'}));

  expect(await screen.findByText('Tienes 2')).toBeOnTheScreen();
});

test('reaching the end appends the next page', async () => {
  const nextCard = buildCatalogCard({id: 'pokemon:next', name: 'Charmander'});
  api.handle(SEARCH_ROUTE, ({query}) => ({
    body:
      query.cursor === 'page2'
        ? buildPage([nextCard])
        : buildPage([card], 'page2'),
  }));
  await searchFor(['char']);

  fireEvent(await screen.findByText('Charizard'), 'endReached');

  await screen.findByText('Charmander');
  expect(screen.getByText('Charizard')).toBeOnTheScreen();
});

test('offline a card that was not seen is explained', async () => {
  const {services} = await searchFor(['char']);
  await findResult();
  await act(async () => services.connectivity.setConnected(false));

  changeQuery('mew');

  expect(
    await screen.findByText(/^Sin conexión solo buscamos/),
  ).toBeOnTheScreen();
});

test('an unreachable server falls back to the cards seen before', async () => {
  await searchFor(['char']);
  await findResult();
  api.handle(SEARCH_ROUTE, () => NETWORK_ERROR);

  changeQuery('chariz');

  await screen.findByText('Cartas vistas hace poco');
  expect(await findResult()).toBeOnTheScreen();
});

test('the results of a Pro user share one request for their watch status', async () => {
  const pikachu = buildCatalogCard({
    id: 'pikachu',
    name: 'Pikachu',
    nameEs: null,
  });
  api.respond(SEARCH_ROUTE, buildPage([card, pikachu]));
  api.respond('GET /watched-printings', {
    items: [{catalogCardId: pikachu.id, item: buildWatchItem({card: pikachu})}],
  });

  await searchFor(['a'], buildUser({isPro: true}));

  await screen.findByRole('button', {name: 'Dejar de seguir Pikachu'});
  expect(api.getRequests('GET /watched-printings')).toMatchObject([
    {query: {ids: `${card.id},pikachu`}},
  ]);
});
