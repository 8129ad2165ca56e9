import {captureScene} from '../support/captureScene';
import {failRoute, stallRoute} from '../support/interception';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('the data section of Settings', async ({openApp}) => {
  const page = await openApp(await createUser({displayName: 'Marta'}));
  await page.getByRole('button', {name: 'Mi perfil'}).click();
  await page.getByRole('button', {name: 'Ajustes'}).click();
  await page.getByText('Cerrar sesión').scrollIntoViewIfNeeded();
  await captureScene(page, 'export-settings');

  await failRoute(page, 'GET /me/export');
  await page.getByRole('button', {name: /^Exportar todos/}).click();
  await expect(page.getByText(/^Algo falló de nuestro lado/)).toBeVisible();
  await captureScene(page, 'export-error');

  await stallRoute(page, 'GET /me/export');
  await page.getByRole('button', {name: /^Exportar todos/}).click();
  await expect(page.getByText('Preparando el archivo…')).toBeVisible();
  await page.getByText('Cerrar sesión').scrollIntoViewIfNeeded();
  await captureScene(page, 'export-pending');
});
