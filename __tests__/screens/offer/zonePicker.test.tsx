import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import ProposeScreen from '../../../src/screens/offer/ProposeScreen';
import {
  buildListing,
  buildPage,
  buildTrade,
  buildUser,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from '../trade/buttons';
import {
  respondWithEditorData,
  waitForBodies,
  waitForCollection,
  ZONES,
} from './offerEditor';

const api = setUpFakeApi();

async function renderPropose() {
  const listing = buildListing({askPrice: {amount: '30.00', currency: 'EUR'}});
  respondWithEditorData(api);
  api.respondByDefault('GET /listings/:id', listing);
  api.respondByDefault('POST /trades', buildTrade({state: 'accepted'}));
  const {store} = await renderScreen(ProposeScreen, {
    api,
    params: {listingId: listing.id},
  });
  await waitForCollection(store);
}

async function openSuggestion() {
  await renderPropose();
  await pressButton(/Cambiar$/);
  await pressButton('Sugerir una zona');
  await findButton('Es aquí');
}

async function fillSuggestion(name: string) {
  await openSuggestion();
  await pressButton(/^Acercar/);
  await pressButton(/^Acercar/);
  await pressButton('Es aquí');
  fireEvent.changeText(await screen.findByLabelText('Nombre del lugar'), name);
}

test('a zone is chosen on the map', async () => {
  await renderPropose();
  await pressButton(/Cambiar$/);
  fireEvent.press(await screen.findByRole('radio', {name: 'Mapa'}));

  await pressButton(ZONES[1].name);
  await pressButton('Elegir esta zona');
  await pressButton('Enviar propuesta');

  const [actual] = await waitForBodies(api, 'POST /trades');
  expect(actual.safeZoneId).toBe(ZONES[1].id);
});

test('the search of the list ignores accents', async () => {
  await renderPropose();
  await pressButton(/Cambiar$/);

  fireEvent.changeText(
    await screen.findByPlaceholderText('Buscar una zona'),
    'comisaria',
  );

  expect(screen.getByRole('radio', {name: /Comisaría Norte/})).toBeVisible();
  expect(screen.queryByRole('radio', {name: /Biblioteca/})).toBeNull();
});

test('a zone can be suggested when none is near', async () => {
  api.respond('GET /safe-zones', buildPage([]));
  await renderPropose();

  await pressButton('Sugerir una zona');

  expect(await findButton('Es aquí')).toBeVisible();
});

test('a position cannot be confirmed before zooming in', async () => {
  await openSuggestion();

  expect(await findButton('Es aquí')).toBeDisabled();
});

test('a suggestion sends its name, category and position', async () => {
  api.handle('POST /safe-zones', () => ({status: 204}));
  const {lat, lng} = buildUser().regions[0];
  await fillSuggestion(' Plaza Norte ');
  await pressButton('Centro comercial');

  await pressButton('Enviar sugerencia');

  expect(
    await screen.findByText(/Cuando la aprobemos, aparecerá/),
  ).toBeVisible();
  expect(await waitForBodies(api, 'POST /safe-zones')).toEqual([
    {id: expect.any(String), name: 'Plaza Norte', category: 'mall', lat, lng},
  ]);
});

test('a short name is refused at its field', async () => {
  await fillSuggestion(' ab ');

  await pressButton('Enviar sugerencia');

  expect(await screen.findByText(/de 3 a 80 caracteres/)).toBeVisible();
  expect(api.getRequests('POST /safe-zones')).toEqual([]);
});

test('retrying a failed suggestion repeats its request', async () => {
  api.handle('POST /safe-zones', () => NETWORK_ERROR);
  await fillSuggestion('Plaza Norte');
  await pressButton('Enviar sugerencia');
  await screen.findByText(/No pudimos conectar/);

  await pressButton('Enviar sugerencia');

  const [expected, actual] = await waitForBodies(api, 'POST /safe-zones', 2);
  expect(actual).toEqual(expected);
});

test('abusive text is refused at its field until it is edited', async () => {
  api.handle('POST /safe-zones', () => buildErrorResponse(400, 'abusive_text'));
  await fillSuggestion('Texto');
  await pressButton('Enviar sugerencia');
  await screen.findByText(/lenguaje ofensivo/);

  fireEvent.changeText(
    screen.getByLabelText('Nombre del lugar'),
    'Texto nuevo',
  );

  await waitFor(() =>
    expect(screen.queryByText(/lenguaje ofensivo/)).toBeNull(),
  );
});
