import {addCard} from '../support/cards';
import {getCardTile, openFolder} from '../support/collection';
import {setConnected} from '../support/device';
import {editQuantityOffline} from '../support/offlineEdit';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('an offline edit survives a restart and reaches the server on reconnection', async ({
  openApp,
}) => {
  const user = await createUser();
  await addCard(user);
  const getServerQuantity = async () =>
    (await user.api.get('/collection')).cards[0].quantity;
  const page = await openApp(user);
  await editQuantityOffline(page, 7);

  await page.reload();

  await openFolder(page, 'Sin carpeta');
  const tile = getCardTile(page, 'Charizard');
  await expect(tile).toContainText('×7');
  await expect(tile).toHaveAccessibleName(/Sin sincronizar/);
  await expect(page.getByText(/^Sin conexión/)).toHaveCount(1);
  expect(await getServerQuantity()).toBe(1);

  await setConnected(page, true);

  await expect.poll(getServerQuantity).toBe(7);
  await expect(tile).not.toHaveAccessibleName(/Sin sincronizar/);
  await expect(page.getByText(/^Sin conexión/)).toHaveCount(0);
});
