import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import ImportPreviewScreen from '../../../src/screens/importing/ImportPreviewScreen';
import {createFolder} from '../../../src/store/collection/editThunks';
import {selectItems} from '../../../src/store/collection/selectors';
import {
  EDITS_ROUTE,
  holdRoute,
  serveCollection,
} from '../../support/collectionApi';
import {buildOwnedCard} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {buildImport, IMPORT_ID} from './importFactories';
import {pressButton} from './pressButton';

const api = setUpFakeApi();
const COMMIT_ROUTE = 'POST /imports/:id/commit';

async function renderPreview(overrides = {}) {
  api.respond('GET /imports/:id', buildImport(overrides));
  const view = await renderScreen(ImportPreviewScreen, {
    api,
    params: {importId: IMPORT_ID},
  });
  await screen.findByText(/cartas\.csv/);
  return view;
}

/** Answers `route` with the changed import, and serves that import from then on. */
function serveTransition(route, overrides, collectionDelta = {}) {
  api.handle(route, () => {
    api.respond('GET /imports/:id', buildImport(overrides));
    serveCollection(api, collectionDelta);
    return {body: buildImport(overrides)};
  });
}

test('the confirmed total excludes the unconfirmed printings', async () => {
  await renderPreview({matchedQuantity: 7, unconfirmedQuantity: 3});

  expect(
    screen.getByRole('button', {name: /Edición confirmada/}),
  ).toHaveTextContent(/4/);
});

test('a repeated file is announced', async () => {
  await renderPreview({previouslyImportedAt: '2026-02-01T10:00:00Z'});

  expect(screen.getByText(/Ya importaste esto/)).toBeOnTheScreen();
});

test('a folder over the free limit is announced', async () => {
  await renderPreview({
    folders: [
      {sourceName: 'Caja', name: 'Caja', quantity: 7, destination: 'unfiled'},
    ],
  });

  expect(screen.getByText(/1 carpeta supera el límite/)).toBeOnTheScreen();
});

test('a commit sends the chosen defaults', async () => {
  serveTransition(COMMIT_ROUTE, {state: 'committed'});
  await renderPreview();
  await pressButton(/Idioma/);
  fireEvent.press(await screen.findByRole('radio', {name: 'Español'}));

  await pressButton('Importar 7 cartas');

  await screen.findByText('7 cartas importadas');
  expect(api.getRequests(COMMIT_ROUTE)[0].body).toEqual({
    condition: 'NM',
    language: 'es',
  });
});

test('the result appears with the collection already synced', async () => {
  serveTransition(
    COMMIT_ROUTE,
    {state: 'committed'},
    {version: '2', cards: [buildOwnedCard()]},
  );
  const {store} = await renderPreview();

  await pressButton('Importar 7 cartas');

  await screen.findByText('7 cartas importadas');
  expect(selectItems(store.getState())).toHaveLength(1);
});

test('a pending commit shows its progress', async () => {
  holdRoute(api, COMMIT_ROUTE);
  await renderPreview();

  await pressButton('Importar 7 cartas');

  expect(await screen.findByText('Añadiendo tus cartas…')).toBeOnTheScreen();
});

test('nothing is committed while a pending edit cannot be sent', async () => {
  api.handle(EDITS_ROUTE, () => buildErrorResponse(503, 'unavailable'));
  const {store} = await renderPreview();
  await waitFor(() =>
    expect(api.getRequests('GET /collection')).not.toEqual([]),
  );
  await act(async () => store.dispatch(createFolder('Caja')));

  await pressButton('Importar 7 cartas');

  await screen.findByText(/no está disponible/);
  expect(api.getRequests(COMMIT_ROUTE)).toEqual([]);
});

test('an undo reports the copies that it kept', async () => {
  serveTransition('POST /imports/:id/undo', {state: 'undone', keptQuantity: 2});
  await renderPreview({state: 'committed'});

  await pressButton('Deshacer importación');
  await pressButton('Deshacer');

  expect(await screen.findByText(/Conservamos 2 cartas/)).toBeOnTheScreen();
});

test('the folder limit notice opens Go Pro', async () => {
  const {navigationRequests} = await renderPreview({
    folders: [
      {sourceName: 'Caja', name: 'Caja', quantity: 7, destination: 'unfiled'},
    ],
  });

  await pressButton('Ver Pro');

  expect(navigationRequests).toEqual([
    {name: 'GoPro', params: {limit: 'folders'}},
  ]);
});
