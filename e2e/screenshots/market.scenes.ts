import type {Page} from '@playwright/test';
import {captureScene} from '../support/captureScene';
import {addCard} from '../support/cards';
import {setConnected} from '../support/device';
import {
  failRoute,
  fulfillEmptyPage,
  fulfillRoute,
  stallRoute,
} from '../support/interception';
import {expect, test} from '../support/test';
import {createUser, signIn} from '../support/users';

const DEMO_EMAIL = 'marta@trocarta.test';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

function getListingTiles(page: Page) {
  return getButton(page, /\d km|muy cerca/).filter({hasNotText: 'Madrid'});
}

async function openExplore(page: Page) {
  await page.getByLabel('Explorar', {exact: true}).click();
}

test('explore and a listing', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await openExplore(page);
  await expect(getListingTiles(page).first()).toBeVisible();
  await captureScene(page, 'explore');

  await getListingTiles(page).first().click();
  await expect(getButton(page, 'Proponer')).toBeVisible();
  await captureScene(page, 'listing-detail');
});

test('explore while loading', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await stallRoute(page, 'GET /explore');
  await openExplore(page);
  await expect(getButton(page, 'Publicar')).toBeVisible();
  await captureScene(page, 'explore-loading');
});

test('explore without listings', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await fulfillEmptyPage(page, 'GET /explore');
  await openExplore(page);
  await expect(page.getByText('Aún no hay anuncios cerca')).toBeVisible();
  await captureScene(page, 'explore-empty');

  await getButton(page, 'Lorcana').click();
  await expect(getButton(page, 'Quitar filtros')).toBeVisible();
  await captureScene(page, 'explore-no-match');
});

test('explore after a failure', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await failRoute(page, 'GET /explore');
  await openExplore(page);
  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await captureScene(page, 'explore-error');

  await setConnected(page, false);
  await getButton(page, 'Reintentar').click();
  await expect(page.getByRole('heading', {name: 'Sin conexión'})).toBeVisible();
  await captureScene(page, 'explore-offline');
});

test('a listing with a long name and an amount in COP', async ({openApp}) => {
  const user = await createUser({currency: 'COP'});
  const {items} = await user.api.get('/explore');
  const listing = {
    ...items[0],
    card: {
      ...items[0].card,
      nameEs: 'Dragón ancestral de las siete lunas '.repeat(4).slice(0, 140),
    },
    owner: {...items[0].owner, displayName: 'María Fernanda Rodríguez'},
    askPrice: {amount: '12496000', currency: 'COP'},
  };
  const page = await openApp(user);
  await fulfillRoute(page, 'GET /explore', {
    items: [listing, items[1]],
    nextCursor: null,
  });
  await fulfillRoute(page, 'GET /listings/:id', listing);
  await openExplore(page);
  await expect(getListingTiles(page).first()).toBeVisible();
  await captureScene(page, 'explore-long-text');

  await getListingTiles(page).first().click();
  await page.getByText(/^Publicado: /).scrollIntoViewIfNeeded();
  await captureScene(page, 'listing-detail-long-text');
});

test('publishing and closing a listing', async ({openApp}) => {
  const user = await createUser({displayName: 'Irene'});
  await addCard(user, {query: 'Charizard', finish: 'foil', quantity: 3});
  await addCard(user, {game: 'magic', query: 'Sol Ring'});
  const page = await openApp(user);
  await openExplore(page);
  await getButton(page, 'Publicar').click();
  await expect(page.getByText('¿Qué carta publicas?')).toBeVisible();
  await captureScene(page, 'publish-pick-card');

  await getButton(page, /^Charizard.*Foil.*ES(?!.*(km|cerca))/).click();
  await expect(page.getByLabel('Nota')).toBeVisible();
  await captureScene(page, 'publish');

  await page.getByLabel('Precio por unidad').fill('1.250');
  await page
    .getByLabel('Nota')
    .fill('En funda desde el sobre. Busco cartas de Commander.');
  await expect(page.getByText('¿Son miles o decimales?')).toBeVisible();
  await captureScene(page, 'publish-invalid');

  await page.getByLabel('Precio por unidad').fill('295');
  await getButton(page, 'Publicar anuncio').click();
  await expect(getButton(page, 'Cerrar anuncio')).toBeVisible();
  await captureScene(page, 'listing-own');

  await getButton(page, 'Cerrar anuncio').click();
  await expect(getButton(page, 'Sí, cerrar')).toBeVisible();
  await captureScene(page, 'listing-close');

  await getButton(page, 'Sí, cerrar').click();
  await expect(page.getByText('Este anuncio está cerrado.')).toBeVisible();
  await captureScene(page, 'listing-closed');
});

test('own listings', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await openExplore(page);
  await getButton(page, 'Mis anuncios').click();
  await expect(page.getByText('Activo').first()).toBeVisible();
  await captureScene(page, 'my-listings');
});
