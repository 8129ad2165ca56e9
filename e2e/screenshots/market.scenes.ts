import type {Page} from '@playwright/test';
import {captureRequestStates} from '../support/captureRequestStates';
import {captureScene} from '../support/captureScene';
import {addCard} from '../support/cards';
import {
  failRoute,
  fulfillEmptyPage,
  fulfillRoute,
} from '../support/interception';
import {interceptCardName} from '../support/longCardName';
import {buildLongListing} from '../support/longListing';
import {pressButtons} from '../support/market';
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

test('explore without content', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await captureRequestStates(page, {
    name: 'explore',
    route: 'GET /explore',
    openScreen: () => openExplore(page),
  });

  await fulfillEmptyPage(page, 'GET /explore');
  await getButton(page, 'Reintentar').click();
  await expect(page.getByText('Aún no hay anuncios cerca')).toBeVisible();
  await captureScene(page, 'explore-empty');

  await getButton(page, 'Lorcana').click();
  await expect(getButton(page, 'Quitar filtros')).toBeVisible();
  await captureScene(page, 'explore-no-match');
});

test('a listing without content', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await openExplore(page);
  await expect(getListingTiles(page).first()).toBeVisible();
  await captureRequestStates(page, {
    name: 'listing-detail',
    route: 'GET /listings/:id',
    openScreen: () => getListingTiles(page).first().click(),
  });

  await failRoute(page, 'GET /listings/:id', 404, 'not_found');
  await getButton(page, 'Reintentar').click();
  await expect(page.getByText('Este anuncio ya no existe')).toBeVisible();
  await captureScene(page, 'listing-detail-missing');
});

test('a listing with a long name and an amount in COP', async ({openApp}) => {
  const user = await createUser({currency: 'COP'});
  const {items} = await user.api.get('/explore');
  const listing = buildLongListing(items[0]);
  listing.card.prices = listing.card.prices.map(price => ({
    ...price,
    fetchedAt: '2025-01-01T00:00:00Z',
  }));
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

  await fulfillRoute(page, 'GET /listings', {
    items: [
      {...listing, reservedQty: 1},
      {...items[1], state: 'reserved'},
    ],
    nextCursor: null,
  });
  await fulfillRoute(page, 'GET /users/:id', listing.owner);
  await fulfillRoute(page, 'GET /users/:id/listings', {
    items: [listing],
    nextCursor: null,
  });
  await pressButtons(page, new RegExp(listing.owner.displayName));
  await expect(page.getByText(/^En Trocarta desde/)).toBeVisible();
  await captureScene(page, 'profile-long-text');

  await pressButtons(page, 'Volver', 'Volver', 'Mis anuncios');
  await expect(page.getByText('Reservado', {exact: true})).toBeVisible();
  await captureScene(page, 'my-listings-long-text');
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

test('publishing with failed requests and long text', async ({openApp}) => {
  const user = await createUser({currency: 'COP'});
  await addCard(user, {query: 'Charizard', finish: 'foil'});
  const page = await openApp(user, {
    beforeLoad: newPage => interceptCardName(newPage, /^\/collection/),
  });
  await openExplore(page);
  await captureRequestStates(page, {
    name: 'publish',
    route: 'GET /listings',
    openScreen: () => pressButtons(page, 'Publicar', /^Charizard de la Gran/),
  });

  await fulfillEmptyPage(page, 'GET /listings');
  await pressButtons(page, 'Reintentar');
  await page.getByLabel('Precio por unidad').fill('12496000');
  await captureScene(page, 'publish-long-text');

  await failRoute(page, 'POST /listings');
  await pressButtons(page, 'Publicar anuncio');
  await expect(page.getByText(/^Algo falló/)).toBeVisible();
  await captureScene(page, 'publish-submit-error');
});

test('own listings', async ({openApp}) => {
  const page = await openApp(await signIn(DEMO_EMAIL));
  await openExplore(page);
  await captureRequestStates(page, {
    name: 'my-listings',
    route: 'GET /listings',
    openScreen: () => getButton(page, 'Mis anuncios').click(),
  });

  await page.unrouteAll();
  await getButton(page, 'Reintentar').click();
  await expect(page.getByText('Activo').first()).toBeVisible();
  await captureScene(page, 'my-listings');
});
