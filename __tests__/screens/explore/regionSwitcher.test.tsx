import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import ExploreScreen from '../../../src/screens/explore/ExploreScreen';
import {buildPage, buildUser} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderApp, renderScreen} from '../../support/render';

const api = setUpFakeApi();
const TOLEDO = {
  id: 'toledo',
  name: 'Toledo',
  lat: 39.86,
  lng: -4.02,
  radiusKm: 10,
};
const PRO_USER = buildUser({
  isPro: true,
  regions: [...buildUser().regions, TOLEDO],
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function openSwitcher() {
  api.respond('GET /explore', buildPage([]));
  await renderScreen(ExploreScreen, {api, user: PRO_USER});
  await pressButton(/Cambiar de región/);
}

test('selecting a region filters the listings', async () => {
  await openSwitcher();

  fireEvent.press(await screen.findByRole('radio', {name: /Toledo/}));

  await waitFor(() =>
    expect(api.getRequests('GET /explore').at(-1).query).toEqual({
      regionId: 'toledo',
    }),
  );
});

test('a free user who adds a region reaches Go Pro', async () => {
  api.respond('GET /explore', buildPage([]));
  await renderApp({api});
  fireEvent.press(await screen.findByLabelText('Explorar'));
  await pressButton(/Cambiar de región/);

  await pressButton('Añadir región');

  expect(await screen.findByText('Trocarta Pro')).toBeOnTheScreen();
});

test('a region chosen on the map is sent with rounded coordinates', async () => {
  api.respond('PUT /me/regions/:id', PRO_USER);
  await openSwitcher();
  await pressButton('Editar Madrid');
  await pressButton('Elegir en el mapa');
  const map = await screen.findByTestId('map');

  fireEvent(map, 'responderGrant', {nativeEvent: {pageX: 0, pageY: 0}});
  fireEvent(map, 'responderRelease', {nativeEvent: {pageX: 37, pageY: 53}});
  await pressButton('Usar esta zona');
  await pressButton('Guardar');

  await screen.findByText('Región guardada');
  expect(api.getRequests('PUT /me/regions/:id')[0].body).toMatchObject({
    lat: 40.49,
    lng: -3.77,
  });
});

test('another region can become the home region', async () => {
  const expected = {homeRegionId: 'toledo'};
  await openSwitcher();
  api.handle('PATCH /me', ({body}) => {
    const user = {...PRO_USER, ...body};
    api.respond('GET /me', user);
    return {body: user};
  });

  await pressButton('Opciones de Toledo');
  await pressButton(/Hacer principal/);

  await screen.findByText('10 km · Principal');
  expect(api.getRequests('PATCH /me')[0].body).toEqual(expected);
});

test('a failed deletion keeps the region and shows the cause', async () => {
  api.handle('DELETE /me/regions/toledo', () => NETWORK_ERROR);
  await openSwitcher();

  await pressButton('Opciones de Toledo');
  await pressButton('Eliminar');
  await pressButton('Sí, eliminar');

  expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /Toledo/})).toBeOnTheScreen();
});

test('the editor replaces the region list instead of opening above it', async () => {
  await openSwitcher();

  await pressButton('Editar Madrid');

  await screen.findByText('Elegir en el mapa');
  expect(screen.queryByText('Todas mis regiones')).toBeNull();
});
