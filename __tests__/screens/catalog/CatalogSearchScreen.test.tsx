import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import CatalogSearchScreen from '../../../src/screens/catalog/CatalogSearchScreen';
import {serveCollection} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildOwnedCard,
  buildPage,
  buildUser,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const SEARCH_ROUTE = 'GET /catalog/search';

const api = setUpFakeApi();
const card = buildCatalogCard();

beforeEach(() => {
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

const findResult = () => screen.findByText('Base Set · 4 · Rare');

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
