import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildUser} from '../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../support/fakeApi';
import {renderApp} from '../support/render';

const api = setUpFakeApi();

test('a user who is not onboarded starts on Onboarding', async () => {
  await renderApp({api, user: buildUser({isOnboarded: false})});

  expect(await screen.findByText('Crea tu perfil')).toBeOnTheScreen();
});

test('a 401 returns to Welcome with a notice', async () => {
  api.handle('GET /unread-messages', () =>
    buildErrorResponse(401, 'unauthorized'),
  );

  await renderApp({api});

  expect(await screen.findByText(/Tu sesión terminó/)).toBeOnTheScreen();
});

test('a failed start can be retried', async () => {
  api.handle('GET /me', () => NETWORK_ERROR);
  await renderApp({api});
  const retryButton = await screen.findByRole('button', {name: 'Reintentar'});
  api.respond('GET /me', buildUser());

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Explorar')).toBeOnTheScreen();
});

test('a limit_reached response opens Go Pro on that limit', async () => {
  api.handle('GET /unread-messages', () =>
    buildErrorResponse(402, 'limit_reached', {limit: 'listings'}),
  );

  await renderApp({api});

  expect(
    await screen.findByText('Ya usas tus 10 anuncios gratis.'),
  ).toBeOnTheScreen();
});

test('the Trades tab counts unread messages', async () => {
  api.respond('GET /unread-messages', {unreadCount: 3});

  await renderApp({api});

  expect(
    await screen.findByLabelText('Intercambios, 3 mensajes sin leer'),
  ).toBeOnTheScreen();
});

test('losing the network shows the offline banner', async () => {
  const {services} = await renderApp({api, user: null});

  act(() => services.connectivity.setConnected(false));

  expect(await screen.findByText('Sin conexión')).toBeOnTheScreen();
});

test('regaining the network refetches the user', async () => {
  const {services} = await renderApp({
    api,
    user: buildUser({isOnboarded: false}),
  });
  await screen.findByText('Crea tu perfil');
  act(() => services.connectivity.setConnected(false));

  act(() => services.connectivity.setConnected(true));

  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
});
