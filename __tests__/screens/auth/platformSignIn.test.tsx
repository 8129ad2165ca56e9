import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import {createStandInSignIn} from '../../../dev/standIns/platformSignIn';
import WelcomeScreen from '../../../src/screens/auth/WelcomeScreen';
import {buildToken, buildUser} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const user = buildUser();
const token = buildToken(user.id);

async function renderWelcome(platformSignIn) {
  const services = {...createStandInServices(api.baseUrl), platformSignIn};
  api.respond('GET /me', user);
  api.respond('POST /auth/apple/nonce', {nonce: 'server-nonce'});
  await renderScreen(WelcomeScreen, {api, user: null, services});
  return services;
}

async function pressProviderButton(provider, answer = 'authorized') {
  const platformSignIn = createStandInSignIn(provider);
  platformSignIn.setAnswer(answer);
  const services = await renderWelcome(platformSignIn);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: /Continuar con/})),
  );
  return services;
}

test.each(['apple', 'google'])('%s starts a session', async provider => {
  api.respond(`POST /auth/${provider}`, {token});

  const {tokenStorage} = await pressProviderButton(provider);

  await waitFor(async () => expect(await tokenStorage.getToken()).toBe(token));
});

test("Google's own button is disabled until the sign-in ends", async () => {
  const Button = jest.fn(() => null);
  await renderWelcome({
    provider: 'google',
    Button,
    requestCredential: () => new Promise(() => undefined),
  });

  await act(async () => {
    Button.mock.lastCall[0].onPress();
  });

  expect(Button.mock.lastCall[0].isDisabled).toBe(true);
});

test("Apple's credential carries the server's nonce", async () => {
  api.handle('POST /auth/apple', () =>
    buildErrorResponse(400, 'invalid_credential'),
  );

  await pressProviderButton('apple');
  await screen.findByText(/No pudimos comprobar/);

  const actual = api.getRequests('POST /auth/apple')[0].body;
  expect(actual.nonce).toBe('server-nonce');
  expect(JSON.parse(actual.identityToken).nonce).toBe('server-nonce');
});

test('cancelling leaves Welcome as it was', async () => {
  await pressProviderButton('google', 'cancelled');

  expect(screen.getByText('o')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Google/})).toBeEnabled();
});

test.each([
  ['failed', /No pudimos entrar con Google/],
  ['unavailable', /Google no está disponible/],
])('the status %s is explained', async (answer, expected) => {
  await pressProviderButton('google', answer);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an unproven address is directed to the e-mail code', async () => {
  api.handle('POST /auth/google', () =>
    buildErrorResponse(409, 'email_code_required'),
  );

  await pressProviderButton('google');

  expect(await screen.findByText(/un código por correo/)).toBeOnTheScreen();
});

test('a build without a provider shows no provider button', async () => {
  await renderWelcome(null);

  expect(await screen.findByText(/sin contraseñas/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Continuar con/})).toBeNull();
});
