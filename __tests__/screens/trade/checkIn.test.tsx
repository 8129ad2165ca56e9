import {act, screen, waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import {MADRID_CENTER} from '../../../dev/standIns/location';
import {buildTrade, getTimeFromNow} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {findButton, pressButton} from './buttons';
import {handleTradeAction, renderTradeRoom} from './renderTradeRoom';

const CHECK_IN_ROUTE = 'POST /trades/:id/check-in';
const CONFIRM_LABEL = 'Todo correcto, hacer check-in';
const LOCATION_AT_500_METERS = {
  ...MADRID_CENTER,
  lat: MADRID_CENTER.lat + 0.0045,
};

const api = setUpFakeApi();

async function renderAtLocation(
  location,
  trade = buildTrade({state: 'accepted'}),
) {
  const services = createStandInServices(api.baseUrl);
  services.location.setLocation(location);
  const view = await renderTradeRoom(api, trade, {services});
  await pressButton('Usar mi ubicación');
  return view;
}

function createServicesWithWatchSpy() {
  const services = createStandInServices(api.baseUrl);
  const stopWatch = jest.fn();
  services.location.watchPreciseLocation = jest.fn(() => stopWatch);
  return {services, stopWatch};
}

test('the location is not watched before the user agrees', async () => {
  const {services} = createServicesWithWatchSpy();

  await renderTradeRoom(api, buildTrade({state: 'accepted'}), {services});

  await findButton('Usar mi ubicación');
  expect(services.location.watchPreciseLocation).not.toHaveBeenCalled();
});

test('the watch stops when the window no longer applies', async () => {
  const {services, stopWatch} = createServicesWithWatchSpy();
  const {publishTrade} = await renderTradeRoom(
    api,
    buildTrade({state: 'accepted'}),
    {services},
  );
  await pressButton('Usar mi ubicación');

  publishTrade({meetAt: getTimeFromNow(180)});

  await screen.findByText(/Se abre 2 horas antes/);
  await waitFor(() => expect(stopWatch).toHaveBeenCalledTimes(1));
});

test('the consent is remembered', async () => {
  const {services, unmount} = await renderAtLocation(MADRID_CENTER);
  unmount();

  await renderTradeRoom(api, buildTrade({state: 'accepted'}), {services});

  expect(await findButton(/Check-in · estás a/)).toBeOnTheScreen();
});

test('check-in is disabled at 500 m, with the distance', async () => {
  await renderAtLocation(LOCATION_AT_500_METERS);

  expect(await findButton(/Check-in · estás a 500\sm/)).toBeDisabled();
  expect(
    screen.getByText('Acércate a menos de 200 m de la zona segura.'),
  ).toBeOnTheScreen();
});

test.each([
  ['denied', 'denied', /Permite el acceso/],
  ['timed-out', 'timeout', /No logramos ubicarte/],
  [
    'approximate',
    {...MADRID_CENTER, accuracyMeters: 2000},
    /Tu ubicación es aproximada/,
  ],
])(
  'a %s location blocks check-in with advice',
  async (_, location, expected) => {
    await renderAtLocation(location);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(await findButton('Check-in')).toBeDisabled();
  },
);

test('a denied permission offers the system settings', async () => {
  const {services} = await renderAtLocation('denied');

  await pressButton('Abrir ajustes');

  await waitFor(() => expect(services.location.getOpenSettingsCount()).toBe(1));
});

test('checking in sends the current fix', async () => {
  const trade = buildTrade({state: 'accepted'});
  handleTradeAction(api, CHECK_IN_ROUTE, {
    ...trade,
    state: 'checking_in',
    proposerCheckInAt: getTimeFromNow(0),
  });
  await renderAtLocation(MADRID_CENTER, trade);

  await pressButton(/Check-in · estás a/);
  await pressButton(CONFIRM_LABEL);

  await screen.findByText('Check-in hecho. Falta Diego');
  expect(api.getRequests(CHECK_IN_ROUTE).map(request => request.body)).toEqual([
    {...MADRID_CENTER, accuracyMeters: 10},
  ]);
});

test('the second check-in completes the trade and offers Rate', async () => {
  const trade = buildTrade({
    state: 'checking_in',
    ownerCheckInAt: getTimeFromNow(-3),
  });
  handleTradeAction(api, CHECK_IN_ROUTE, {
    ...trade,
    state: 'completed',
    canRate: true,
  });
  const {services} = await renderAtLocation(MADRID_CENTER, trade);

  await pressButton(/Check-in · estás a/);
  await pressButton(CONFIRM_LABEL);

  expect(await findButton('Valorar a Diego')).toBeOnTheScreen();
  await waitFor(() =>
    expect(services.haptics.feedbackTypes).toContain('success'),
  );
});

test('leaving the zone disables the open sheet', async () => {
  const {services} = await renderAtLocation(MADRID_CENTER);
  await pressButton(/Check-in · estás a/);
  await findButton(CONFIRM_LABEL);

  act(() => services.location.setLocation(LOCATION_AT_500_METERS));

  expect(await findButton(CONFIRM_LABEL)).toBeDisabled();
});

test.each([
  ['inaccurate_location', /Tu ubicación es poco precisa/],
  ['trade_collection_full', /Una de las dos colecciones está llena/],
] as const)(
  'a check-in refused with %s shows its cause',
  async (code, expected) => {
    api.handle(CHECK_IN_ROUTE, () => buildErrorResponse(409, code));
    await renderAtLocation(MADRID_CENTER);

    await pressButton(/Check-in · estás a/);
    await pressButton(CONFIRM_LABEL);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('a lapsed check-in can be repeated', async () => {
  await renderAtLocation(
    MADRID_CENTER,
    buildTrade({state: 'checking_in', proposerCheckInAt: getTimeFromNow(-35)}),
  );

  expect(await screen.findByText(/Tu check-in venció/)).toBeOnTheScreen();
  expect(await findButton(/Check-in · estás a/)).toBeEnabled();
});

test('cards that do not match lead to cancelling', async () => {
  await renderAtLocation(MADRID_CENTER);
  await pressButton(/Check-in · estás a/);

  await pressButton('Algo no coincide');

  expect(await findButton('Sí, cancelar')).toBeOnTheScreen();
});
