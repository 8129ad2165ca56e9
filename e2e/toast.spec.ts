import type {Locator, Page} from '@playwright/test';
import {pressButtons} from './support/market';
import {getButton} from './support/offer';
import {expect, test} from './support/test';
import {failRoute} from './support/interception';
import {addCard} from './support/cards';
import {createUser} from './support/users';

const MAX_GAP = 48;

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
}

/** Retries until the toast has slid into its position. */
function expectToastJustAbove(page: Page, message: string, control: Locator) {
  return expect(async () => {
    const toastBox = await getBox(page.getByText(message));
    const gap = (await getBox(control)).y - (toastBox.y + toastBox.height);
    expect(gap).toBeGreaterThan(0);
    expect(gap).toBeLessThan(MAX_GAP);
  }).toPass({intervals: [100], timeout: 20_000});
}

test('a toast moves above the action bar of the next screen', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  await failRoute(page, 'PATCH /me');
  await pressButtons(page, 'Mi perfil', 'Ajustes', /^Notificaciones/);
  await page.getByRole('switch').last().click();

  await pressButtons(page, 'Volver', /^Editar perfil/);

  await expectToastJustAbove(page, 'nuestro lado', getButton(page, 'Guardar'));
});

test('a toast sits above the floating button', async ({openApp}) => {
  const user = await createUser();
  await addCard(user);
  const page = await openApp(user);
  await failRoute(page, 'PATCH /me');
  await pressButtons(page, 'Mi perfil', 'Ajustes', /^Notificaciones/);
  await page.getByRole('switch').last().click();

  await pressButtons(page, 'Volver', 'Volver', 'Volver');

  await expectToastJustAbove(
    page,
    'nuestro lado',
    getButton(page, 'Añadir carta'),
  );
});

test('the tab bar takes touches before the first toast', async ({openApp}) => {
  const page = await openApp(await createUser());
  await pressButtons(page, 'Mi perfil', 'Volver');
  const tab = page.getByRole('tab', {name: 'Explorar'});

  await tab.click();

  await expect(tab).toHaveAttribute('aria-selected', 'true');
});
