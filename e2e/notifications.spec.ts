import {API_BASE_URL} from './support/addresses';
import {expect, test} from './support/test';
import {openTradesTab} from './support/tradeRoom';
import {acceptTrade, seedTrade} from './support/trades';
import {PHONE_VIEWPORT} from './support/viewports';

const DESKTOP_VIEWPORT = {width: 1280, height: 1000};

async function takePush(token: string) {
  let push;
  await expect
    .poll(async () => {
      const response = await fetch(`${API_BASE_URL}/dev/pushes?token=${token}`);
      [push] = (await response.json()).items;
      return push;
    })
    .toBeDefined();
  return push;
}

/** Resolves once the app's socket is ready and its push token is saved. */
async function openRegisteredApp(openApp, user, viewport = PHONE_VIEWPORT) {
  let registration;
  const page = await openApp(user, {
    beforeLoad: async newPage => {
      await newPage.setViewportSize(viewport);
      registration = newPage.waitForResponse(
        response =>
          response.url().endsWith('/me/push-token') &&
          response.request().method() === 'PUT',
        {timeout: 0},
      );
    },
  });
  const {token} = (await registration).request().postDataJSON();
  return {page, pushToken: token};
}

test('a tap in the inbox opens the room and clears the badge', async ({
  openApp,
}) => {
  const {owner} = await seedTrade('proposed');
  const page = await openApp(owner);
  await openTradesTab(page);

  await page.getByRole('button', {name: 'Notificaciones, 1 sin leer'}).click();
  await page.getByRole('button', {name: /te propone un intercambio/}).click();

  await expect(page.getByLabel('Paso 1 de 4: Propuesta')).toBeVisible();
  await expect
    .poll(() => owner.api.get('/notifications/unread-count'))
    .toEqual({unreadCount: 0});
});

test('a tap on a live notice opens the room', async ({openApp}) => {
  const {owner, proposer, trade} = await seedTrade('proposed');
  const {page} = await openRegisteredApp(openApp, proposer);

  await acceptTrade(owner, trade);
  await page.getByRole('button', {name: /aceptó tu oferta/}).click();

  await expect(page.getByLabel('Paso 2 de 4: Aceptado')).toBeVisible();
});

test('a tap on a push opens the room at a cold start', async ({openApp}) => {
  const {owner, proposer, trade} = await seedTrade('proposed');
  const {page: closedPage, pushToken} = await openRegisteredApp(
    openApp,
    proposer,
  );
  await closedPage.close();
  await acceptTrade(owner, trade);
  const {target} = await takePush(pushToken);

  const page = await openApp(proposer, {
    pendingPush: {target, wasTapped: true},
  });

  await expect(page.getByLabel('Paso 2 de 4: Aceptado')).toBeVisible();
});

test("a click on a push in the preview's panel opens the room", async ({
  openApp,
}) => {
  const {owner, proposer, trade} = await seedTrade('proposed');
  const {page} = await openRegisteredApp(openApp, proposer, DESKTOP_VIEWPORT);
  await acceptTrade(owner, trade);

  await page
    .locator('section', {hasText: 'Pushes'})
    .getByRole('button')
    .click();

  await expect(
    page.frameLocator('iframe').getByLabel('Paso 2 de 4: Aceptado'),
  ).toBeVisible();
});
