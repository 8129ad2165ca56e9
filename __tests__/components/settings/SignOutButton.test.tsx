import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import SignOutButton from '../../../src/components/settings/SignOutButton';
import {createFolder} from '../../../src/store/collection/editThunks';
import {
  selectCollectionStatus,
  selectFolders,
} from '../../../src/store/collection/selectors';
import {selectSessionStatus} from '../../../src/store/session/sessionSlice';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

const waitForSignOut = store =>
  waitFor(() =>
    expect(selectSessionStatus(store.getState())).toBe('signedOut'),
  );

async function renderWithUnsentEdit() {
  api.handle('POST /collection/edits', () => NETWORK_ERROR);
  const {store} = await renderWithProviders(<SignOutButton />, {api});
  await waitFor(() =>
    expect(selectCollectionStatus(store.getState())).toBe('ready'),
  );
  await act(async () => store.dispatch(createFolder('Repetidas')));
  return store;
}

test('without unsent edits, signing out needs no confirmation', async () => {
  const {store} = await renderWithProviders(<SignOutButton />, {api});

  pressButton('Cerrar sesión');

  await waitForSignOut(store);
  await waitFor(() =>
    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1),
  );
});

test('with unsent edits, signing out asks first', async () => {
  const store = await renderWithUnsentEdit();

  pressButton('Cerrar sesión');

  expect(
    await screen.findByText(/^1 cambio de tu colección/),
  ).toBeOnTheScreen();
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('a confirmed sign-out removes the collection from the store', async () => {
  const store = await renderWithUnsentEdit();
  pressButton('Cerrar sesión');

  fireEvent.press(await screen.findByText('Salir igualmente'));

  await waitForSignOut(store);
  expect(selectFolders(store.getState())).toEqual([]);
});
