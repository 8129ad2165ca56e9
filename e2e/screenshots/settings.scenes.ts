import {captureScene} from '../support/captureScene';
import {pressButtons} from '../support/market';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('profile, notifications and About', async ({openApp}) => {
  const page = await openApp(await createUser({displayName: 'Marta'}));
  await pressButtons(page, 'Mi perfil', 'Ajustes', /^Editar perfil/);
  await captureScene(page, 'settings-profile');

  await pressButtons(page, 'Volver', /^Notificaciones/);
  await captureScene(page, 'settings-notifications');

  await pressButtons(page, 'Volver', /^Acerca de/);
  await expect(page.getByText('Escribir a soporte')).toBeVisible();
  await captureScene(page, 'settings-about');
  await page.getByText('OpenStreetMap', {exact: true}).scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-credits');
});

test('account deletion', async ({openApp}) => {
  const page = await openApp(await createUser({isPro: true}));
  await pressButtons(page, 'Mi perfil', 'Ajustes', /^Eliminar cuenta/);
  await captureScene(page, 'settings-delete');

  await page.getByLabel('Escribe ELIMINAR para confirmar').fill('ELIMINAR');
  await page.getByText('Eliminar mi cuenta').scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-delete-confirm');
});
