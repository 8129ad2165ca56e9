import {captureScene} from '../support/captureScene';
import {addCard, createFolder, publishCard} from '../support/cards';
import {getCardTile, openFolder} from '../support/collection';
import {chooseView, selectAllCards} from '../support/folder';
import {interceptCardData, LONG_CARD_NAME} from '../support/longCard';
import {expect, test} from '../support/test';
import {createUser, signIn} from '../support/users';

test('folder views', async ({openApp}) => {
  const page = await openApp(await signIn('marta@trocarta.test'));
  await openFolder(page, 'Todas las cartas');
  await chooseView(page, 'Lista');
  await captureScene(page, 'folder-list');

  await chooseView(page, 'Álbum');
  await page.getByRole('button', {name: 'Página siguiente'}).click();
  await expect(page.getByText(/^Página 2 de/)).toBeVisible();
  await captureScene(page, 'folder-binder');
});

test('long names in pesos', async ({openApp}) => {
  const user = await createUser({currency: 'COP'});
  const folder = await createFolder(
    user,
    'Repetidas para cambiar en la tienda nº 1',
  );
  await addCard(user, {folderId: folder.id, finish: 'foil', quantity: 999});
  await addCard(user, {folderId: folder.id, query: 'Pikachu'});
  const page = await openApp(user, {beforeLoad: interceptCardData});
  await expect(page.getByText(folder.name)).toBeVisible();
  await captureScene(page, 'folder-row-long');

  await openFolder(page, folder.name);
  await expect(getCardTile(page, LONG_CARD_NAME)).toBeVisible();
  await captureScene(page, 'folder-grid-long');

  await chooseView(page, 'Lista');
  await selectAllCards(page);
  await captureScene(page, 'folder-list-long');

  await page.getByRole('button', {name: 'Eliminar'}).click();
  await captureScene(page, 'folder-delete');
});

test('folder filters and selection', async ({openApp}) => {
  const page = await openApp(await signIn('marta@trocarta.test'));
  await openFolder(page, 'Todas las cartas');
  await page.getByRole('button', {name: 'Filtros'}).click();
  await page.getByRole('button', {name: 'Pokémon', exact: true}).click();
  await captureScene(page, 'folder-filters');

  await page.getByRole('button', {name: /^Ver \d/}).click();
  await selectAllCards(page);
  await page.getByRole('checkbox').nth(1).click();
  await captureScene(page, 'folder-selection');

  await page.getByRole('searchbox').fill('zzzz');
  await captureScene(page, 'folder-no-match');
});

test('publishing up to the free limit', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  allowedConsoleMessages.push(/status of (402|409)/);
  const user = await createUser();
  const {limits} = await user.api.get('/me');
  for (let index = 0; index <= limits.listings; index += 1) {
    await addCard(user);
  }
  await publishCard(user, await addCard(user, {query: 'Pikachu'}));
  const page = await openApp(user);
  await openFolder(page, 'Sin carpeta');
  await selectAllCards(page);
  await page.getByRole('button', {name: 'Publicar', exact: true}).click();
  const submitButton = page.getByRole('button', {name: /^Publicar \d+ cartas/});
  await expect(submitButton).toBeVisible();
  await captureScene(page, 'folder-publish');

  await submitButton.click();
  await page.getByRole('heading', {name: /Pro/}).first().waitFor();
  await captureScene(page, 'folder-publish-limit');

  await page.getByRole('button', {name: 'Cerrar'}).click();
  await expect(page.getByText('1 carta omitida')).toBeVisible();
  await captureScene(page, 'folder-publish-report');
});
