import {addCard, createFolder, publishCard} from './support/cards';
import {getCardTile, openFolder} from './support/collection';
import {selectAllCards} from './support/folder';
import {expect, test} from './support/test';
import {createUser} from './support/users';

async function createCollector() {
  const user = await createUser();
  const charizard = await addCard(user);
  await addCard(user, {query: 'Pikachu'});
  return {user, charizard};
}

test('a long press selects a card to move', async ({openApp}) => {
  const {user, charizard} = await createCollector();
  const folder = await createFolder(user, 'Mazos');
  const page = await openApp(user);
  await openFolder(page, 'Sin carpeta');

  await getCardTile(page, 'Charizard').click({delay: 900});
  await page.getByRole('button', {name: 'Mover'}).click();
  await page.getByRole('button', {name: 'Mazos', exact: true}).click();

  await expect
    .poll(async () => (await user.api.get('/collection')).cards)
    .toContainEqual(
      expect.objectContaining({id: charizard.id, folderId: folder.id}),
    );
});

test('undo restores the deleted cards', async ({openApp}) => {
  const {user} = await createCollector();
  const page = await openApp(user);
  await openFolder(page, 'Sin carpeta');
  await selectAllCards(page);
  await page.getByRole('button', {name: 'Eliminar'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Eliminar'})
    .click();
  await expect(page.getByText('Aquí aún no hay cartas')).toBeVisible();

  await page.getByRole('button', {name: 'Deshacer'}).click();

  await expect(getCardTile(page, 'Pikachu')).toBeVisible();
  await expect(getCardTile(page, 'Charizard')).toBeVisible();
});

test('publishing several cards skips one that is listed', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  allowedConsoleMessages.push(/status of 409/);
  const {user, charizard} = await createCollector();
  await publishCard(user, charizard);
  const page = await openApp(user);
  await openFolder(page, 'Sin carpeta');
  await selectAllCards(page);

  await page.getByRole('button', {name: 'Publicar', exact: true}).click();
  await page.getByRole('button', {name: 'Publicar 2 cartas'}).click();

  await expect(page.getByText('1 anuncio publicado')).toBeVisible();
  await expect(
    page.getByText('Ya tienes un anuncio de esta carta.'),
  ).toBeVisible();
  expect((await user.api.get('/listings')).items).toHaveLength(2);
});
