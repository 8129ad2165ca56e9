import {captureRequestStates} from '../support/captureRequestStates';
import {captureScene} from '../support/captureScene';
import {
  failRoute,
  fulfillEmptyPage,
  fulfillRoute,
} from '../support/interception';
import {LONG_DISPLAY_NAME} from '../support/longListing';
import {pressButtons, seedMarket} from '../support/market';
import {expect, test} from '../support/test';
import {createUser, signIn} from '../support/users';

test("a collector's profile, a report and a block", async ({
  openApp,
  allowedConsoleMessages,
}) => {
  // The open listing is refetched after the block, which hides it.
  allowedConsoleMessages.push(/status of 404/);
  const {buyer} = await seedMarket();
  const page = await openApp(buyer);
  await page.getByLabel('Explorar', {exact: true}).click();
  await pressButtons(page, /^Blastoise/);
  await pressButtons(page, 'Ver su otro anuncio');
  await expect(
    page.getByRole('button', {name: /^Blastoise.*×2/}),
  ).toBeVisible();
  await captureScene(page, 'safety-profile');

  await pressButtons(page, 'Más opciones', 'Bloquear a Diego');
  await expect(page.getByText('¿Bloquear a Diego?')).toBeVisible();
  await captureScene(page, 'safety-block');

  await pressButtons(page, 'Cancelar', 'Más opciones', 'Denunciar a Diego');
  await pressButtons(page, 'Enviar denuncia');
  await expect(page.getByText('Elige un motivo.')).toBeVisible();
  await captureScene(page, 'safety-report-invalid');

  await page.getByRole('radio', {name: 'Carta falsa'}).click();
  await captureScene(page, 'safety-report');

  await page.getByLabel('Bloquear también a Diego').click();
  await pressButtons(page, 'Enviar denuncia');
  await expect(page.getByText('Denuncia enviada')).toBeVisible();
  await captureScene(page, 'safety-report-sent');

  await pressButtons(page, 'Listo');
  await expect(page.getByRole('button', {name: 'Desbloquear'})).toBeVisible();
  await captureScene(page, 'safety-profile-blocked');
});

test('a report with failed requests and long text', async ({openApp}) => {
  const {seller, buyer} = await seedMarket();
  const profile = await buyer.api.get(`/users/${seller.id}`);
  const page = await openApp(buyer);
  await page.getByLabel('Explorar', {exact: true}).click();
  await captureRequestStates(page, {
    name: 'safety-report',
    route: 'GET /users/:id',
    openScreen: () =>
      pressButtons(page, /^Blastoise/, 'Más opciones', 'Denunciar el anuncio'),
  });

  await fulfillRoute(page, 'GET /users/:id', {
    ...profile,
    displayName: LONG_DISPLAY_NAME,
    isPro: true,
  });
  await pressButtons(page, 'Reintentar');
  await page.getByRole('radio', {name: 'Carta falsa'}).click();
  await page
    .getByLabel('Detalles')
    .fill('El holograma no coincide con el de la carta original. '.repeat(5));
  await captureScene(page, 'safety-report-long-text');

  await failRoute(page, 'POST /reports');
  await pressButtons(page, 'Enviar denuncia');
  await expect(page.getByText(/^Algo falló/)).toBeVisible();
  await captureScene(page, 'safety-report-submit-error');
});

test('reviews, blocked users and reports', async ({openApp}) => {
  const {seller, buyer} = await seedMarket();
  const page = await openApp(await signIn('lucia@trocarta.test'));
  const longNameUser = {...buyer, displayName: LONG_DISPLAY_NAME};
  const reports = [
    {
      state: 'open',
      reason: 'no_show',
      targetUser: seller,
      details: 'Esperé una hora y no respondió.',
    },
    {
      state: 'upheld',
      reason: 'counterfeit',
      targetUser: longNameUser,
      details: '',
    },
    {state: 'dismissed', reason: 'spam', targetUser: seller, details: ''},
  ].map(report => ({...report, id: report.state, createdAt: seller.createdAt}));
  await fulfillRoute(page, 'GET /reports', {items: reports, nextCursor: null});
  await fulfillRoute(page, 'GET /blocks', {
    items: [seller, longNameUser],
    nextCursor: null,
  });
  await pressButtons(page, 'Mi perfil');
  await expect(
    page.getByLabel(/^Denunciar la valoración/).first(),
  ).toBeVisible();
  await captureScene(page, 'safety-reviews');

  await pressButtons(page, 'Ajustes', 'Personas bloqueadas');
  await expect(page.getByText('Desbloquear').first()).toBeVisible();
  await captureScene(page, 'safety-blocked-users');

  await pressButtons(page, 'Volver', 'Mis denuncias');
  await expect(page.getByText('En revisión')).toBeVisible();
  await captureScene(page, 'safety-history');
});

test('My listings on the free plan', async ({openApp}) => {
  const {seller} = await seedMarket();
  const page = await openApp(seller);
  await pressButtons(page, 'Mi perfil', /^Mis anuncios/);
  await expect(page.getByText(/^2 de 10 anuncios/)).toBeVisible();
  await captureScene(page, 'safety-my-listings-free');

  for (const name of ['Opciones de Blastoise', 'Opciones de Anillo solar']) {
    await pressButtons(page, name, 'Cerrar anuncio', 'Sí, cerrar');
    await expect(page.getByLabel(name)).toBeHidden();
  }
  await expect(page.getByText('No tienes anuncios')).toBeVisible();
  await captureScene(page, 'safety-my-listings-empty');
});

test('My listings at the free limit', async ({openApp}) => {
  const {seller} = await seedMarket();
  const account = await seller.api.get('/me');
  const usage = {...account.usage, listings: account.limits.listings};
  const page = await openApp(seller, {
    beforeLoad: newPage =>
      fulfillRoute(newPage, 'GET /me', {...account, usage}),
  });
  await pressButtons(page, 'Mi perfil', /^Mis anuncios/);
  await expect(page.getByText('Ver Pro')).toBeVisible();
  await captureScene(page, 'safety-my-listings-limit');
});

test('a profile without content', async ({openApp}) => {
  const page = await openApp((await seedMarket()).buyer);
  await page.getByLabel('Explorar', {exact: true}).click();
  await captureRequestStates(page, {
    name: 'safety-profile',
    route: 'GET /users/:id',
    openScreen: () => pressButtons(page, /^Blastoise/, 'Ver su otro anuncio'),
  });

  await failRoute(page, 'GET /users/:id', 404, 'not_found');
  await pressButtons(page, 'Reintentar');
  await expect(
    page.getByText('Este perfil ya no está disponible'),
  ).toBeVisible();
  await captureScene(page, 'safety-profile-missing');
});

for (const {name, route, link, emptyTitle} of [
  {
    name: 'safety-blocked-users',
    route: 'GET /blocks',
    link: 'Personas bloqueadas',
    emptyTitle: 'No has bloqueado a nadie',
  },
  {
    name: 'safety-history',
    route: 'GET /reports',
    link: 'Mis denuncias',
    emptyTitle: 'No has enviado denuncias',
  },
]) {
  test(`${name} without content`, async ({openApp}) => {
    const page = await openApp(await createUser());
    await captureRequestStates(page, {
      name,
      route,
      openScreen: () => pressButtons(page, 'Mi perfil', 'Ajustes', link),
    });

    await fulfillEmptyPage(page, route);
    await pressButtons(page, 'Reintentar');
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await captureScene(page, `${name}-empty`);
  });
}
