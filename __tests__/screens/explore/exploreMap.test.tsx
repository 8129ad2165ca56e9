import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import ExploreScreen from '../../../src/screens/explore/ExploreScreen';
import {
  buildCatalogCard,
  buildListing,
  buildPage,
} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const PIN = {lat: 40.42, lng: -3.7, count: 2};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function renderMap(pins) {
  api.respond('GET /explore', buildPage([]));
  api.respond('GET /explore/map', buildPage(pins));
  const view = await renderScreen(ExploreScreen, {api});
  await pressButton('Ver el mapa');
  return view;
}

test('a cluster zooms in until its pins separate', async () => {
  await renderMap([PIN, {...PIN, lat: 40.43, count: 3}]);

  await pressButton('Acercar a 5 anuncios');

  expect(await screen.findByLabelText('Ver 2 anuncios')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ver 3 anuncios')).toBeOnTheScreen();
});

test('a pin previews the listings at its position', async () => {
  await renderMap([PIN]);
  const listing = buildListing({card: buildCatalogCard({name: 'Gengar'})});
  api.handle('GET /explore', ({query}) => ({
    body: buildPage(
      query.lat === '40.42' && query.lng === '-3.7' ? [listing] : [],
    ),
  }));

  await pressButton('Ver 2 anuncios');

  expect(await screen.findByText('Gengar')).toBeOnTheScreen();
});

test('a game chip filters the pins', async () => {
  await renderMap([PIN]);

  await pressButton('Lorcana');

  await waitFor(() =>
    expect(api.getRequests('GET /explore/map').at(-1).query.game).toBe(
      'lorcana',
    ),
  );
});

test('a failed request hides the pins of the previous filters', async () => {
  await renderMap([PIN]);
  await screen.findByLabelText('Ver 2 anuncios');
  api.handle('GET /explore/map', () => NETWORK_ERROR);

  await pressButton('Lorcana');

  expect(await screen.findByText('Reintentar')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ver 2 anuncios')).toBeNull();
});

test('an empty map offers a wider radius', async () => {
  await renderMap([]);

  await screen.findByText('No hay anuncios en esta zona');

  expect(screen.getByText('Ampliar a 50 km')).toBeOnTheScreen();
});
