import type {Page} from '@playwright/test';
import {captureScene} from '../support/captureScene';
import {setConnected} from '../support/device';
import {failRoute} from '../support/interception';
import {pressButtons} from '../support/market';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

const closeSheet = (page: Page) => pressButtons(page, 'Cerrar');

test('Settings and its sheets', async ({openApp}) => {
  const page = await openApp(
    await createUser({
      displayName: 'María Fernanda Rodríguez',
      currency: 'COP',
      region: {
        name: 'San Sebastián de los Reyes',
        lat: 40.55,
        lng: -3.63,
        radiusKm: 100,
      },
    }),
  );
  await pressButtons(page, 'Mi perfil', 'Ajustes');
  await captureScene(page, 'settings');

  await pressButtons(page, /^Región/);
  await captureScene(page, 'settings-regions');

  await pressButtons(page, /^San Sebastián/);
  await page.getByText('Radio de búsqueda').waitFor();
  await captureScene(page, 'settings-region');

  await pressButtons(page, 'Guardar');
  await page.getByText('Mis regiones').waitFor();
  await closeSheet(page);
  await pressButtons(page, /^Moneda/);
  await page.getByRole('searchbox').waitFor();
  await captureScene(page, 'settings-currency');

  await closeSheet(page);
  await page.getByText('Eliminar cuenta').scrollIntoViewIfNeeded();
  await setConnected(page, false);
  await captureScene(page, 'settings-offline');
});

test('profile, notifications and About', async ({openApp}) => {
  const page = await openApp(await createUser({displayName: 'Marta'}));
  await failRoute(page, 'PATCH /me');
  await pressButtons(page, 'Mi perfil', 'Ajustes', /^Notificaciones/);
  await page.getByRole('switch').last().click();
  await captureScene(page, 'settings-notifications');

  await pressButtons(page, 'Volver', /^Editar perfil/);
  await page.getByLabel('Tu nombre').fill('María Fernanda Rodríguez');
  await pressButtons(page, 'Guardar');
  await captureScene(page, 'settings-profile-error');

  await failRoute(page, 'GET /about');
  await pressButtons(page, 'Volver', 'Descartar', /^Acerca de/);
  await page.getByText('Reintentar').waitFor();
  await captureScene(page, 'settings-about-error');

  await page.unrouteAll();
  await pressButtons(page, 'Reintentar');
  await expect(page.getByText('Escribir a soporte')).toBeVisible();
  await page.getByText('OpenStreetMap', {exact: true}).scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-credits');
});

test('account deletion', async ({openApp}) => {
  const page = await openApp(await createUser({isPro: true}));
  await pressButtons(page, 'Mi perfil', 'Ajustes', /^Eliminar cuenta/);
  await captureScene(page, 'settings-delete');

  await failRoute(page, 'DELETE /me');
  await page.getByLabel('Escribe ELIMINAR para confirmar').fill('ELIMINAR');
  await pressButtons(page, 'Eliminar mi cuenta');
  await page.getByText('nuestro lado').waitFor();
  await page.getByText('Eliminar mi cuenta').scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-delete-error');
});
