import {captureScene} from '../support/captureScene';
import {setConnected} from '../support/device';
import {failRoute, fulfillEmptyPage, stallRoute} from '../support/interception';
import {dragMapDown, openExploreMap} from '../support/map';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('the map and a pin preview', async ({openApp}) => {
  const page = await openApp(await createUser());
  await openExploreMap(page);
  const cluster = page.getByRole('button', {name: /^Acercar a/}).first();
  await expect(cluster).toBeVisible();
  await captureScene(page, 'map');

  await cluster.click();
  await page
    .getByRole('button', {name: /^Ver \d+ anuncios/})
    .first()
    .click();
  await expect(page.getByText(/a \d+\skm|muy cerca/).first()).toBeVisible();
  await captureScene(page, 'map-preview');
});

test('the map without content', async ({openApp}) => {
  const page = await openApp(await createUser());
  await fulfillEmptyPage(page, 'GET /explore/map');
  await openExploreMap(page);
  await expect(page.getByText('No hay anuncios en esta zona')).toBeVisible();
  await captureScene(page, 'map-empty');

  await failRoute(page, 'GET /explore/map');
  await page.getByRole('button', {name: 'Alejar'}).click();
  await expect(page.getByText('Reintentar')).toBeVisible();
  await captureScene(page, 'map-error');

  await stallRoute(page, 'GET /explore/map');
  await page.getByText('Reintentar').click();
  await expect(page.getByText('Buscando anuncios…')).toBeVisible();
  await captureScene(page, 'map-loading');

  await setConnected(page, false);
  await expect(page.getByText('Reintentar')).toBeVisible();
  await captureScene(page, 'map-offline');
});

test('the region switcher and the map picker', async ({openApp}) => {
  const user = await createUser({isPro: true});
  const page = await openApp(user);
  await page.getByLabel('Explorar', {exact: true}).click();
  await page.getByRole('button', {name: /Cambiar de región/}).click();
  await page.getByRole('button', {name: 'Añadir región'}).click();
  await captureScene(page, 'region-new');

  await page.getByRole('button', {name: 'Elegir en el mapa'}).click();
  await captureScene(page, 'region-map');

  await dragMapDown(page, 200);
  await page.getByRole('button', {name: 'Usar esta zona'}).click();
  await page.getByRole('button', {name: 'Guardar'}).click();
  await expect(
    page.getByRole('radio', {name: 'Todas mis regiones'}),
  ).toBeVisible();
  await captureScene(page, 'regions');
});
