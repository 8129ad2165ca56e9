import {fireEvent, screen} from '@testing-library/react-native';
import ListingDetailScreen from '../../../src/screens/explore/ListingDetailScreen';
import {
  buildCatalogCard,
  buildListing,
  buildPublicUser,
  buildReferencePrice,
  COUNTERPARTY_ID,
  getTimeFromNow,
  USER_ID,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const LISTING_ID = '00000000-0000-4000-8000-0000000000aa';
const OWN_LISTING = {owner: buildPublicUser({id: USER_ID})};

function renderDetail() {
  return renderScreen(ListingDetailScreen, {
    api,
    params: {listingId: LISTING_ID},
  });
}

function renderListing(overrides = {}) {
  api.respond(
    'GET /listings/:id',
    buildListing({id: LISTING_ID, ...overrides}),
  );
  return renderDetail();
}

test.each([
  ['8.10', '10 % bajo la referencia'],
  ['9.00', 'Igual que la referencia'],
  ['13.50', '50 % sobre la referencia'],
])(
  'an ask of %s euros against a reference of 9 reads "%s"',
  async (amount, expected) => {
    await renderListing({askPrice: {amount, currency: 'EUR'}});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('a comparison with a reference over 7 days old says that it is old', async () => {
  const fetchedAt = getTimeFromNow(-8 * 24 * 60);

  await renderListing({
    card: buildCatalogCard({prices: [buildReferencePrice({fetchedAt})]}),
    askPrice: {amount: '8.10', currency: 'EUR'},
  });

  expect(
    await screen.findByText('10 % bajo una referencia antigua'),
  ).toBeOnTheScreen();
});

test('a photo at full screen is inside a zoomable scroll view', async () => {
  await renderListing({photoKeys: ['front']});

  fireEvent.press(await screen.findByLabelText('Ver la foto 1'));

  const zoomView = await screen.findByTestId('photo-zoom');
  expect(zoomView).toHaveProp('maximumZoomScale', 4);
  expect(zoomView).toContainElement(screen.getByRole('img', {name: 'Foto 1'}));
});

test('an ask without an exchange rate keeps its currency and is not compared', async () => {
  await renderListing({askPrice: {amount: '200.00', currency: 'MXN'}});

  await screen.findByText('9,00 €');

  expect(screen.getByText('200,00 MXN')).toBeOnTheScreen();
  expect(screen.queryByText(/la referencia/)).toBeNull();
});

test('Propose opens the proposal for the listing', async () => {
  const {navigationRequests} = await renderListing();

  fireEvent.press(await screen.findByText('Proponer'));

  expect(navigationRequests).toEqual([
    {name: 'Propose', params: {listingId: LISTING_ID}},
  ]);
});

test('the seller row opens the profile', async () => {
  const {navigationRequests} = await renderListing();

  fireEvent.press(await screen.findByText('Diego'));

  expect(navigationRequests).toEqual([
    {name: 'Profile', params: {userId: COUNTERPARTY_ID}},
  ]);
});

test.each(['reserved', 'closed'])(
  'a %s listing takes no proposal',
  async state => {
    await renderListing({state, availableQty: 0});

    expect(
      await screen.findByRole('button', {name: 'Proponer'}),
    ).toBeDisabled();
  },
);

test('an own listing has no Propose button', async () => {
  await renderListing(OWN_LISTING);

  await screen.findByText('Cerrar anuncio');

  expect(screen.queryByText('Proponer')).toBeNull();
});

test('the owner closes the listing after confirming', async () => {
  const closedListing = buildListing({...OWN_LISTING, state: 'closed'});
  api.handle('POST /listings/:id/close', () => {
    api.respond('GET /listings/:id', closedListing);
    return {body: closedListing};
  });
  await renderListing(OWN_LISTING);

  fireEvent.press(await screen.findByText('Cerrar anuncio'));
  fireEvent.press(await screen.findByText('Sí, cerrar'));

  expect(
    await screen.findByText('Este anuncio está cerrado.'),
  ).toBeOnTheScreen();
});

test('a missing listing is explained', async () => {
  api.handle('GET /listings/:id', () => buildErrorResponse(404, 'not_found'));

  await renderDetail();

  expect(
    await screen.findByText('Este anuncio ya no existe'),
  ).toBeOnTheScreen();
});

test.each([
  ['active', 4, 'Ver sus otros 3 anuncios'],
  ['active', 2, 'Ver su otro anuncio'],
  ['reserved', 4, 'Ver sus otros 4 anuncios'],
])(
  'state %s with an ownerListingCount of %i reads "%s"',
  async (state, ownerListingCount, expected) => {
    await renderListing({state, ownerListingCount});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('the menu reports the listing', async () => {
  const {navigationRequests} = await renderListing();
  fireEvent.press(await screen.findByLabelText('Más opciones'));

  fireEvent.press(await screen.findByText('Denunciar el anuncio'));

  expect(navigationRequests).toEqual([
    {
      name: 'Report',
      params: {targetUserId: COUNTERPARTY_ID, listingId: LISTING_ID},
    },
  ]);
});

test('an own listing has no report or block menu', async () => {
  await renderListing(OWN_LISTING);

  await screen.findByText('Cerrar anuncio');

  expect(screen.queryByLabelText('Más opciones')).toBeNull();
});
