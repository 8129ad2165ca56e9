import {addCard, publishCard} from './support/cards';
import {getButton} from './support/offer';
import {expect, test} from './support/test';
import {createUser} from './support/users';
import {
  createNeighborFactory,
  openWatchlist,
  seedOverlap,
} from './support/watchlist';

test('an alert for a card watched from the search opens its new listing', async ({
  openApp,
}) => {
  const createNeighbor = createNeighborFactory();
  const watcher = await createNeighbor('Marta');
  const owner = await createNeighbor('Diego');
  const page = await openApp(watcher);
  await openWatchlist(page);
  await getButton(page, 'Buscar cartas para seguir').click();
  await page.getByRole('searchbox').fill('Charizard');
  await getButton(page, 'Seguir Charizard').first().click();
  await getButton(page, 'Dejar de seguir Charizard').first().waitFor();

  await publishCard(owner, await addCard(owner), {note: 'Siempre en funda'});
  await getButton(page, /Diego publicó una carta que sigues/).click();

  await expect(page.getByText('Siempre en funda')).toBeVisible();
});

test('a match becomes a proposal with cards on both sides', async ({
  openApp,
}) => {
  // Madrid has the safe zones that a proposal needs; only `partner` watches Nidoking.
  const user = await createUser({isPro: true});
  const partner = await createUser({isPro: true});
  await seedOverlap(partner, user, ['Alakazam']);
  await seedOverlap(user, partner, ['Nidoking']);
  const page = await openApp(user);
  await openWatchlist(page);

  await getButton(page, /Coincidencias/).click();
  await getButton(page, 'Proponer intercambio').first().click();
  await getButton(page, 'Enviar propuesta').click();

  await expect(page.getByLabel('Paso 1 de 4: Propuesta')).toBeVisible();
  const {
    items: [trade],
  } = await partner.api.get('/trades');
  const actual = Object.fromEntries(
    trade.items.map(item => [item.card.name, item.fromUserId]),
  );
  expect(actual).toEqual({Alakazam: partner.id, Nidoking: user.id});
});
