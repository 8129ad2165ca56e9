import {captureScene} from '../support/captureScene';
import {addCard} from '../support/cards';
import {getCardTile, openFolder, searchCatalog} from '../support/collection';
import {setConnected} from '../support/device';
import {failRoute, stallRoute} from '../support/interception';
import {expect, test} from '../support/test';
import {seedTrade} from '../support/trades';
import {createUser, signIn} from '../support/users';

test('collection, folder and card', async ({openApp}) => {
  const page = await openApp(await signIn('marta@trocarta.test'));
  await expect(page.getByText('Todas las cartas')).toBeVisible();
  await captureScene(page, 'collection');

  await openFolder(page, 'Todas las cartas');
  await page.getByRole('button', {name: /^Ordenar por/}).click();
  await page.getByRole('radio', {name: 'Precio'}).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await captureScene(page, 'collection-folder');

  await page
    .getByRole('button', {name: /, NM ·/})
    .first()
    .click();
  await expect(page.getByText('Precios de referencia')).toBeVisible();
  await captureScene(page, 'collection-card');
});

test('empty collection and folder', async ({openApp}) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('Añade tu primera carta')).toBeVisible();
  await captureScene(page, 'collection-empty');

  await page.getByRole('button', {name: 'Nueva carpeta'}).click();
  await page.getByRole('textbox', {name: 'Nombre de la carpeta'}).fill('Mazos');
  await captureScene(page, 'collection-new-folder');

  await page.getByRole('button', {name: 'Crear carpeta'}).click();
  await openFolder(page, 'Mazos');
  await captureScene(page, 'collection-folder-empty');
});

test('loading collection', async ({openApp}) => {
  const page = await openApp(await createUser(), {
    beforeLoad: newPage => stallRoute(newPage, 'GET /collection'),
  });
  await expect(page.getByText('Valor estimado')).toBeVisible();
  await captureScene(page, 'collection-loading');
});

test('failed collection', async ({openApp}) => {
  const page = await openApp(await createUser(), {
    beforeLoad: newPage => failRoute(newPage, 'GET /collection'),
  });
  await expect(page.getByRole('button', {name: 'Reintentar'})).toBeVisible();
  await captureScene(page, 'collection-error');
});

test('offline edit in pesos', async ({openApp}) => {
  const user = await createUser({currency: 'COP'});
  await addCard(user, {finish: 'foil', quantity: 40});
  await addCard(user, {query: 'Pikachu'});
  const page = await openApp(user);
  await openFolder(page, 'Sin carpeta');
  await getCardTile(page, 'Charizard').click();
  await setConnected(page, false);
  await page.getByRole('button', {name: 'Editar'}).click();
  await page.getByRole('button', {name: 'Aumentar: Cantidad'}).click();
  await page.getByRole('button', {name: 'Guardar'}).click();
  await captureScene(page, 'collection-folder-offline');

  await page.getByRole('button', {name: 'Volver'}).click();
  await captureScene(page, 'collection-offline');
});

test('reserved card', async ({openApp}) => {
  const {owner} = await seedTrade('accepted');
  const page = await openApp(owner);
  await openFolder(page, 'Sin carpeta');
  await getCardTile(page, 'Charizard').click();
  await page.getByRole('button', {name: 'Editar'}).click();
  await captureScene(page, 'collection-edit-reserved');
});

test('catalog search and add card', async ({openApp}) => {
  const user = await createUser();
  await addCard(user, {quantity: 2});
  const page = await openApp(user);
  await searchCatalog(page, '');
  await captureScene(page, 'catalog-intro');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('zzzz');
  await expect(page.getByText('Sin resultados para «zzzz»')).toBeVisible();
  await captureScene(page, 'catalog-no-results');

  await searchField.fill('char');
  await expect(page.getByText('Tienes 2')).toBeVisible();
  await captureScene(page, 'catalog-results');

  await page.getByRole('button', {name: /^Edición/}).click();
  await expect(
    page.getByRole('radio', {name: /^Base Set/}).first(),
  ).toBeVisible();
  await captureScene(page, 'catalog-sets');

  await page.getByRole('radio', {name: 'Todas las ediciones'}).click();
  await page.getByText('Tienes 2').click();
  await page.getByRole('radio', {name: 'Foil / holo'}).click();
  await captureScene(page, 'catalog-add-card');
});

test('failed and pending catalog search', async ({openApp}) => {
  const page = await openApp(await createUser());
  await failRoute(page, 'GET /catalog/search');
  await searchCatalog(page, 'char');
  await expect(page.getByRole('button', {name: 'Reintentar'})).toBeVisible();
  await captureScene(page, 'catalog-error');

  await stallRoute(page, 'GET /catalog/search');
  await page.getByRole('searchbox').fill('pika');
  await expect(page.getByRole('button', {name: 'Reintentar'})).toBeHidden();
  await captureScene(page, 'catalog-loading');
});
