import type {Page} from '@playwright/test';
import {captureScene} from '../support/captureScene';
import {failRoute, stallRoute} from '../support/interception';
import {expect, test} from '../support/test';
import {createEmail, createUser, signIn} from '../support/users';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name}).click();
const waitForText = (page: Page, text: string) =>
  expect(page.getByText(text).last()).toBeVisible();
const openOwnProfile = (page: Page) => pressButton(page, 'Mi perfil');

test('sign-in', async ({openApp}) => {
  const page = await openApp();
  await waitForText(page, 'Enviarme un código');
  await captureScene(page, 'account-welcome');

  await page.getByLabel('Correo electrónico').fill(createEmail().slice(-22));
  await pressButton(page, 'Enviarme un código');
  await page.getByLabel('Código de 6 dígitos').fill('482');
  await captureScene(page, 'account-code');

  await failRoute(page, 'POST /auth/email/verify', 400, 'invalid_code');
  await page.getByLabel('Código de 6 dígitos').fill('482913');
  await waitForText(page, 'El código no es correcto');
  await captureScene(page, 'account-code-error');
});

test('platform sign-in', async ({openApp}) => {
  const page = await openApp(undefined, {
    signInProvider: 'google',
    signInAnswer: 'unavailable',
  });
  await pressButton(page, 'Continuar con Google');
  await waitForText(page, 'Google no está disponible');
  await captureScene(page, 'account-welcome-unavailable');
});

test('onboarding', async ({openApp}) => {
  const page = await openApp(await signIn(createEmail()), {location: 'denied'});
  await page.getByLabel('Tu nombre').fill('Marta');
  await pressButton(page, 'Pokémon');
  await captureScene(page, 'account-onboarding');

  await pressButton(page, 'Usar mi ubicación');
  await pressButton(page, 'Empezar');
  await page.getByText('Usar otro correo').scrollIntoViewIfNeeded();
  await captureScene(page, 'account-onboarding-errors');

  await pressButton(page, 'Elegir ciudad');
  await page.getByRole('searchbox').fill('valen');
  await captureScene(page, 'account-cities');
});

test('loading startup', async ({openApp}) => {
  const page = await openApp(await createUser(), {
    beforeLoad: newPage => stallRoute(newPage, 'GET /me'),
  });
  await page.getByLabel('Cargando').waitFor();
  await captureScene(page, 'account-startup');
});

test('failed startup', async ({openApp}) => {
  const page = await openApp(await createUser(), {
    beforeLoad: newPage => failRoute(newPage, 'GET /me'),
  });
  await waitForText(page, 'Reintentar');
  await captureScene(page, 'account-startup-error');
});

test('profile with reviews', async ({openApp}) => {
  const page = await openApp(await signIn('lucia@trocarta.test'));
  await openOwnProfile(page);
  await waitForText(page, 'Valoraciones recientes');
  await captureScene(page, 'account-profile');
});

test('loading profile', async ({openApp}) => {
  const page = await openApp(await createUser());
  await stallRoute(page, 'GET /users/:id/ratings');
  await openOwnProfile(page);
  await captureScene(page, 'account-profile-loading');
});

test('new profile', async ({openApp}) => {
  const page = await openApp(await createUser({displayName: 'Marta'}));
  await openOwnProfile(page);
  await waitForText(page, 'Aún no hay valoraciones');
  await captureScene(page, 'account-profile-empty');
});
