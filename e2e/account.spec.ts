import type {Page} from '@playwright/test';
import {setConnected} from './support/device';
import {expect, test} from './support/test';
import {createEmail, createUser, getSignInCode, signIn} from './support/users';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name});
const getCollectionTab = (page: Page) =>
  page.getByRole('tab', {name: 'Colección'});

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Correo electrónico').fill(email);
  await getButton(page, 'Enviarme un código').click();
  await expect(page.getByText('Revisa tu correo')).toBeVisible();
  return getSignInCode(email);
}

async function completeOnboarding(page: Page) {
  await page.getByLabel('Tu nombre').fill('Íñigo');
  await getButton(page, 'Pokémon').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Empezar').click();
  await expect(getCollectionTab(page)).toBeVisible();
}

test('a new user signs in by code and onboards from their location', async ({
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp();

  const code = await requestCode(page, email);
  await page.getByLabel('Código de 6 dígitos').fill(code);
  await getButton(page, 'Usar mi ubicación').click();
  await expect(page.getByText('Madrid')).toBeVisible();
  await completeOnboarding(page);

  expect(await signIn(email)).toMatchObject({
    displayName: 'Íñigo',
    currency: 'EUR',
    regions: [{name: 'Madrid', lat: 40.42, lng: -3.7, radiusKm: 25}],
  });
});

test('signing in with Apple opens the account of the same address', async ({
  openApp,
}) => {
  const signInEmail = createEmail();
  const page = await openApp(undefined, {signInEmail});

  await getButton(page, 'Continuar con Apple').click();
  await getButton(page, 'Usar mi ubicación').click();
  await expect(page.getByText('Madrid')).toBeVisible();
  await completeOnboarding(page);

  expect(await signIn(signInEmail)).toMatchObject({displayName: 'Íñigo'});
});

test('a user who denies location picks a city', async ({openApp}) => {
  const user = await signIn(createEmail());
  const page = await openApp(user, {location: 'denied'});

  await getButton(page, 'Usar mi ubicación').click();
  await expect(page.getByText('Sin permiso de ubicación')).toBeVisible();
  await getButton(page, 'Elegir ciudad').click();
  await page.getByRole('searchbox').fill('bogota');
  await getButton(page, /^Bogotá/).click();
  await completeOnboarding(page);

  expect(await user.api.get('/me')).toMatchObject({
    currency: 'COP',
    regions: [{name: 'Bogotá'}],
  });
});

test('a returning user signs in after a wrong code', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  allowedConsoleMessages.push(/auth\/email\/verify/);
  const {email} = await createUser();
  const page = await openApp();
  const code = await requestCode(page, email);
  const codeInput = page.getByLabel('Código de 6 dígitos');

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('El código no es correcto')).toBeVisible();
  await codeInput.fill(code);

  await expect(getCollectionTab(page)).toBeVisible();
});

test('the app starts offline with the stored session', async ({openApp}) => {
  const page = await openApp(await createUser());
  await expect(getCollectionTab(page)).toBeVisible();

  await setConnected(page, false);
  await page.reload();

  await expect(getCollectionTab(page)).toBeVisible();
  await expect(
    page.getByRole('alert').filter({hasText: 'Sin conexión'}),
  ).toBeVisible();
});

test('signing out revokes the session', async ({openApp}) => {
  const user = await createUser();
  const page = await openApp(user);

  await getButton(page, 'Mi perfil').click();
  await getButton(page, 'Ajustes').click();
  await getButton(page, 'Cerrar sesión').click();

  await expect(getButton(page, 'Enviarme un código')).toBeVisible();
  await expect(page.getByText('Tu sesión terminó')).toBeHidden();
  await expect
    .poll(async () => (await user.api.send('GET', '/me')).status)
    .toBe(401);
});
