import {captureRequestStates} from '../support/captureRequestStates';
import {captureScene} from '../support/captureScene';
import {fulfillEmptyPage, fulfillRoute} from '../support/interception';
import {buildLongListing} from '../support/longListing';
import {pressButtons} from '../support/market';
import {getButton} from '../support/offer';
import {test} from '../support/test';
import {createUser} from '../support/users';
import {
  createNeighborFactory,
  openWatchlist,
  seedOverlap,
  watchCard,
} from '../support/watchlist';

async function seedWatchlist() {
  const createNeighbor = createNeighborFactory();
  const user = await createNeighbor('Marta');
  const partner = await createNeighbor('Lucía R.');
  await seedOverlap(partner, user, ['Charizard', 'Mewtwo', 'Pikachu']);
  await seedOverlap(user, partner, ['Blastoise', 'Venusaur']);
  await watchCard(user, 'Gyarados');
  await seedOverlap(await createNeighbor('Diego'), user, ['Charizard']);
  return user;
}

test('the watchlist and its listings', async ({openApp}) => {
  const page = await openApp(await seedWatchlist());
  await openWatchlist(page);
  await page.getByText(/coleccionistas cerca/).waitFor();
  await captureScene(page, 'watchlist');

  await captureRequestStates(page, {
    name: 'watchlist-listings',
    route: 'GET /watchlist/:id/listings',
    openScreen: () => page.getByText('2 anuncios cerca').click(),
  });

  await page.unrouteAll();
  await pressButtons(page, 'Reintentar');
  await getButton(page, /Diego/).waitFor();
  await captureScene(page, 'watchlist-listings');

  await pressButtons(page, 'Volver', /^Gyarados/);
  await page.getByText('Nadie la publica cerca por ahora').waitFor();
  await captureScene(page, 'watchlist-listings-empty');
});

test('the watchlist and matches with long text', async ({openApp}) => {
  const user = await seedWatchlist();
  const [item] = (await user.api.get('/watchlist')).items;
  const [match] = (await user.api.get('/matches')).items;
  const listing = buildLongListing(match.theirListings[0]);
  const page = await openApp(user);
  await fulfillRoute(page, 'GET /watchlist', {
    items: [{...item, card: listing.card}],
    nextCursor: null,
  });
  await fulfillRoute(page, 'GET /matches', {
    items: [{...match, user: listing.owner, theirListings: [listing]}],
    nextCursor: null,
  });
  await openWatchlist(page);
  await page.getByText(/coleccionista cerca/).waitFor();
  await captureScene(page, 'watchlist-long-text');

  await getButton(page, /Coincidencias/).click();
  await page.getByText('Interés mutuo').waitFor();
  await captureScene(page, 'matches-long-text');
});

test('matches without content', async ({openApp}) => {
  const page = await openApp(await seedWatchlist());
  await captureRequestStates(page, {
    name: 'matches',
    route: 'GET /matches',
    async openScreen() {
      await openWatchlist(page);
      await getButton(page, /Coincidencias/).click();
    },
  });

  await fulfillEmptyPage(page, 'GET /matches');
  await pressButtons(page, 'Reintentar');
  await page.getByText('Aún no hay coincidencias').waitFor();
  await captureScene(page, 'matches-empty');
});

test('matches and their proposal', async ({openApp}) => {
  const page = await openApp(await seedWatchlist());
  await openWatchlist(page);
  await getButton(page, /Coincidencias/).click();
  await page.getByText('Interés mutuo').waitFor();
  await captureScene(page, 'matches');

  await getButton(page, 'Proponer intercambio').first().click();
  await page.getByText('Proponer a Lucía R.').waitFor();
  await captureScene(page, 'matches-proposal');
});

test('an empty watchlist and its search', async ({openApp}) => {
  const page = await openApp(await createUser({isPro: true}));
  await captureRequestStates(page, {
    name: 'watchlist',
    route: 'GET /watchlist',
    openScreen: () => openWatchlist(page),
  });

  await page.unrouteAll();
  await pressButtons(page, 'Reintentar');
  await page.getByText('¿Qué carta te falta?').waitFor();
  await captureScene(page, 'watchlist-empty');

  await getButton(page, 'Buscar cartas para seguir').click();
  await page.getByRole('searchbox').fill('Charizard');
  await getButton(page, 'Seguir Charizard').first().click();
  await getButton(page, 'Dejar de seguir Charizard').first().waitFor();
  await captureScene(page, 'watchlist-search');
});

test("a free user's watchlist", async ({openApp}) => {
  const page = await openApp(await createUser());
  await openWatchlist(page);
  await getButton(page, 'Conocer Trocarta Pro').waitFor();
  await captureScene(page, 'watchlist-free');
});
