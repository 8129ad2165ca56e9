import {fulfillRoute} from './support/interception';
import {pressButtons, seedMarket} from './support/market';
import {expect, test} from './support/test';
import {SMALL_PHONE_VIEWPORT} from './support/viewports';

test('an edited price shows in My listings', async ({openApp}) => {
  const {seller} = await seedMarket();
  const page = await openApp(seller);
  await pressButtons(
    page,
    'Mi perfil',
    /^Mis anuncios/,
    'Opciones de Blastoise',
    'Editar anuncio',
  );

  await page.getByLabel('Precio por unidad').fill('70');
  await pressButtons(page, 'Guardar cambios');
  await expect(
    page.getByRole('button', {name: 'Cerrar anuncio'}),
  ).toBeVisible();
  await pressButtons(page, 'Volver');

  await expect(
    page.getByRole('button', {name: /^Blastoise.*70,00/}),
  ).toBeVisible();
});

test('a closed listing leaves My listings and its usage', async ({openApp}) => {
  const {seller} = await seedMarket();
  const page = await openApp(seller);
  await pressButtons(page, 'Mi perfil', /^Mis anuncios/);

  await pressButtons(
    page,
    'Opciones de Blastoise',
    'Cerrar anuncio',
    'Sí, cerrar',
  );

  await expect(page.getByText(/^1 de 10 anuncios/)).toBeVisible();
  await expect(page.getByLabel('Opciones de Blastoise')).toBeHidden();
});

test('blocking hides listings and unblocking restores them', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  // The open listing is refetched after the block, which hides it.
  allowedConsoleMessages.push(/status of 404/);
  const {buyer} = await seedMarket();
  const page = await openApp(buyer);
  await page.getByLabel('Explorar', {exact: true}).click();

  await pressButtons(
    page,
    /^Blastoise/,
    'Más opciones',
    'Bloquear a Diego',
    'Bloquear',
  );
  await expect(page.getByText('Aún no hay anuncios cerca')).toBeVisible();

  await page.getByLabel('Colección', {exact: true}).click();
  await pressButtons(
    page,
    'Mi perfil',
    'Ajustes',
    'Personas bloqueadas',
    'Desbloquear',
    'Sí, desbloquear',
  );
  await expect(page.getByText('No has bloqueado a nadie')).toBeVisible();
  await pressButtons(page, 'Volver', 'Volver', 'Volver');
  await page.getByLabel('Explorar', {exact: true}).click();
  await expect(page.getByRole('button', {name: /^Blastoise/})).toBeVisible();
});

test('a report appears in the history', async ({openApp}) => {
  const {buyer} = await seedMarket();
  const page = await openApp(buyer);
  await page.getByLabel('Explorar', {exact: true}).click();
  await pressButtons(
    page,
    /^Blastoise/,
    'Más opciones',
    'Denunciar el anuncio',
  );

  await page.getByRole('radio', {name: 'Carta falsa'}).click();
  await page.getByLabel('Detalles').fill('El holograma no coincide');
  await pressButtons(page, 'Enviar denuncia', /^Ver mis denuncias/);

  await expect(page.getByText('En revisión')).toBeVisible();
  await expect(page.getByText('El holograma no coincide')).toBeVisible();
});

test('My listings shows the card number after a long set name on a small phone', async ({
  openApp,
}) => {
  const {seller} = await seedMarket();
  const [listing] = (await seller.api.get('/listings')).items;
  const card = {
    ...listing.card,
    setName: 'Legend of Blue Eyes White Dragon',
    number: 'LOB-EN005',
  };
  const page = await openApp(seller);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await fulfillRoute(page, 'GET /listings', {
    items: [{...listing, card}],
    nextCursor: null,
  });

  await pressButtons(page, 'Mi perfil', /^Mis anuncios/);

  const overflow = await page
    .getByText(/Dragon · LOB-EN005$/)
    .evaluate(element => ({
      width: element.scrollWidth - element.clientWidth,
      height: element.scrollHeight - element.clientHeight,
    }));
  expect(overflow).toEqual({width: 0, height: 0});
});
