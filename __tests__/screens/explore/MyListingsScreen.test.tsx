import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import MyListingsScreen from '../../../src/screens/explore/MyListingsScreen';
import {
  buildCatalogCard,
  buildListing,
  buildPage,
  buildUser,
} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const LIST_ROUTE = 'GET /listings';
const RESERVED = {state: 'reserved', reservedQty: 1, availableQty: 0};

function renderListings(listings, user = buildUser()) {
  api.respondByDefault(LIST_ROUTE, buildPage(listings));
  return renderScreen(MyListingsScreen, {api, user});
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

test('a free user at the limit is offered Pro', async () => {
  const user = buildUser({usage: {...buildUser().usage, listings: 10}});
  const {navigationRequests} = await renderListings([buildListing()], user);

  fireEvent.press(await screen.findByText('Ver Pro'));

  expect(navigationRequests).toEqual([
    {name: 'GoPro', params: {limit: 'listings'}},
  ]);
});

test('a Pro user sees no limit', async () => {
  await renderListings([buildListing()], buildUser({isPro: true}));

  await screen.findByText('Activo');

  expect(screen.queryByText(/plan gratuito/)).toBeNull();
});

test('Edit opens the form of the listed card', async () => {
  const listing = buildListing();
  const {navigationRequests} = await renderListings([listing]);
  await pressLabel('Opciones de Charizard');

  fireEvent.press(await screen.findByText('Editar anuncio'));

  expect(navigationRequests).toEqual([
    {name: 'PublishListing', params: {ownedCardId: listing.ownedCardId}},
  ]);
});

test('a fully reserved listing can be neither edited nor closed', async () => {
  await renderListings([buildListing(RESERVED)]);

  await pressLabel('Opciones de Charizard');

  await screen.findByText('Ver anuncio');
  expect(screen.queryByText(/(Editar|Cerrar) anuncio/)).toBeNull();
});

test('the shared text groups the active listings of every page by game', async () => {
  const firstPage = [
    buildListing({
      quantity: 3,
      reservedQty: 1,
      availableQty: 2,
      finish: 'foil',
      askPrice: {amount: '12.50', currency: 'EUR'},
    }),
    buildListing({...RESERVED, card: buildCatalogCard({name: 'Mewtwo'})}),
  ];
  const secondPage = [
    buildListing({
      mode: 'trade',
      card: buildCatalogCard({
        gameId: 'magic',
        name: 'Sol Ring',
        setName: 'Alpha',
        number: '269',
      }),
    }),
    buildListing({
      mode: 'sell',
      card: buildCatalogCard({name: 'Blastoise', number: '2'}),
    }),
  ];
  api.handle(LIST_ROUTE, ({query}) => ({
    body: query.cursor ? buildPage(secondPage) : buildPage(firstPage, 'next'),
  }));
  const {services} = await renderListings([]);
  const expected = [
    'Mis cartas disponibles en Trocarta',
    '',
    '*Magic*',
    '• Sol Ring (Alpha 269) · NM · ES · Solo cambio',
    '',
    '*Pokémon*',
    '• Blastoise (Base Set 2) · NM · ES · Solo venta',
    '• Charizard (Base Set 4) · NM · Foil · ES · ×2 · 12,50\u00a0€ c/u · Cambio o venta',
  ].join('\n');

  await pressLabel('Compartir como texto');

  await waitFor(() => expect(services.share.sharedTexts).toEqual([expected]));
});

test('a failed page shares no partial list', async () => {
  api.handle(LIST_ROUTE, ({query}) =>
    query.cursor ? NETWORK_ERROR : {body: buildPage([buildListing()], 'next')},
  );
  const {services} = await renderListings([]);

  await pressLabel('Compartir como texto');

  await screen.findAllByText(/No pudimos conectar/);
  expect(services.share.sharedTexts).toEqual([]);
});

test('sharing only reserved listings explains that there is nothing to share', async () => {
  await renderListings([buildListing(RESERVED)]);

  await pressLabel('Compartir como texto');

  expect(
    await screen.findByText(/no hay nada que compartir/),
  ).toBeOnTheScreen();
});
