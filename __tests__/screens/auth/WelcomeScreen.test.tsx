import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import WelcomeScreen from '../../../src/screens/auth/WelcomeScreen';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

async function submitEmail(email) {
  const view = await renderScreen(WelcomeScreen, {api, user: null});
  fireEvent.changeText(screen.getByLabelText('Correo electrónico'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Enviarme un código'}));
  return view;
}

test('a code is requested for the trimmed, lower-case address', async () => {
  api.respond('POST /auth/email/code');

  const {navigationRequests} = await submitEmail(' Ana@Example.com ');

  await waitFor(() =>
    expect(navigationRequests).toEqual([
      {name: 'SignInCode', params: {email: 'ana@example.com'}},
    ]),
  );
  expect(api.getRequests('POST /auth/email/code')[0].body).toEqual({
    email: 'ana@example.com',
    language: 'es',
  });
});

test('an invalid address is refused without a request', async () => {
  await submitEmail('ana@');

  expect(await screen.findByText(/correo válido/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/email/code')).toEqual([]);
});

test('a rate limit is explained at the field', async () => {
  api.handle('POST /auth/email/code', () =>
    buildErrorResponse(429, 'rate_limited'),
  );

  await submitEmail('ana@example.com');

  expect(await screen.findByText(/Demasiados intentos/)).toBeOnTheScreen();
});

test('the language button translates the screen', async () => {
  await renderScreen(WelcomeScreen, {api, user: null});

  fireEvent.press(screen.getByRole('button', {name: 'English'}));

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});
