import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import PublishListingScreen from '../../../src/screens/explore/PublishListingScreen';
import {
  buildCatalogCard,
  buildCollectionDelta,
  buildListing,
  buildOwnedCard,
  buildPage,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const OWNED_CARD_ID = '00000000-0000-4000-8000-0000000000bb';

function renderPublish({
  card = {},
  listings = [],
  params = {ownedCardId: OWNED_CARD_ID},
} = {}) {
  api.respond(
    'GET /collection',
    buildCollectionDelta({
      cards: [buildOwnedCard({id: OWNED_CARD_ID, quantity: 3, ...card})],
      catalogCards: [buildCatalogCard()],
    }),
  );
  api.respond('GET /listings', buildPage(listings));
  api.respondByDefault('POST /listings', buildListing());
  return renderScreen(PublishListingScreen, {api, params});
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await waitFor(() => expect(button).toBeEnabled());
  fireEvent.press(button);
}

test('picking a card opens its form', async () => {
  const {navigationRequests} = await renderPublish({params: {}});

  fireEvent.press(await screen.findByText('Charizard'));

  expect(navigationRequests).toEqual([
    {name: 'PublishListing', params: {ownedCardId: OWNED_CARD_ID}},
  ]);
});

test('publishing triggers the success haptic', async () => {
  const {services} = await renderPublish();

  await pressButton('Publicar anuncio');

  await screen.findByText('Anuncio publicado');
  expect(services.haptics.feedbackTypes).toEqual(['success']);
});

test('publishing sends the entered terms', async () => {
  await renderPublish();
  await fillField('Cantidad', '2');
  await fillField('Precio por unidad', '1.250,5');
  await fillField('Nota', ' En funda ');
  fireEvent.press(screen.getByRole('radio', {name: 'Venta'}));

  await pressButton('Publicar anuncio');

  await screen.findByText('Anuncio publicado');
  expect(api.getRequests('POST /listings')[0].body).toEqual({
    id: expect.any(String),
    ownedCardId: OWNED_CARD_ID,
    mode: 'sell',
    quantity: 2,
    askPrice: {amount: '1250.50', currency: 'EUR'},
    note: 'En funda',
    photoKeys: [],
    boostRequested: false,
  });
});

test('the quantity stops at the unreserved copies', async () => {
  await renderPublish({card: {reservedQty: 1}});

  await fillField('Cantidad', '9');

  await waitFor(() =>
    expect(screen.getByLabelText('Cantidad')).toHaveDisplayValue('2'),
  );
});

test('a fully reserved card cannot be published', async () => {
  await renderPublish({card: {quantity: 1, reservedQty: 1}});

  expect(
    await screen.findByText('No hay suficientes disponibles'),
  ).toBeOnTheScreen();
});

test('a collection that fails to load offers a retry', async () => {
  api.handle('GET /collection', () => NETWORK_ERROR);
  api.respond('GET /listings', buildPage([]));

  await renderScreen(PublishListingScreen, {
    api,
    params: {ownedCardId: OWNED_CARD_ID},
  });

  expect(await screen.findByText('Reintentar')).toBeOnTheScreen();
});

test.each([
  ['Precio por unidad', '1.250', /¿Son miles o decimales\?/],
  ['Nota', 'a'.repeat(301), /300 caracteres como máximo/],
])('an invalid "%s" blocks publishing', async (label, text, expectedError) => {
  await renderPublish();
  await fillField(label, text);

  await pressButton('Publicar anuncio');

  await screen.findByText('Revisa los campos marcados.');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(api.getRequests('POST /listings')).toEqual([]);
});

test('a refusal is shown and keeps the note', async () => {
  api.handle('POST /listings', () =>
    buildErrorResponse(409, 'insufficient_quantity'),
  );
  await renderPublish();
  await fillField('Nota', 'En funda');

  await pressButton('Publicar anuncio');

  await screen.findByText('No hay suficientes disponibles');
  expect(screen.getByLabelText('Nota')).toHaveDisplayValue('En funda');
});

test('a failed collection sync stops publishing', async () => {
  await renderPublish();
  await screen.findByLabelText('Nota');
  api.handle('GET /collection', () => NETWORK_ERROR);

  await pressButton('Publicar anuncio');

  await screen.findByText(/No pudimos conectar/);
  expect(api.getRequests('POST /listings')).toEqual([]);
});

test('a retry reuses the listing id', async () => {
  api.handle('POST /listings', () => NETWORK_ERROR);
  await renderPublish();
  await pressButton('Publicar anuncio');
  await screen.findByText(/No pudimos conectar/);
  api.respond('POST /listings', buildListing());

  await pressButton('Publicar anuncio');

  await screen.findByText('Anuncio publicado');
  const [first, second] = api.getRequests('POST /listings');
  expect(second.body.id).toBe(first.body.id);
});

test('a price changed after a lost response replaces the published one', async () => {
  const expected = {amount: '50.00', currency: 'EUR'};
  api.handle('POST /listings', () => NETWORK_ERROR);
  api.respond('PUT /listings/:id', buildListing({askPrice: expected}));
  await renderPublish();
  await fillField('Precio por unidad', '5');
  await pressButton('Publicar anuncio');
  await screen.findByText(/No pudimos conectar/);
  api.respond('POST /listings', buildListing());
  await fillField('Precio por unidad', '50');

  await pressButton('Publicar anuncio');

  await screen.findByText('Anuncio publicado');
  const actual = api.getRequests('PUT /listings/:id')[0]?.body.askPrice;
  expect(actual).toEqual(expected);
});

test('editing a listing keeps the currency of its asking price', async () => {
  const expected = {amount: '200.50', currency: 'MXN'};
  const listing = buildListing({askPrice: expected});
  api.respond('PUT /listings/:id', listing);
  await renderPublish({listings: [listing]});

  await pressButton('Guardar cambios');

  await screen.findByText('Anuncio actualizado');
  expect(api.getRequests('PUT /listings/:id')[0].body.askPrice).toEqual(
    expected,
  );
});

test('leaving a changed form waits for confirmation', async () => {
  const {hasGoneBack} = await renderPublish();
  await fillField('Nota', 'En funda');

  await pressButton('Cerrar');

  await screen.findByText('¿Descartar los cambios?');
  expect(hasGoneBack()).toBe(false);
});

test('discarding a changed form leaves it', async () => {
  const {hasGoneBack} = await renderPublish();
  await fillField('Nota', 'En funda');
  await pressButton('Cerrar');

  await pressButton('Descartar');

  expect(hasGoneBack()).toBe(true);
});

test('abusive text is refused at its field until it is edited', async () => {
  api.handle('POST /listings', () => buildErrorResponse(400, 'abusive_text'));
  await renderPublish();
  await fillField('Nota', 'Texto');
  await pressButton('Publicar anuncio');
  await screen.findByText(/lenguaje ofensivo/);

  fireEvent.changeText(screen.getByLabelText('Nota'), 'Texto nuevo');

  await waitFor(() =>
    expect(screen.queryByText(/lenguaje ofensivo/)).toBeNull(),
  );
});
