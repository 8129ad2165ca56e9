import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import ExploreScreen from '../../../src/screens/explore/ExploreScreen';
import {generatedApi} from '../../../src/services/generatedApi';
import {
  buildListing,
  buildPage,
  buildPublicUser,
  buildUser,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

async function renderExplore({isPro = true, listings = []} = {}) {
  api.respond('GET /explore', buildPage(listings));
  api.respond('GET /explore/map', {items: []});
  api.respond('GET /catalog/sets', {
    items: [{gameId: 'pokemon', code: 'base1', name: 'Base', cardCount: 102}],
  });
  return renderScreen(ExploreScreen, {api, user: buildUser({isPro})});
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}

function expectLastQuery(expected, route = 'GET /explore') {
  return waitFor(() =>
    expect(api.getRequests(route).at(-1)?.query).toEqual(expected),
  );
}

async function selectBaseSet() {
  await pressControl('Pokémon');
  await pressControl('Edición');
  await pressControl(/Base/, 'radio');
}

test('a free user sees no Pro filter', async () => {
  await renderExplore({isPro: false});

  await screen.findByText('Aún no hay anuncios cerca');

  expect(
    screen.queryAllByRole('button', {name: /Estado|Foil|Edición/}),
  ).toEqual([]);
});

test('the list requests the chosen condition, finish and set', async () => {
  await renderExplore();

  await selectBaseSet();
  await pressControl('Foil');
  await pressControl('Estado');
  await pressControl(/LP/, 'radio');

  await expectLastQuery({
    game: 'pokemon',
    set: 'base1',
    finish: 'foil',
    condition: 'LP',
  });
});

test('the map requests the Pro filters', async () => {
  await renderExplore();
  await pressControl('Foil');

  await pressControl('Ver el mapa');

  await expectLastQuery(
    expect.objectContaining({finish: 'foil'}),
    'GET /explore/map',
  );
});

test('another game clears the set', async () => {
  await renderExplore();
  await selectBaseSet();

  await pressControl('Magic');

  await expectLastQuery({game: 'magic'});
});

test('a lapse clears the Pro filters', async () => {
  const {store} = await renderExplore();
  await pressControl('Foil');
  await expectLastQuery({finish: 'foil'});
  api.respond('GET /me', buildUser({isPro: false}));

  // Unlike a forced refetch, an invalidation is not dropped while a request is pending.
  await act(async () =>
    store.dispatch(generatedApi.util.invalidateTags(['Me'])),
  );

  await expectLastQuery({});
});

test('a tile shows the Pro badge of its owner', async () => {
  await renderExplore({
    isPro: false,
    listings: [buildListing({owner: buildPublicUser({isPro: true})})],
  });

  expect(await screen.findByText(/^pro$/i)).toBeOnTheScreen();
});
