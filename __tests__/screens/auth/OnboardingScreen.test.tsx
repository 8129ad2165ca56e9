import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import OnboardingScreen from '../../../src/screens/auth/OnboardingScreen';
import {buildUser} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const ROUTE = 'POST /me/onboarding';

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

async function renderForm({displayName = 'Ana', hasAcceptedTerms = true} = {}) {
  api.respondByDefault(ROUTE, buildUser());
  const view = await renderScreen(OnboardingScreen, {
    api,
    user: buildUser({isOnboarded: false}),
  });
  fireEvent.changeText(screen.getByLabelText('Tu nombre'), displayName);
  pressButton('Pokémon');
  if (hasAcceptedTerms) {
    fireEvent.press(screen.getByRole('checkbox'));
  }
  return view;
}

async function selectCurrentLocation(expectedName = 'Madrid') {
  pressButton('Usar mi ubicación');
  await screen.findByText(expectedName);
}

async function submitForm() {
  pressButton('Empezar');
  await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(1));
  return api.getRequests(ROUTE)[0].body;
}

test('the device position is rounded to 0.01° before it is sent', async () => {
  await renderForm();
  await selectCurrentLocation();

  const actual = await submitForm();

  expect(actual).toEqual({
    displayName: 'Ana',
    gameIds: ['pokemon'],
    currency: 'EUR',
    hasAcceptedTerms: true,
    region: {name: 'Madrid', lat: 40.42, lng: -3.7, radiusKm: 25},
  });
});

test('the currency follows the country of the chosen city', async () => {
  await renderForm();
  pressButton('Elegir ciudad');
  fireEvent.changeText(
    await screen.findByLabelText('Buscar ciudad o pueblo'),
    'medellin antioquia',
  );
  fireEvent.press(await screen.findByText('Medellín'));

  const actual = await submitForm();

  expect(actual.currency).toBe('COP');
});

test('a position far from every listed city still makes a region', async () => {
  const {services} = await renderForm();
  services.location.setLocation({lat: 52.523, lng: 13.401});
  await selectCurrentLocation('Mi zona');

  const actual = await submitForm();

  expect(actual.region).toMatchObject({lat: 52.52, lng: 13.4});
});

test('a denied permission suggests the city list', async () => {
  const {services} = await renderForm();
  services.location.setLocation('denied');

  pressButton('Usar mi ubicación');

  expect(await screen.findByText(/Sin permiso de ubicación/)).toBeOnTheScreen();
});

test.each([
  ['a short name', {displayName: ' Al '}, 'Usa entre 3 y 24 caracteres.'],
  [
    'a long name',
    {displayName: 'a'.repeat(25)},
    'Usa entre 3 y 24 caracteres.',
  ],
  [
    'unaccepted terms',
    {hasAcceptedTerms: false},
    'Acepta las condiciones para continuar.',
  ],
  ['a missing region', {}, 'Usa tu ubicación o elige una ciudad.'],
])('%s is reported at its field', async (_name, values, expected) => {
  await renderForm(values);

  pressButton('Empezar');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a failed save is shown and keeps the form', async () => {
  api.handle(ROUTE, () => NETWORK_ERROR);
  await renderForm();
  await selectCurrentLocation();

  await submitForm();

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tu nombre')).toHaveDisplayValue('Ana');
});

test('an abusive name shows its error until the name changes', async () => {
  api.handle(ROUTE, () => buildErrorResponse(422, 'abusive_text'));
  await renderForm();
  await selectCurrentLocation();
  await submitForm();
  await screen.findByText(/lenguaje ofensivo/);

  fireEvent.changeText(screen.getByLabelText('Tu nombre'), 'Marta');

  await waitFor(() =>
    expect(screen.queryByText(/lenguaje ofensivo/)).toBeNull(),
  );
});
