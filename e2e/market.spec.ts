import {addCard, publishCard} from './support/cards';
import {createRemoteRegion, pressButtons, seedMarket} from './support/market';
import {expect, test} from './support/test';
import {SMALL_PHONE_VIEWPORT} from './support/viewports';
import {createUser} from './support/users';

test('a published card appears in Explore for a nearby collector', async ({
  openApp,
}) => {
  const region = createRemoteRegion();
  const [seller, buyer] = await Promise.all([
    createUser({region}),
    createUser({region}),
  ]);
  await addCard(seller, {query: 'Blastoise'});
  const sellerPage = await openApp(seller);
  await sellerPage.getByLabel('Explorar', {exact: true}).click();

  await sellerPage.getByRole('button', {name: 'Publicar', exact: true}).click();
  await sellerPage.getByRole('button', {name: /^Blastoise/}).click();
  await sellerPage.getByLabel('Precio por unidad').fill('12,5');
  await sellerPage.getByRole('button', {name: 'Publicar anuncio'}).click();
  await expect(sellerPage.getByText('Anuncio publicado')).toBeVisible();

  const buyerPage = await openApp(buyer);
  await buyerPage.getByLabel('Explorar', {exact: true}).click();
  await expect(
    buyerPage.getByRole('button', {name: /^Blastoise.*12,50/}),
  ).toBeVisible();
});

test('widening the radius finds a listing 33 km away', async ({openApp}) => {
  const region = createRemoteRegion();
  const buyer = await createUser({region});
  const seller = await createUser({region: {...region, lat: region.lat + 0.3}});
  await publishCard(seller, await addCard(seller, {query: 'Blastoise'}));
  const page = await openApp(buyer);
  await page.getByLabel('Explorar', {exact: true}).click();

  await page.getByRole('button', {name: 'Ampliar a 50 km'}).click();

  await expect(
    page.getByRole('button', {name: /^Blastoise.*33 km/}),
  ).toBeVisible();
});

test('the back button stays on screen when a listing scrolls', async ({
  openApp,
}) => {
  const page = await openApp((await seedMarket()).buyer);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.getByRole('tab', {name: 'Explorar'}).click();
  await pressButtons(page, /^Blastoise/);

  await page.getByText('Ver su otro anuncio').scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', {name: 'Volver'})).toBeInViewport();
});
