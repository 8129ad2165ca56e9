import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import SettingsScreen from '../../../src/screens/settings/SettingsScreen';
import {buildUser} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

async function selectOption(rowTitle, optionLabel) {
  fireEvent.press(screen.getByText(rowTitle));
  fireEvent.press(await screen.findByText(optionLabel));
}

test('choosing English translates the screen', async () => {
  await renderScreen(SettingsScreen, {api});

  await selectOption('Idioma', 'English');

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
});

test('choosing a currency saves it', async () => {
  api.respond('PATCH /me', buildUser({currency: 'MXN'}));
  await renderScreen(SettingsScreen, {api});

  await selectOption('Moneda', 'Peso mexicano');

  await waitFor(() =>
    expect(api.getRequests('PATCH /me')[0].body).toEqual({currency: 'MXN'}),
  );
});

test('the currency shows its exchange rate and date', async () => {
  await renderScreen(SettingsScreen, {api});

  expect(await screen.findByText('1 USD = 0,90 EUR · hoy')).toBeOnTheScreen();
});

test('a currency without a rate says that prices are in dollars', async () => {
  await renderScreen(SettingsScreen, {api, user: buildUser({currency: 'CUP'})});

  expect(await screen.findByText(/precios en dólares/)).toBeOnTheScreen();
});

test('a failed currency change is shown', async () => {
  api.handle('PATCH /me', () => NETWORK_ERROR);
  await renderScreen(SettingsScreen, {api});

  await selectOption('Moneda', 'Peso mexicano');

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
});

test('a new radius is saved to the home region', async () => {
  const user = buildUser();
  const route = `PUT /me/regions/${user.homeRegionId}`;
  api.respond(route, user);
  await renderScreen(SettingsScreen, {api});

  fireEvent.press(screen.getByText('Región'));
  fireEvent.press(await screen.findByLabelText('Editar Madrid'));
  fireEvent.press(await screen.findByText('50'));
  fireEvent.press(screen.getByRole('button', {name: 'Guardar'}));

  await screen.findByText('Región guardada');
  expect(api.getRequests(route)[0].body).toEqual({
    name: 'Madrid',
    lat: 40.42,
    lng: -3.7,
    radiusKm: 50,
  });
});
