import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import CardDetailScreen from '../../../src/screens/collection/CardDetailScreen';
import {
  answerEdits,
  getSentEdits,
  serveCollection,
} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildFolder,
  buildListing,
  buildOwnedCard,
  buildPage,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const PRINTINGS_ROUTE = 'GET /catalog/cards/:id/printings';
const REPRINT_LABEL = 'Añadir Base Set 2 · 4';

const api = setUpFakeApi();
const card = buildCatalogCard();
const reprint = buildCatalogCard({
  id: 'pokemon:reprint',
  setCode: 'base4',
  setName: 'Base Set 2',
});

beforeEach(() => {
  answerEdits(api);
  api.respond('GET /listings', buildPage([]));
  api.respond(PRINTINGS_ROUTE, buildPage([card, reprint]));
});

const findButton = (name: string) => screen.findByRole('button', {name});

async function renderDetail(
  ownedCard = buildOwnedCard(),
  {otherCards = [], folders = []} = {},
) {
  serveCollection(api, {
    cards: [ownedCard, ...otherCards],
    catalogCards: [card, reprint],
    folders,
  });
  const view = await renderScreen(CardDetailScreen, {
    api,
    params: {ownedCardId: ownedCard.id},
  });
  await findButton('Editar');
  return view;
}

test('another printing opens Add card for the same folder', async () => {
  const folder = buildFolder();
  const {navigationRequests} = await renderDetail(
    buildOwnedCard({folderId: folder.id}),
    {folders: [folder]},
  );

  fireEvent.press(await findButton(REPRINT_LABEL));

  expect(navigationRequests).toEqual([
    {name: 'AddCard', params: {card: reprint, folderId: folder.id}},
  ]);
});

test('a card with one printing says so', async () => {
  api.respond(PRINTINGS_ROUTE, buildPage([card]));

  await renderDetail();

  expect(
    await screen.findByText('Esta carta no tiene otras impresiones.'),
  ).toBeOnTheScreen();
});

test('failed printings offer a retry', async () => {
  api.handle(PRINTINGS_ROUTE, () => buildErrorResponse(500, 'internal_error'));
  await renderDetail();
  const retryButton = await findButton('Reintentar');
  api.respond(PRINTINGS_ROUTE, buildPage([card, reprint]));

  fireEvent.press(retryButton);

  expect(await findButton(REPRINT_LABEL)).toBeOnTheScreen();
});

test('the copies of every folder and printing are counted', async () => {
  const folder = buildFolder();
  const otherCard = buildOwnedCard({
    catalogCardId: reprint.id,
    folderId: folder.id,
    quantity: 3,
  });

  await renderDetail(buildOwnedCard({quantity: 2}), {
    otherCards: [otherCard],
    folders: [folder],
  });

  expect(screen.getByText('Todas tus copias · 5')).toBeOnTheScreen();
});

test('the plus button saves one more copy', async () => {
  const ownedCard = buildOwnedCard({quantity: 2});
  await renderDetail(ownedCard);

  fireEvent.press(await findButton('Aumentar: Cantidad'));

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([
      {card: {id: ownedCard.id, quantity: 3}},
    ]),
  );
});

test('the quantity cannot go below the reserved copies', async () => {
  await renderDetail(buildOwnedCard({quantity: 2, reservedQty: 2}));

  expect(await findButton('Reducir: Cantidad')).toBeDisabled();
});

test('an available card opens Publish', async () => {
  const {navigationRequests} = await renderDetail();

  fireEvent.press(await findButton('Publicar'));

  expect(navigationRequests).toMatchObject([{name: 'PublishListing'}]);
});

test('a fully reserved card has no Publish button', async () => {
  await renderDetail(buildOwnedCard({reservedQty: 1}));

  expect(screen.queryByRole('button', {name: 'Publicar'})).toBeNull();
});

test('offline there is no Publish button', async () => {
  const {services} = await renderDetail();

  await act(async () => services.connectivity.setConnected(false));

  expect(screen.queryByRole('button', {name: 'Publicar'})).toBeNull();
});

test('a listed card opens its listing', async () => {
  const listing = buildListing();
  api.respond('GET /listings', buildPage([listing]));
  const {navigationRequests} = await renderDetail();

  fireEvent.press(await findButton('Ver anuncio'));

  expect(navigationRequests).toEqual([
    {name: 'ListingDetail', params: {listingId: listing.id}},
  ]);
});

test('the Android back button closes the viewer', async () => {
  await renderDetail();
  fireEvent.press(await findButton('Ver la carta a pantalla completa'));
  await screen.findByText('Arrastra para inclinarla');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() =>
    expect(screen.queryByText('Arrastra para inclinarla')).toBeNull(),
  );
});
