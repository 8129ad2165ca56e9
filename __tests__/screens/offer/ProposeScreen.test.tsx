import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays, format, setHours, startOfDay} from 'date-fns';
import ProposeScreen from '../../../src/screens/offer/ProposeScreen';
import {
  buildCatalogCard,
  buildListing,
  buildPage,
  buildTrade,
  COUNTERPARTY_ID,
  USER_ID,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from '../trade/buttons';
import {
  OWNED_CARD,
  respondWithEditorData,
  setCash,
  submitCash,
  waitForBodies,
  waitForCollection,
  ZONES,
} from './offerEditor';

const api = setUpFakeApi();
const askPrice = {amount: '30.00', currency: 'EUR'};

async function renderPropose(overrides = {}) {
  const listing = buildListing({askPrice, ...overrides});
  respondWithEditorData(api);
  api.respondByDefault('GET /listings/:id', listing);
  api.respondByDefault(
    'POST /trades',
    buildTrade({id: 'trade', state: 'accepted'}),
  );
  const view = await renderScreen(ProposeScreen, {
    api,
    params: {listingId: listing.id},
  });
  await waitForCollection(view.store);
  return {...view, listing};
}

async function sendProposal() {
  await pressButton('Enviar propuesta');
  const [body] = await waitForBodies(api, 'POST /trades');
  return body;
}

async function offerBlastoise() {
  await pressButton('Mis cartas');
  fireEvent.press(await screen.findByRole('checkbox', {name: /Blastoise/}));
  await pressButton(/^Listo/);
}

test('the default proposal offers the asking price at the fairest zone tomorrow', async () => {
  const {listing} = await renderPropose();

  const actual = await sendProposal();

  expect(actual).toEqual({
    id: expect.any(String),
    listingId: listing.id,
    requestedItems: [{listingId: listing.id, quantity: 1}],
    offeredItems: [],
    cash: {...askPrice, payerId: USER_ID},
    safeZoneId: ZONES[0].id,
    meetAt: setHours(startOfDay(addDays(Date.now(), 1)), 18).toISOString(),
  });
});

test('sending an edited proposal opens its room without asking', async () => {
  const {navigationRequests} = await renderPropose();
  await setCash('25');

  await sendProposal();

  await waitFor(() =>
    expect(navigationRequests).toEqual([
      {name: 'TradeRoom', params: {tradeId: 'trade'}},
    ]),
  );
});

test('one tap offers a suggested card for a trade-only listing', async () => {
  await renderPropose({mode: 'trade'});

  await pressButton('Ofrecer Blastoise');

  expect(await sendProposal()).toMatchObject({
    offeredItems: [{ownedCardId: OWNED_CARD.id, quantity: 1}],
    cash: null,
  });
});

test('an added card lowers the prefilled cash', async () => {
  await renderPropose();

  await offerBlastoise();

  expect((await sendProposal()).cash.amount).toBe('21.00');
});

test('an added card leaves cash that the user set', async () => {
  await renderPropose();
  await setCash('12,5');

  await offerBlastoise();

  expect((await sendProposal()).cash.amount).toBe('12.50');
});

test('balancing makes the partner pay for the dearer side', async () => {
  await renderPropose({askPrice: {...askPrice, amount: '4.00'}});
  await offerBlastoise();

  await pressButton('Igualar con efectivo');

  expect((await sendProposal()).cash).toEqual({
    amount: '5.00',
    currency: 'EUR',
    payerId: COUNTERPARTY_ID,
  });
});

test('an ambiguous amount is refused at its field', async () => {
  await renderPropose();

  await submitCash('1.250');

  expect(await screen.findByText(/¿Son miles o decimales\?/)).toBeVisible();
});

test("a search of the partner's listings adds another card", async () => {
  const mewtwo = buildListing({
    card: buildCatalogCard({name: 'Mewtwo'}),
    availableQty: 3,
  });
  api.handle('GET /users/:id/listings', ({query}) => ({
    body: buildPage(query.q === 'mew' ? [mewtwo] : []),
  }));
  await renderPropose();
  await pressButton('Sus anuncios');

  fireEvent.changeText(
    await screen.findByPlaceholderText('Buscar en sus anuncios'),
    'mew',
  );
  fireEvent.press(await screen.findByRole('checkbox', {name: /Mewtwo/}));
  await pressButton('Aumentar: Cantidad de Mewtwo');
  await pressButton(/^Listo/);

  expect((await sendProposal()).requestedItems).toContainEqual({
    listingId: mewtwo.id,
    quantity: 2,
  });
});

test('the removal of a card can be undone', async () => {
  const {listing} = await renderPropose();
  await pressButton(/Charizard/);
  await pressButton('Quitar de la oferta');
  await screen.findByText(/^Elige qué recibes/);

  await pressButton('Deshacer');

  expect((await sendProposal()).requestedItems).toEqual([
    {listingId: listing.id, quantity: 1},
  ]);
});

test('a zone is chosen by its category and both distances', async () => {
  await renderPropose();
  await pressButton(/Cambiar$/);

  fireEvent.press(
    await screen.findByText(
      /Comisaría · a 300\sm de ti · a 7(,0)?\skm de Diego/,
    ),
  );

  expect((await sendProposal()).safeZoneId).toBe(ZONES[1].id);
});

test('the screen says so when no zone is near', async () => {
  api.respond('GET /safe-zones', buildPage([]));

  await renderPropose();

  expect(await screen.findByText(/Todavía no hay zonas seguras/)).toBeVisible();
});

test('zones that failed to load can be retried', async () => {
  api.handle('GET /safe-zones', () => NETWORK_ERROR);
  await renderPropose();
  await findButton('Reintentar');
  api.respond('GET /safe-zones', buildPage(ZONES));

  await pressButton('Reintentar');

  expect(await screen.findByText(ZONES[0].name)).toBeVisible();
});

test('a custom time comes from the date picker', async () => {
  const expected = setHours(startOfDay(addDays(Date.now(), 20)), 11);
  await renderPropose();
  await pressButton('Otra fecha');

  fireEvent.changeText(
    screen.getByLabelText('Date and time'),
    format(expected, 'yyyy-MM-dd HH:mm'),
  );
  await pressButton('Confirm date');

  expect((await sendProposal()).meetAt).toBe(expected.toISOString());
});

test('a broken rule is explained and nothing is sent', async () => {
  await renderPropose({mode: 'trade'});

  await pressButton('Enviar propuesta');

  expect(await screen.findByText(/solo se cambia/)).toBeVisible();
  expect(api.getRequests('POST /trades')).toEqual([]);
});

test.each([
  ['insufficient_quantity', 'No hay suficientes disponibles'],
  ['listing_unavailable', 'Este anuncio ya no está disponible.'],
  ['user_blocked', 'No puedes contactar con esta persona.'],
])('the refusal %s is shown and keeps the terms', async (code, expected) => {
  api.handle('POST /trades', () => buildErrorResponse(409, code));
  await renderPropose();
  await setCash('17');

  await sendProposal();

  expect(await screen.findByText(expected)).toBeVisible();
  expect(await findButton(/^17,00/)).toBeVisible();
});

test('a refusal about a card names the card', async () => {
  api.handle('POST /trades', () =>
    buildErrorResponse(409, 'insufficient_quantity', {
      ownedCardId: OWNED_CARD.id,
    }),
  );
  await renderPropose();
  await offerBlastoise();

  await sendProposal();

  expect(await screen.findByText(/disponibles de «Blastoise»/)).toBeVisible();
});

test('a retry repeats the trade id', async () => {
  api.handle('POST /trades', () => NETWORK_ERROR);
  await renderPropose();
  await sendProposal();
  await screen.findByText(/No pudimos conectar/);

  await pressButton('Enviar propuesta');

  const [first, second] = await waitForBodies(api, 'POST /trades', 2);
  expect(second.id).toBe(first.id);
});

test('edits made after a lost response revise the trade that it created', async () => {
  const createdTrade = buildTrade();
  api.respond('POST /trades', createdTrade);
  api.respond('POST /trades/:id/counter', createdTrade);
  await renderPropose();
  await setCash('17');

  await sendProposal();

  expect(await waitForBodies(api, 'POST /trades/:id/counter')).toMatchObject([
    {revision: 1, cash: {amount: '17.00'}},
  ]);
});

test('nothing is sent while the collection cannot sync', async () => {
  await renderPropose();
  await offerBlastoise();
  api.handle('GET /collection', () => NETWORK_ERROR);

  await pressButton('Enviar propuesta');

  expect(await screen.findByText(/No pudimos conectar/)).toBeVisible();
  expect(api.getRequests('POST /trades')).toEqual([]);
});

test('leaving a changed proposal asks first', async () => {
  const {hasGoneBack} = await renderPropose();
  await setCash('17');

  await pressButton('Cerrar');

  expect(await screen.findByText('¿Descartar los cambios?')).toBeVisible();
  expect(hasGoneBack()).toBe(false);
});

test('leaving the default proposal does not ask', async () => {
  const {hasGoneBack} = await renderPropose();
  await screen.findByText(ZONES[0].name);

  await pressButton('Cerrar');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
