import {act, waitFor} from '@testing-library/react-native';
import WatchButton from '../../../src/components/watchlist/WatchButton';
import {goProClosed} from '../../../src/store/pro/proRequired';
import {buildCatalogCard, buildUser} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';
import {waitForBodies} from '../offer/offerEditor';
import {pressButton} from '../trade/buttons';
import {buildWatchItem} from './watchlistFactories';

const api = setUpFakeApi();

function renderButton(isPro: boolean) {
  return renderWithProviders(<WatchButton card={buildCatalogCard()} />, {
    api,
    user: buildUser({isPro}),
  });
}

test('a free user goes to Go Pro without a Pro request', async () => {
  const {navigationRequests} = await renderButton(false);

  await pressButton('Seguir Charizard');

  expect(navigationRequests).toMatchObject([{name: 'GoPro'}]);
  expect(api.getRequests('GET /watched-printings')).toEqual([]);
  expect(api.getRequests('PUT /watchlist/:id')).toEqual([]);
});

test('watching a card turns its alerts on', async () => {
  api.respond('GET /watched-printings', {items: []});
  api.respond('GET /watchlist/:id', {item: null});
  api.respond('PUT /watchlist/:id', buildWatchItem());
  await renderButton(true);

  await pressButton('Seguir Charizard');

  expect(await waitForBodies(api, 'PUT /watchlist/:id')).toEqual([
    {alertsOn: true},
  ]);
});

test('unwatching deletes the item of the printing that was watched', async () => {
  const item = buildWatchItem({card: buildCatalogCard({id: 'base4-4'})});
  api.respond('GET /watched-printings', {
    items: [{catalogCardId: buildCatalogCard().id, item}],
  });
  api.respond('DELETE /watchlist/base4-4', {});
  await renderButton(true);

  await pressButton('Dejar de seguir Charizard');

  expect(await waitForBodies(api, 'DELETE /watchlist/base4-4')).toHaveLength(1);
});

test('resuming after a purchase keeps the options of an existing item', async () => {
  api.respond('GET /watchlist/:id', {item: buildWatchItem({alertsOn: false})});
  const {store} = await renderButton(false);
  await pressButton('Seguir Charizard');

  await act(async () => store.dispatch(goProClosed({hasUpgraded: true})));

  await waitFor(() =>
    expect(api.getRequests('GET /watchlist/:id')).toHaveLength(1),
  );
  expect(api.getRequests('PUT /watchlist/:id')).toEqual([]);
});
