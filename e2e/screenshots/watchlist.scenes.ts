import {captureScene} from '../support/captureScene';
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

  await page.getByText('2 anuncios cerca').click();
  await getButton(page, /Diego/).waitFor();
  await captureScene(page, 'watchlist-listings');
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
  await openWatchlist(page);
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
