import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlashList} from '@shopify/flash-list';
import {RefreshControl} from 'react-native';
import ExploreScreen from '../../../src/screens/explore/ExploreScreen';
import {
  buildCatalogCard,
  buildListing,
  buildPage,
  buildUser,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

function buildNamedListing(name, overrides = {}) {
  return buildListing({card: buildCatalogCard({name}), ...overrides});
}

function buildUserWithRadius(radiusKm) {
  const user = buildUser();
  return {...user, regions: [{...user.regions[0], radiusKm}]};
}

function renderExplore(listings, options = {}) {
  api.respond('GET /explore', buildPage(listings));
  return renderScreen(ExploreScreen, {api, ...options});
}

function getLastQuery() {
  return api.getRequests('GET /explore').at(-1)?.query;
}

test('a tile shows the asking price in the currency of the user', async () => {
  await renderExplore([
    buildListing({askPrice: {amount: '10.00', currency: 'USD'}}),
  ]);

  expect(await screen.findByText('9,00 €')).toBeOnTheScreen();
});

test('a tile opens its listing', async () => {
  const listing = buildNamedListing('Gengar');
  const {navigationRequests} = await renderExplore([listing]);

  fireEvent.press(await screen.findByText('Gengar'));

  expect(navigationRequests).toEqual([
    {name: 'ListingDetail', params: {listingId: listing.id}},
  ]);
});

test('a game chip filters the request', async () => {
  await renderExplore([]);

  fireEvent.press(screen.getByRole('button', {name: 'Lorcana'}));

  await waitFor(() => expect(getLastQuery()).toEqual({game: 'lorcana'}));
});

test('the search text is trimmed and sent as the name query', async () => {
  await renderExplore([]);

  fireEvent.changeText(
    screen.getByLabelText('Buscar una carta cerca'),
    ' elsa ',
  );

  await waitFor(() => expect(getLastQuery()).toEqual({q: 'elsa'}));
});

test('the empty state widens the radius to the next option', async () => {
  api.handle('PUT /me/regions/:id', () => {
    api.respond('GET /explore', buildPage([buildNamedListing('Gengar')]));
    return {body: buildUserWithRadius(50)};
  });
  await renderExplore([]);

  fireEvent.press(await screen.findByText('Ampliar a 50 km'));

  expect(await screen.findByText('Gengar')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me/regions/:id')[0].body.radiusKm).toBe(50);
});

test('the empty state cannot widen the largest radius', async () => {
  await renderExplore([], {user: buildUserWithRadius(100)});

  await screen.findByText('Aún no hay anuncios cerca');

  expect(screen.queryByText(/Ampliar/)).toBeNull();
});

test('a failed radius change is reported', async () => {
  api.handle('PUT /me/regions/:id', () => NETWORK_ERROR);
  await renderExplore([]);

  fireEvent.press(await screen.findByText('Ampliar a 50 km'));

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  api.handle('GET /explore', () => buildErrorResponse(500, 'internal_error'));
  await renderScreen(ExploreScreen, {api});
  const retryButton = await screen.findByText('Reintentar');
  api.respond('GET /explore', buildPage([buildNamedListing('Gengar')]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Gengar')).toBeOnTheScreen();
});

test('a failed refresh keeps the listings and shows the cause', async () => {
  await renderExplore([buildNamedListing('Gengar')]);
  await screen.findByText('Gengar');
  api.handle('GET /explore', () => NETWORK_ERROR);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
  expect(screen.getByText('Gengar')).toBeOnTheScreen();
});

test('the end of the list appends the next page', async () => {
  api.handle('GET /explore', ({query}) => ({
    body:
      query.cursor === 'second'
        ? buildPage([buildNamedListing('Mew')])
        : buildPage([buildNamedListing('Gengar')], 'second'),
  }));
  await renderScreen(ExploreScreen, {api});
  await screen.findByText('Gengar');

  await waitFor(() => {
    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
    expect(screen.getByText('Mew')).toBeOnTheScreen();
  });

  expect(screen.getByText('Gengar')).toBeOnTheScreen();
});

test('a button opens the listings of the user', async () => {
  const {navigationRequests} = await renderExplore([]);

  fireEvent.press(screen.getByRole('button', {name: 'Mis anuncios'}));

  expect(navigationRequests).toEqual([{name: 'MyListings'}]);
});

test('the empty state has the only Publish button', async () => {
  const {navigationRequests} = await renderExplore([]);
  await screen.findByText('Aún no hay anuncios cerca');

  fireEvent.press(screen.getByRole('button', {name: 'Publicar'}));

  expect(navigationRequests).toEqual([{name: 'PublishListing', params: {}}]);
});

test('no floating button covers the error state', async () => {
  api.handle('GET /explore', () => NETWORK_ERROR);

  await renderScreen(ExploreScreen, {api});

  await screen.findByRole('button', {name: 'Reintentar'});
  expect(screen.queryByRole('button', {name: 'Publicar'})).toBeNull();
});
