import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import CollectionSyncHost from '../../../src/components/collection/CollectionSyncHost';
import CollectionScreen from '../../../src/screens/collection/CollectionScreen';
import {
  answerEdits,
  EDITS_ROUTE,
  getSentEdits,
  serveCollection,
} from '../../support/collectionApi';
import {buildFolder, buildOwnedCard, buildUser} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen, renderWithProviders} from '../../support/render';

const api = setUpFakeApi();
const threeFolders = ['Uno', 'Dos', 'Tres'].map(name => buildFolder({name}));

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function submitFolderName(name: string) {
  await pressButton('Nueva carpeta');
  fireEvent.changeText(
    await screen.findByLabelText('Nombre de la carpeta'),
    name,
  );
  await pressButton('Crear carpeta');
}

test('an empty collection invites the first card and totals 0', async () => {
  await renderScreen(CollectionScreen, {api});

  expect(await screen.findByText('Añade tu primera carta')).toBeOnTheScreen();
  expect(screen.getByText('0,00 €')).toBeOnTheScreen();
});

test('the total says how many cards have no price', async () => {
  serveCollection(api, {
    cards: [buildOwnedCard({quantity: 2}), buildOwnedCard({finish: 'foil'})],
  });

  await renderScreen(CollectionScreen, {api});

  expect(
    await screen.findByText('3 cartas · 1 sin precio · precios de hoy'),
  ).toBeOnTheScreen();
});

test('a failed first load offers a retry', async () => {
  api.handle('GET /collection', () =>
    buildErrorResponse(500, 'internal_error'),
  );
  await renderScreen(CollectionScreen, {api});
  await screen.findByRole('button', {name: 'Reintentar'});
  serveCollection(api, {cards: [buildOwnedCard()]});

  await pressButton('Reintentar');

  expect(await screen.findByText('Todas las cartas')).toBeOnTheScreen();
});

test('a free user with 3 folders is sent to Go Pro', async () => {
  serveCollection(api, {folders: threeFolders});
  const {navigationRequests} = await renderScreen(CollectionScreen, {api});

  await pressButton('Nueva carpeta');

  expect(navigationRequests).toEqual([
    {name: 'GoPro', params: {limit: 'folders'}},
  ]);
});

test('a Pro user creates a fourth folder, with its name trimmed', async () => {
  serveCollection(api, {folders: threeFolders});
  answerEdits(api);
  await renderScreen(CollectionScreen, {api, user: buildUser({isPro: true})});

  await submitFolderName(' Cuatro ');

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([{folder: {name: 'Cuatro'}}]),
  );
});

test.each([
  ['  ', 'Completa este campo.'],
  ['x'.repeat(41), 'Usa 40 caracteres como máximo.'],
  ['favoritas', 'Ya tienes una carpeta con ese nombre.'],
])('the folder name "%s" is refused at the field', async (name, expected) => {
  serveCollection(api, {folders: [buildFolder()]});
  await renderScreen(CollectionScreen, {api});

  await submitFolderName(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe('with the sync host', () => {
  const element = (
    <>
      <CollectionScreen />
      <CollectionSyncHost />
    </>
  );

  test('a rejected edit is explained in a toast', async () => {
    answerEdits(api, () => ({status: 'rejected', code: 'limit_reached'}));
    await renderWithProviders(element, {api});

    await submitFolderName('Mazos');

    const expected =
      'Se deshizo el cambio en «Mazos». Llegaste al límite del plan gratuito.';
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a failed sync is repeated without any user action', async () => {
    api.handle(EDITS_ROUTE, () => buildErrorResponse(503, 'unavailable'));
    await renderWithProviders(element, {api});
    await submitFolderName('Mazos');
    await screen.findByText(/1 cambio guardado en el teléfono/);

    answerEdits(api);

    await waitFor(() =>
      expect(screen.queryByText(/1 cambio guardado/)).toBeNull(),
    );
  });
});

test.each([
  ['Cartas que sigo', 'Watchlist'],
  ['Estadísticas', 'Stats'],
])('the header button %s opens %s', async (label, name) => {
  const {navigationRequests} = await renderScreen(CollectionScreen, {api});

  await pressButton(label);

  expect(navigationRequests).toEqual([{name}]);
});
