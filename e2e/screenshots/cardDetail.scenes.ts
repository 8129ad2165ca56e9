import {captureScene} from '../support/captureScene';
import {addCard, createFolder, publishCard} from '../support/cards';
import {getCardTile, openFolder, searchCatalog} from '../support/collection';
import {setConnected} from '../support/device';
import {interceptCardData, LONG_CARD_NAME} from '../support/longCard';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('listed card with other copies and printings', async ({openApp}) => {
  const user = await createUser();
  const query = 'Charizard ex';
  const folder = await createFolder(user, 'Favoritas');
  await publishCard(
    user,
    await addCard(user, {query, finish: 'foil', quantity: 3}),
  );
  await addCard(user, {
    query,
    folderId: folder.id,
    condition: 'LP',
    language: 'en',
  });
  const page = await openApp(user);
  await openFolder(page, 'Sin carpeta');
  await getCardTile(page, query).click();
  await expect(page.getByRole('button', {name: 'Ver anuncio'})).toBeVisible();
  await captureScene(page, 'detail-listed');

  await page.getByText('Todas tus copias').hover();
  await page.mouse.wheel(0, 2000);
  await captureScene(page, 'detail-printings');

  await page.getByRole('button', {name: /pantalla completa/}).click();
  await expect(page.getByText('Arrastra para inclinarla')).toBeVisible();
  await page.mouse.move(195, 420);
  await page.mouse.down();
  await page.mouse.move(100, 300, {steps: 3});
  await captureScene(page, 'detail-viewer');
});

test('long name in pesos', async ({openApp}) => {
  const user = await createUser({currency: 'COP'});
  await addCard(user, {finish: 'foil', quantity: 40});
  const page = await openApp(user, {beforeLoad: interceptCardData});
  await openFolder(page, 'Sin carpeta');
  await getCardTile(page, LONG_CARD_NAME).click();
  await page.getByText('Valor total').scrollIntoViewIfNeeded();
  await captureScene(page, 'detail-long');

  await page.getByRole('button', {name: 'Editar'}).click();
  await page.getByLabel('Mi precio').fill('1,2,3');
  await page.getByRole('button', {name: 'Guardar'}).click();
  await captureScene(page, 'edit-invalid-long');

  await page.getByRole('button', {name: 'Eliminar carta'}).click();
  await captureScene(page, 'edit-delete-long');

  await page.reload();
  await searchCatalog(page, 'char');
  await page
    .getByRole('button', {name: /^Añadir una copia de Charizard de/})
    .first()
    .click();
  await captureScene(page, 'detail-quick-add-long');
});

test('quick add offline', async ({openApp}) => {
  const page = await openApp(await createUser());
  await searchCatalog(page, 'char');
  const quickAddButton = page
    .getByRole('button', {name: /^Añadir una copia/})
    .first();
  await expect(quickAddButton).toBeEnabled();
  await setConnected(page, false);
  await quickAddButton.click();
  await captureScene(page, 'detail-quick-add-offline');

  await page.getByRole('button', {name: 'Magic', exact: true}).click();
  await expect(page.getByText(/^Sin conexión solo buscamos/)).toBeVisible();
  await captureScene(page, 'catalog-offline-empty');
});

test('folder organizer', async ({openApp}) => {
  const user = await createUser();
  await addCard(user);
  await createFolder(user, 'Favoritas');
  await createFolder(user, 'Repetidas para cambiar en la tienda');
  const page = await openApp(user);
  await expect(page.getByText('Favoritas')).toBeVisible();
  await captureScene(page, 'folders');

  await page.getByRole('button', {name: 'Organizar carpetas'}).click();
  await captureScene(page, 'folders-organizer');
});
