import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import SettingsScreen from '../../../src/screens/settings/SettingsScreen';
import {createFolder} from '../../../src/store/collection/editThunks';
import {selectCollectionStatus} from '../../../src/store/collection/selectors';
import {networkChanged} from '../../../src/store/connection/connectionSlice';
import {
  EDITS_ROUTE,
  holdRoute,
  serveCollection,
} from '../../support/collectionApi';
import {buildOwnedCard} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const EXPORT_ROUTE = 'GET /me/export';

const api = setUpFakeApi();

async function renderSettings() {
  const view = await renderScreen(SettingsScreen, {api});
  await waitFor(() =>
    expect(selectCollectionStatus(view.store.getState())).not.toBe('loading'),
  );
  return view;
}

async function waitForSharedFile({share}) {
  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  return share.sharedFiles[0];
}

const pressRow = title => fireEvent.press(screen.getByText(title));

test('the import row opens Import', async () => {
  const {navigationRequests} = await renderSettings();

  pressRow('Importar colección');

  expect(navigationRequests).toEqual([{name: 'Import'}]);
});

test('an offline collection export contains the unsent edits', async () => {
  serveCollection(api, {cards: [buildOwnedCard()]});
  const {store, services} = await renderSettings();
  await act(async () => {
    store.dispatch(networkChanged(false));
    store.dispatch(createFolder('Sin enviar'));
  });

  pressRow('Exportar colección');

  expect(await waitForSharedFile(services)).toEqual({
    name: expect.stringMatching(/^trocarta-coleccion-\d{4}-\d\d-\d\d\.csv$/),
    mimeType: 'text/csv',
    text: expect.stringMatching(/Sin enviar.*Charizard/s),
  });
});

test('an empty collection is not shared', async () => {
  const {services} = await renderSettings();

  pressRow('Exportar colección');

  expect(await screen.findByText(/no tienes cartas/)).toBeOnTheScreen();
  expect(services.share.sharedFiles).toEqual([]);
});

test('a collection that was never downloaded is not shared', async () => {
  api.handle('GET /collection', () => NETWORK_ERROR);
  const {services} = await renderSettings();

  pressRow('Exportar colección');

  expect(await screen.findByText(/aún no se descargó/)).toBeOnTheScreen();
  expect(services.share.sharedFiles).toEqual([]);
});

test('the account data is shared as JSON', async () => {
  const expected = {format_version: 1, email: 'marta@trocarta.test'};
  api.respond(EXPORT_ROUTE, expected);
  const {services} = await renderSettings();

  pressRow('Exportar todos mis datos');

  const actual = await waitForSharedFile(services);
  expect(actual.name).toMatch(/\.json$/);
  expect(JSON.parse(actual.text)).toEqual(expected);
});

test('progress is shown until the account data arrives', async () => {
  const heldRequest = holdRoute(api, EXPORT_ROUTE);
  await renderSettings();

  pressRow('Exportar todos mis datos');
  const respond = await act(() => heldRequest);

  expect(screen.getByText('Preparando el archivo…')).toBeOnTheScreen();
  respond({body: {}});
  expect(await screen.findByText(/^JSON con/)).toBeOnTheScreen();
});

test('a failed account data request is shown', async () => {
  api.handle(EXPORT_ROUTE, () => NETWORK_ERROR);
  await renderSettings();

  pressRow('Exportar todos mis datos');

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
});

test('the account data is not requested while edits cannot be sent', async () => {
  api.handle(EDITS_ROUTE, () => NETWORK_ERROR);
  const {store} = await renderSettings();
  await act(async () => store.dispatch(createFolder('Sin enviar')));

  pressRow('Exportar todos mis datos');

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
  expect(api.getRequests(EXPORT_ROUTE)).toEqual([]);
});

test('a failure of the share sheet is shown', async () => {
  serveCollection(api, {cards: [buildOwnedCard()]});
  const {services} = await renderSettings();
  services.share.shareFile = () => Promise.reject(new Error('disk is full'));

  pressRow('Exportar colección');

  expect(await screen.findByText(/No pudimos compartir/)).toBeOnTheScreen();
});
