import {fireEvent, screen} from '@testing-library/react-native';
import BlockedUsersScreen from '../../../src/screens/safety/BlockedUsersScreen';
import {buildPage, buildPublicUser} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

async function unblockFirstUser() {
  fireEvent.press(await screen.findByText('Desbloquear'));
  fireEvent.press(await screen.findByText('Sí, desbloquear'));
}

test('an unblocked user leaves the list', async () => {
  api.respond('GET /blocks', buildPage([buildPublicUser()]));
  api.handle('DELETE /blocks/:id', () => {
    api.respond('GET /blocks', buildPage([]));
    return {};
  });
  await renderScreen(BlockedUsersScreen, {api});

  await unblockFirstUser();

  expect(await screen.findByText('No has bloqueado a nadie')).toBeOnTheScreen();
});

test('a failed unblock shows its error', async () => {
  api.respond('GET /blocks', buildPage([buildPublicUser()]));
  api.handle('DELETE /blocks/:id', () => NETWORK_ERROR);
  await renderScreen(BlockedUsersScreen, {api});

  await unblockFirstUser();

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
});

test('a failure to load is not shown as an empty list', async () => {
  api.handle('GET /blocks', () => NETWORK_ERROR);

  await renderScreen(BlockedUsersScreen, {api});

  await screen.findByText('Reintentar');
  expect(screen.queryByText('No has bloqueado a nadie')).toBeNull();
});
