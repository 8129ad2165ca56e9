import {randomInt} from 'node:crypto';
import {addCard, publishCard} from './support/cards';
import {dragMapDown, openExploreMap} from './support/map';
import {expect, test} from './support/test';
import {createUser} from './support/users';

test('a cluster leads to a pin, its preview and the listing', async ({
  openApp,
}) => {
  // Far from the demo data and from other tests.
  const region = {
    name: 'Isla',
    lat: randomInt(1, 30),
    lng: randomInt(60, 170),
    radiusKm: 25,
  };
  for (const latOffset of [0, 0.02]) {
    const seller = await createUser({
      region: {...region, lat: region.lat + latOffset},
    });
    await publishCard(seller, await addCard(seller, {query: 'Blastoise'}));
  }
  const page = await openApp(await createUser({region}));
  await openExploreMap(page);

  await page.getByRole('button', {name: 'Acercar a 2 anuncios'}).click();
  await page.getByRole('button', {name: 'Ver 1 anuncio'}).first().click();
  await page.getByRole('button', {name: /^Blastoise/}).click();

  await expect(page.getByRole('button', {name: 'Proponer'})).toBeVisible();
});

test('a region is moved and resized on the map', async ({openApp}) => {
  const user = await createUser();
  const page = await openApp(user);
  await page.getByLabel('Explorar', {exact: true}).click();
  await page.getByRole('button', {name: /Cambiar de región/}).click();
  await page.getByRole('button', {name: 'Editar Madrid'}).click();
  await page.getByRole('button', {name: 'Elegir en el mapa'}).click();

  await dragMapDown(page, 150);
  await page.getByRole('radio', {name: '10', exact: true}).last().click();
  await page.getByRole('button', {name: 'Usar esta zona'}).click();
  await page.getByRole('button', {name: 'Guardar'}).click();

  await expect(page.getByText('Región guardada')).toBeAttached();
  const {regions} = await user.api.get('/me');
  expect(regions).toMatchObject([{lng: -3.7, radiusKm: 10}]);
  expect(regions[0].lat).toBeGreaterThan(40.6);
});
