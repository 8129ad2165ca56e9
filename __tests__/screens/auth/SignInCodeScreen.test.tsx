import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import SignInCodeScreen from '../../../src/screens/auth/SignInCodeScreen';
import {buildToken, buildUser} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const VERIFY_ROUTE = 'POST /auth/email/verify';
const email = 'ana@example.com';

const renderCodeScreen = () =>
  renderScreen(SignInCodeScreen, {api, user: null, params: {email}});
const getCodeInput = () => screen.getByLabelText('Código de 6 dígitos');

afterEach(() => jest.useRealTimers());

test('the sixth digit signs in and stores the token', async () => {
  const expected = buildToken();
  api.respond(VERIFY_ROUTE, {token: expected});
  api.respond('GET /me', buildUser());
  const {services} = await renderCodeScreen();

  fireEvent.changeText(getCodeInput(), '123456');

  await waitFor(async () =>
    expect(await services.tokenStorage.getToken()).toBe(expected),
  );
});

test('a pasted code loses its separators', async () => {
  await renderCodeScreen();

  fireEvent.changeText(getCodeInput(), ' 123-456\n');

  await waitFor(() =>
    expect(api.getRequests(VERIFY_ROUTE)[0].body).toEqual({
      email,
      code: '123456',
    }),
  );
});

test('a wrong code is explained and cleared', async () => {
  api.handle(VERIFY_ROUTE, () => buildErrorResponse(400, 'invalid_code'));
  await renderCodeScreen();

  fireEvent.changeText(getCodeInput(), '000000');

  expect(await screen.findByText(/no es correcto/)).toBeOnTheScreen();
  await waitFor(() => expect(getCodeInput()).toHaveDisplayValue(''));
});

test('a network failure keeps the code', async () => {
  api.handle(VERIFY_ROUTE, () => NETWORK_ERROR);
  await renderCodeScreen();

  fireEvent.changeText(getCodeInput(), '123456');

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('123456');
});

test('resending is enabled once the countdown ends', async () => {
  jest.useFakeTimers();
  await renderCodeScreen();
  expect(
    screen.getByRole('button', {name: /Reenviar código en/}),
  ).toBeDisabled();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', {name: 'Reenviar código'})).toBeEnabled();
});
