import {createFolder} from './support/cards';
import {searchCatalog} from './support/collection';
import {expect, test} from './support/test';
import {createUser} from './support/users';

test('two quick adds and one undo leave one copy on the server', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await searchCatalog(page, 'charizard');
  const quickAddButton = page
    .getByRole('button', {name: /^Añadir una copia/})
    .first();
  const getCards = async () => (await user.api.get('/collection')).cards;
  await quickAddButton.click();
  await quickAddButton.click();
  await expect.poll(getCards).toMatchObject([{quantity: 2}]);

  await page.getByRole('button', {name: 'Deshacer'}).click();

  await expect(page.getByText('Tienes 1')).toBeVisible();
  await expect.poll(getCards).toMatchObject([{quantity: 1}]);
});

test('a new folder order reaches another phone', async ({openApp}) => {
  const user = await createUser();
  await createFolder(user, 'Mazos');
  const page = await openApp(user);
  await page.getByRole('button', {name: 'Nueva carpeta'}).click();
  await page.getByRole('textbox', {name: 'Nombre de la carpeta'}).fill('Joyas');
  await page.getByRole('button', {name: 'Crear carpeta'}).click();

  await page.getByRole('button', {name: 'Organizar carpetas'}).click();
  await page.getByRole('button', {name: 'Subir Joyas'}).click();

  const otherPage = await openApp(user);
  await expect(otherPage.getByText(/^(Mazos|Joyas)$/)).toHaveText([
    'Joyas',
    'Mazos',
  ]);
});
