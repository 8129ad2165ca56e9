import {randomUUID} from 'node:crypto';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import InboxScreen from '../../../src/screens/notifications/InboxScreen';
import {settingsChanged} from '../../../src/store/settings/settingsSlice';
import {
  USER_ID,
  buildPage,
  buildPublicUser,
  buildTrade,
  buildUser,
  getTimeFromNow,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderApp, renderScreen} from '../../support/render';
import {findButton, pressButton} from '../trade/buttons';

const api = setUpFakeApi();
const trade = buildTrade();
const notification = {
  id: randomUUID(),
  kind: 'message',
  tradeId: trade.id,
  listingId: null,
  actor: buildPublicUser(),
  card: null,
  isRead: false,
  createdAt: getTimeFromNow(-5),
};

beforeEach(() => {
  api.respond('GET /notifications', buildPage([notification]));
  api.respond('GET /notifications/unread-count', {unreadCount: 1});
  api.respond('POST /notifications/read');
  api.respond('PUT /me/push-token');
  api.respond('GET /trades/:id', trade);
  api.respond('GET /chats/:id', buildPage([]));
});

const getBodies = route => api.getRequests(route).map(({body}) => body);

/** The token is saved once the socket is ready. */
const waitForPushToken = () =>
  waitFor(() => expect(getBodies('PUT /me/push-token')).toHaveLength(1));

async function launchFromPush() {
  const services = createStandInServices(api.baseUrl);
  services.push.deliverMessage({target: notification, wasTapped: true});
  await renderApp({api, services});
}

test.each([
  ['message', {name: 'TradeRoom', params: {tradeId: trade.id}}],
  ['rating_received', {name: 'Profile', params: {userId: USER_ID}}],
])('a tap on a %s notification opens its screen', async (kind, expected) => {
  api.respond('GET /notifications', buildPage([{...notification, kind}]));
  const {navigationRequests} = await renderScreen(InboxScreen, {api});

  await pressButton(/^Diego/);

  expect(navigationRequests).toEqual([expected]);
  await waitFor(() =>
    expect(getBodies('POST /notifications/read')).toEqual([
      {ids: [notification.id]},
    ]),
  );
});

test('a cancellation without an actor is described as automatic', async () => {
  api.respond(
    'GET /notifications',
    buildPage([{...notification, kind: 'trade_cancelled', actor: null}]),
  );

  await renderScreen(InboxScreen, {api});

  expect(await findButton(/se canceló automáticamente/)).toBeOnTheScreen();
});

test('marking all as read stops at the newest notification on screen', async () => {
  await renderScreen(InboxScreen, {api});

  await pressButton('Marcar todas como leídas');

  await waitFor(() =>
    expect(getBodies('POST /notifications/read')).toEqual([
      {createdUntil: notification.createdAt},
    ]),
  );
});

test('a failed inbox offers a retry', async () => {
  api.handle('GET /notifications', () =>
    buildErrorResponse(500, 'internal_error'),
  );

  await renderScreen(InboxScreen, {api});

  expect(await findButton('Reintentar')).toBeOnTheScreen();
});

test('a live notification appears in the open inbox', async () => {
  api.respond('GET /notifications', buildPage([]));
  await renderScreen(InboxScreen, {api});
  await screen.findByText('Estás al día');
  await waitForPushToken();

  api.respond('GET /notifications', buildPage([notification]));
  api.socket.emit('notification:new', notification);

  expect(await findButton(/^Diego te escribió.*Sin leer/)).toBeOnTheScreen();
});

test('a language change saves the push token again', async () => {
  const {store, services} = await renderScreen(InboxScreen, {api});
  await waitForPushToken();
  const expected = ['es', 'en'].map(language => ({
    token: services.push.token,
    language,
  }));

  act(() => {
    store.dispatch(settingsChanged({language: 'en'}));
  });

  await waitFor(() =>
    expect(getBodies('PUT /me/push-token')).toEqual(expected),
  );
});

test('a push that launches the app opens its room', async () => {
  await launchFromPush();

  expect(await screen.findByLabelText('Mensaje')).toBeOnTheScreen();
});

test("the open trade's notification does not replace another trade's notice", async () => {
  await launchFromPush();
  await screen.findByLabelText('Mensaje');
  await waitForPushToken();

  api.socket.emit('notification:new', {
    ...notification,
    kind: 'trade_accepted',
    tradeId: randomUUID(),
  });
  api.socket.emit('notification:new', notification);
  api.socket.emit('typing', {channelId: trade.chatChannelId});

  await screen.findByText('escribiendo…');
  expect(screen.getByText('Diego aceptó tu oferta')).toBeOnTheScreen();
  expect(screen.queryByText('Diego te escribió')).toBeNull();
});

test('a muted topic shows no notice', async () => {
  const tradeId = randomUUID();
  api.respond('GET /me', buildUser({mutedTopics: ['messages']}));
  await launchFromPush();
  await screen.findByLabelText('Mensaje');
  await waitForPushToken();

  api.socket.emit('notification:new', {...notification, tradeId});
  api.socket.emit('typing', {channelId: trade.chatChannelId});

  await screen.findByText('escribiendo…');
  expect(screen.queryByText('Diego te escribió')).toBeNull();
});
