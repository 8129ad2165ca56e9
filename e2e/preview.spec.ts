import {API_BASE_URL, API_PORT} from './support/addresses';
import {setConnected} from './support/device';
import {expect, test} from './support/test';
import {createUser} from './support/users';

/** Resolves with the status of a request from the page, or 0 if it fails. */
function requestHealth(page) {
  return page.evaluate(
    url =>
      new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.onload = request.onerror = () => resolve(request.status);
        request.open('GET', url);
        request.send();
      }),
    `${API_BASE_URL}/healthz`,
  );
}

test('disconnecting the phone fails its requests', async ({openApp}) => {
  const page = await openApp();
  expect(await requestHealth(page)).toBe(200);

  await setConnected(page, false);

  expect(await requestHealth(page)).toBe(0);
});

test('a reload while disconnected keeps the session', async ({openApp}) => {
  const page = await openApp(await createUser());
  await expect(page.getByRole('tablist')).toBeVisible();
  await setConnected(page, false);

  await page.reload();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('the browser reaches no host name, not even the API under another name', async ({
  openApp,
}) => {
  const page = await openApp();
  const url = `http://localhost:${API_PORT}/healthz`;
  const failedRequest = page.waitForEvent(
    'requestfailed',
    request => request.url() === url,
  );

  await page.evaluate(source => {
    new Image().src = source;
  }, url);

  const actual = (await failedRequest).failure().errorText;
  expect(actual).toBe('net::ERR_NAME_NOT_RESOLVED');
});

test('disconnecting the phone closes its socket', async ({openApp}) => {
  const sockets = [];
  const page = await openApp(await createUser(), {
    beforeLoad: async newPage =>
      newPage.on('websocket', socket => sockets.push(socket)),
  });
  await expect.poll(() => sockets.length).toBe(1);

  await setConnected(page, false);

  await expect.poll(() => sockets[0].isClosed()).toBe(true);
});

test('the panel signs the phone in as a test login', async ({openApp}) => {
  const page = await openApp(undefined, {
    beforeLoad: newPage => newPage.setViewportSize({width: 1280, height: 920}),
  });

  await page.getByLabel('Test login').selectOption('marta@trocarta.test');

  await expect(page.frameLocator('iframe').getByRole('tablist')).toBeVisible();
});
