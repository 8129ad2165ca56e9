import {fireEvent, screen} from '@testing-library/react-native';
import TradeRoomScreen from '../../../src/screens/trade/TradeRoomScreen';
import {
  COUNTERPARTY_ID,
  buildMessage,
  buildPage,
  buildTrade,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {pressButton} from './buttons';
import {renderTradeRoom} from './renderTradeRoom';

const api = setUpFakeApi();
const trade = buildTrade({state: 'cancelled'});
const reportParams = {targetUserId: COUNTERPARTY_ID, tradeId: trade.id};

test("a long press reports the partner's message", async () => {
  const message = buildMessage({
    channelId: trade.chatChannelId,
    sequence: 1,
    text: 'Paga antes',
  });
  api.respond('GET /chats/:id', buildPage([message]));
  const {navigationRequests} = await renderTradeRoom(api, trade);

  fireEvent(await screen.findByText('Paga antes'), 'longPress');
  await pressButton('Denunciar mensaje');

  expect(navigationRequests).toEqual([
    {name: 'Report', params: {...reportParams, messageId: message.id}},
  ]);
});

test('the menu reports the trade', async () => {
  const {navigationRequests} = await renderTradeRoom(api, trade);

  await pressButton('Más opciones');
  await pressButton('Denunciar a Diego');

  expect(navigationRequests).toEqual([{name: 'Report', params: reportParams}]);
});

test('a chat with a blocked partner has no composer', async () => {
  api.respond('GET /trades/:id', trade);
  api.respond('GET /blocks', buildPage([trade.counterparty]));

  await renderScreen(TradeRoomScreen, {api, params: {tradeId: trade.id}});

  await screen.findByText(/^Bloqueaste a esta persona/);
  expect(screen.queryByLabelText('Mensaje')).toBeNull();
});

test('a partner on a later page of the block list closes the chat', async () => {
  api.respond('GET /trades/:id', trade);
  const pages = [
    {items: [], nextCursor: 'second'},
    buildPage([trade.counterparty]),
  ];
  api.handle('GET /blocks', () => ({body: pages.shift()}));

  await renderScreen(TradeRoomScreen, {api, params: {tradeId: trade.id}});

  expect(
    await screen.findByText(/^Bloqueaste a esta persona/),
  ).toBeOnTheScreen();
});

test('a message refused for a block closes the chat', async () => {
  api.socket.handle('message:send', () => ({
    error: {code: 'user_blocked', message: 'blocked'},
  }));
  await renderTradeRoom(api, trade);

  fireEvent.changeText(screen.getByLabelText('Mensaje'), 'Hola');
  await pressButton('Enviar');

  expect(
    await screen.findByText(/^Este chat está bloqueado/),
  ).toBeOnTheScreen();
});
