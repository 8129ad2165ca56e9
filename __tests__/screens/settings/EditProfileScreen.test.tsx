import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import EditProfileScreen from '../../../src/screens/settings/EditProfileScreen';
import {buildUser} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {pressButton} from '../trade/buttons';

const api = setUpFakeApi();
const user = buildUser({gameIds: ['pokemon']});

async function saveName(displayName) {
  fireEvent.changeText(screen.getByLabelText('Tu nombre'), displayName);
  await pressButton('Guardar');
}

test('saving sends the trimmed name and the games, then goes back', async () => {
  api.respond('PATCH /me', user);
  const {hasGoneBack} = await renderScreen(EditProfileScreen, {api, user});
  const expected = {displayName: 'Lucía', gameIds: ['pokemon', 'lorcana']};

  await pressButton(/Lorcana/);
  await saveName(' Lucía ');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests('PATCH /me')[0].body).toEqual(expected);
});

test('a short name is not sent', async () => {
  await renderScreen(EditProfileScreen, {api, user});

  await saveName('Lu');

  expect(await screen.findByText(/entre 3 y 24/)).toBeOnTheScreen();
  expect(api.getRequests('PATCH /me')).toEqual([]);
});

test('an abusive name shows its error until the name changes', async () => {
  api.handle('PATCH /me', () => buildErrorResponse(422, 'abusive_text'));
  await renderScreen(EditProfileScreen, {api, user});
  await saveName('Lucía');
  await screen.findByText(/lenguaje ofensivo/);

  fireEvent.changeText(screen.getByLabelText('Tu nombre'), 'Marta');

  await waitFor(() =>
    expect(screen.queryByText(/lenguaje ofensivo/)).toBeNull(),
  );
});

test('a failed save keeps the typed name', async () => {
  api.handle('PATCH /me', () => NETWORK_ERROR);
  await renderScreen(EditProfileScreen, {api, user});

  await saveName('Lucía');

  await screen.findByText(/conexión/);
  expect(screen.getByDisplayValue('Lucía')).toBeOnTheScreen();
});
