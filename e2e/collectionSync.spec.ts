import {addCard, publishCard} from './support/cards';
import {getCardTile, openFolder} from './support/collection';
import {setConnected} from './support/device';
import {editQuantityOffline} from './support/offlineEdit';
import {expect, test} from './support/test';
import {acceptTrade, checkIn, proposeTrade, seedTrade} from './support/trades';
import {createUser} from './support/users';

test('owning 4, setting 5 offline and trading 2 away leaves 3', async ({
  openApp,
}) => {
  const [owner, buyer] = await Promise.all([createUser(), createUser()]);
  const card = await addCard(owner, {quantity: 4});
  const listing = await publishCard(owner, card, {quantity: 2});
  const page = await openApp(owner);
  await editQuantityOffline(page, 5);
  const proposal = await proposeTrade(buyer, listing, {
    requestedItems: [{listingId: listing.id, quantity: 2}],
    cash: {amount: '20.00', currency: 'EUR', payerId: buyer.id},
  });
  const trade = await acceptTrade(owner, proposal);
  await checkIn(owner, trade);
  await checkIn(buyer, trade);

  await setConnected(page, true);

  await expect(getCardTile(page, 'Charizard')).toContainText('×3');
});

test('an offline deletion of a card that became reserved is undone and explained', async ({
  openApp,
}) => {
  const {owner, trade} = await seedTrade('proposed');
  const page = await openApp(owner);
  await openFolder(page, 'Sin carpeta');
  await getCardTile(page, 'Charizard').click();
  await setConnected(page, false);
  await page.getByRole('button', {name: 'Editar'}).click();
  await page.getByRole('button', {name: 'Eliminar carta'}).click();
  await page.getByRole('button', {name: 'Eliminar', exact: true}).click();
  await acceptTrade(owner, trade);

  await setConnected(page, true);

  await expect(
    page.getByText(/Se deshizo el cambio en «Charizard».*reservada/),
  ).toBeVisible();
  await expect(getCardTile(page, 'Charizard')).toHaveAccessibleName(
    /Reservada/,
  );
});
