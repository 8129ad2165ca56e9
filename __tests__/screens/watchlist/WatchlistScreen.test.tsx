import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import OverlapSwitchRow from '../../../src/components/watchlist/OverlapSwitchRow';
import WatchItemListingsScreen from '../../../src/screens/watchlist/WatchItemListingsScreen';
import WatchlistScreen from '../../../src/screens/watchlist/WatchlistScreen';
import {
  buildCatalogCard,
  buildListing,
  buildPage,
  buildUser,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen, renderWithProviders} from '../../support/render';
import {waitForBodies} from '../offer/offerEditor';
import {findButton, pressButton} from '../trade/buttons';
import {buildMatch, buildWatchItem} from './watchlistFactories';

const api = setUpFakeApi();
const user = buildUser({isPro: true});

function renderWatchlist(items = [buildWatchItem()]) {
  api.respondByDefault('GET /watchlist', buildPage(items));
  api.respondByDefault('GET /matches', buildPage([buildMatch()]));
  api.respondByDefault('PUT /watchlist/:id', buildWatchItem());
  api.respondByDefault('DELETE /watchlist/:id', {});
  return renderScreen(WatchlistScreen, {api, user});
}

const findAlertSwitch = () => screen.findByLabelText('Alertas de Charizard');

test('a free user is offered Pro without a Pro request', async () => {
  const {navigationRequests} = await renderScreen(WatchlistScreen, {api});

  await pressButton('Conocer Trocarta Pro');

  expect(navigationRequests).toMatchObject([{name: 'GoPro'}]);
  expect(api.getRequests('GET /watchlist')).toEqual([]);
});

test('an empty watchlist opens the search', async () => {
  const {navigationRequests} = await renderWatchlist([]);

  await pressButton('Buscar cartas para seguir');

  expect(navigationRequests).toMatchObject([
    {name: 'CatalogSearch', params: {isForWatchlist: true}},
  ]);
});

test('a failed load offers a retry', async () => {
  api.handle('GET /watchlist', () => buildErrorResponse(500, 'internal_error'));

  await renderWatchlist();

  expect(await findButton('Reintentar')).toBeOnTheScreen();
});

test('a row opens its nearby listings', async () => {
  const item = buildWatchItem({nearbyListingCount: 2});
  const {navigationRequests} = await renderWatchlist([item]);

  fireEvent.press(await screen.findByText('2 anuncios cerca'));

  expect(navigationRequests).toEqual([
    {name: 'WatchItemListings', params: {card: item.card}},
  ]);
});

test('the banner counts the matches and opens them', async () => {
  const {navigationRequests} = await renderWatchlist();

  fireEvent.press(await screen.findByText(/^1 coleccionista cerca/));

  expect(navigationRequests).toMatchObject([{name: 'Matches'}]);
});

test('turning alerts off keeps the pinned printing', async () => {
  await renderWatchlist([buildWatchItem({isPrintingPinned: true})]);

  fireEvent(await findAlertSwitch(), 'valueChange', false);

  const actual = await waitForBodies(api, 'PUT /watchlist/:id');
  expect(actual).toEqual([{alertsOn: false, isPrintingPinned: true}]);
});

test('the alert switch reverts when the save fails', async () => {
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  api.handle('PUT /watchlist/:id', () => response);
  await renderWatchlist();
  const alertSwitch = await findAlertSwitch();

  fireEvent(alertSwitch, 'valueChange', false);
  await waitFor(() => expect(alertSwitch).toHaveProp('value', false));
  sendResponse(buildErrorResponse(500, 'internal_error'));

  await waitFor(() => expect(alertSwitch).toHaveProp('value', true));
});

test('pinning a printing keeps alerts off', async () => {
  await renderWatchlist([buildWatchItem({alertsOn: false})]);

  await pressButton(/^Impresión de Charizard/);
  fireEvent.press(await screen.findByText('Solo esta impresión'));

  const actual = await waitForBodies(api, 'PUT /watchlist/:id');
  expect(actual).toEqual([{alertsOn: false, isPrintingPinned: true}]);
});

test('undoing a removal restores the options', async () => {
  const expected = {alertsOn: false, isPrintingPinned: true};
  await renderWatchlist([buildWatchItem(expected)]);

  await pressButton('Dejar de seguir Charizard');
  await pressButton('Deshacer');

  expect(await waitForBodies(api, 'PUT /watchlist/:id')).toEqual([expected]);
});

test('a listing of a watched card opens its detail', async () => {
  const listing = buildListing();
  api.respond('GET /watchlist/:id/listings', buildPage([listing]));
  const {navigationRequests} = await renderScreen(WatchItemListingsScreen, {
    api,
    user,
    params: {card: buildCatalogCard()},
  });

  await pressButton(/Charizard/);

  expect(navigationRequests).toEqual([
    {name: 'ListingDetail', params: {listingId: listing.id}},
  ]);
});

test('the overlap switch saves the setting', async () => {
  api.respond('PATCH /me', {...user, sharesWatchlistOverlap: false});
  await renderWithProviders(<OverlapSwitchRow />, {api, user});

  fireEvent(
    screen.getByLabelText('Mostrar lo que busco'),
    'valueChange',
    false,
  );

  expect(await waitForBodies(api, 'PATCH /me')).toEqual([
    {sharesWatchlistOverlap: false},
  ]);
});
