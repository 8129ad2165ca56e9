import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import GoProScreen from '../../../src/screens/pro/GoProScreen';
import {appForegrounded} from '../../../src/store/connection/connectionSlice';
import {buildUser} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {
  acceptPurchases,
  buildSubscriber,
  PURCHASE_ROUTE,
  startTrial,
} from '../../support/pro';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

function renderGoPro({
  answer = 'grant',
  limit = undefined,
  user = buildUser(),
  services = createStandInServices(api.baseUrl),
} = {}) {
  services.billing.setAnswer(answer);
  return renderScreen(GoProScreen, {api, user, services, params: {limit}});
}

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

const getSentReceipts = () =>
  api.getRequests(PURCHASE_ROUTE).map(({body}) => JSON.parse(body.receipt));

async function payWithoutServer() {
  api.handle(PURCHASE_ROUTE, () => NETWORK_ERROR);
  const view = await renderGoPro();
  await startTrial();
  await screen.findByText(/Tu compra está guardada/);
  return view;
}

async function startPendingPayment() {
  const view = await renderGoPro({answer: 'pending'});
  await startTrial();
  await screen.findByText(/Tu pago está pendiente/);
  return view;
}

test.each([
  ['folders', 'Ya usas tus 3 carpetas gratis.'],
  ['regions', 'Ya usas tu región gratis.'],
  [undefined, 'Saca más partido a tu colección.'],
])('the limit %s reads "%s"', async (limit, expected) => {
  await renderGoPro({limit});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("the offer shows the store's price", async () => {
  await renderGoPro();

  expect(await screen.findByText('3,99 € al mes')).toBeOnTheScreen();
});

test('a granted trial is submitted and closes the screen', async () => {
  acceptPurchases(api);
  const {hasGoneBack} = await renderGoPro();

  await startTrial();

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getSentReceipts()[0]).toMatchObject({
    isTrial: true,
    billingAccountId: buildUser().billingAccountId,
  });
});

test('an account that used its trial subscribes without one', async () => {
  acceptPurchases(api);
  await renderGoPro({user: buildUser({hasUsedTrial: true})});

  await pressButton('Suscribirme');

  await waitFor(() => expect(getSentReceipts()[0]?.isTrial).toBe(false));
});

test.each([
  ['refuse', /La tienda rechazó el pago/],
  ['cancel', /Compra cancelada/],
  ['pending', /Tu pago está pendiente/],
])(
  'the answer %s is explained and submits nothing',
  async (answer, expected) => {
    await renderGoPro({answer});

    await startTrial();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(getSentReceipts()).toEqual([]);
  },
);

test('an unavailable store offers only to dismiss', async () => {
  const {hasGoneBack} = await renderGoPro({answer: 'unavailable'});

  await pressButton('Entendido');

  expect(hasGoneBack()).toBe(true);
});

test('a failure to load the products can be retried', async () => {
  const services = createStandInServices(api.baseUrl);
  jest
    .spyOn(services.billing, 'getProducts')
    .mockRejectedValueOnce(new Error('timeout'));
  await renderGoPro({services});

  await pressButton('Reintentar');

  expect(await screen.findByText('3,99 € al mes')).toBeOnTheScreen();
});

test('a pending payment that completed activates Pro in the foreground', async () => {
  acceptPurchases(api);
  const {services, store, hasGoneBack} = await startPendingPayment();

  services.billing.setAnswer('grant');
  await act(async () => store.dispatch(appForegrounded()));

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

test('a pending payment withdraws the offer', async () => {
  await startPendingPayment();

  expect(screen.queryByRole('button', {name: /Probar/})).toBeNull();
});

test('checking an unconfirmed payment says that it is still pending', async () => {
  await startPendingPayment();

  await pressButton('Comprobar el pago');

  expect(await screen.findByText(/aún no ha confirmado/)).toBeOnTheScreen();
});

test('checking a confirmed payment activates Pro', async () => {
  acceptPurchases(api);
  const {services, hasGoneBack} = await startPendingPayment();
  services.billing.setAnswer('grant');

  await pressButton('Comprobar el pago');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

test('discarding a pending payment restores the offer', async () => {
  await startPendingPayment();

  await pressButton('Cancelé ese pago');

  expect(screen.getByRole('button', {name: /Probar/})).toBeEnabled();
});

test('an undelivered receipt withdraws the offer', async () => {
  await payWithoutServer();

  expect(screen.queryByRole('button', {name: /Probar/})).toBeNull();
});

test('an undelivered receipt is resubmitted after a restart', async () => {
  const {services, unmount} = await payWithoutServer();
  const [expected] = getSentReceipts();
  unmount();
  acceptPurchases(api);

  const {store} = await renderGoPro({services});

  await waitFor(() => expect(store.getState().session.user.isPro).toBe(true));
  expect(getSentReceipts().at(-1)).toEqual(expected);
});

test("an undelivered receipt is not another user's", async () => {
  const {services, unmount} = await payWithoutServer();
  unmount();
  const user = buildUser({id: '00000000-0000-4000-8000-0000000000ff'});
  api.respond('GET /me', user);

  await renderGoPro({services, user});

  expect(await screen.findByRole('button', {name: /Probar/})).toBeOnTheScreen();
});

test('a rejected receipt shows the reason and the offer again', async () => {
  api.handle(PURCHASE_ROUTE, () =>
    buildErrorResponse(409, 'purchase_already_claimed'),
  );
  await renderGoPro();

  await startTrial();

  expect(await screen.findByText(/pertenece a otra cuenta/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Probar/})).toBeOnTheScreen();
});

test("restoring submits the store account's purchase", async () => {
  acceptPurchases(api);
  const {services, hasGoneBack} = await renderGoPro();
  await services.billing.purchaseProduct('pro', {
    billingAccountId: 'account',
    withTrial: false,
  });

  await pressButton('Restaurar compras');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

test('restoring without a purchase says so', async () => {
  await renderGoPro();

  await pressButton('Restaurar compras');

  expect(
    await screen.findByText(/ninguna suscripción activa/),
  ).toBeOnTheScreen();
});

test.each([
  [{isTrial: true, willRenew: true}, /^Primer cobro el/],
  [{isTrial: false, willRenew: true}, /^Se renueva el/],
  [{isTrial: false, willRenew: false}, /^Termina el/],
])('the subscription %j reads %s', async (subscription, expected) => {
  await renderGoPro({user: buildSubscriber(subscription)});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("managing opens the store's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const {services} = await renderGoPro({user: buildSubscriber()});
  const {managementUrl: expected} = await services.billing.getStatus();

  await pressButton('Gestionar suscripción');

  expect(openUrl).toHaveBeenCalledWith(expected);
});
