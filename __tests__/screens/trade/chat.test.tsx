import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, FlatList} from 'react-native';
import {
  USER_ID,
  buildMessage,
  buildPage,
  buildTrade,
  getTimeFromNow,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {findButton, pressButton} from './buttons';
import {renderTradeRoom} from './renderTradeRoom';

const PAGE_SIZE = 3;

const api = setUpFakeApi();
const trade = buildTrade({state: 'accepted'});
const channelId = trade.chatChannelId;

/** Serves a channel that holds `texts`, with the paging and deduplication of the real API. */
function serveChannel(texts = []) {
  const messages = [];
  const addMessage = fields => {
    messages.push(
      buildMessage({channelId, sequence: messages.length + 1, ...fields}),
    );
    return messages.at(-1);
  };
  const storeSentMessage = ({id, text}) => ({
    message:
      messages.find(message => message.id === id) ??
      addMessage({id, text, senderId: USER_ID}),
  });
  texts.forEach(text => addMessage({text}));

  api.handle('GET /chats/:id', ({query: {after, before}}) => {
    const candidates = messages.filter(
      ({sequence}) =>
        sequence > Number(after ?? 0) && sequence < Number(before ?? Infinity),
    );
    const items = after
      ? candidates.slice(0, PAGE_SIZE)
      : candidates.slice(-PAGE_SIZE);
    return {
      body: buildPage(items, candidates.length > PAGE_SIZE ? 'more' : null),
    };
  });
  api.socket.handle('message:send', storeSentMessage);
  return {addMessage, storeSentMessage};
}

/** Oldest first. The list is inverted, so it renders the newest first. */
function getDeliveredTexts() {
  return screen
    .queryAllByLabelText(/^(Tú|Diego), \d/)
    .map(bubble => bubble.props.accessibilityLabel.split(': ').at(-1))
    .reverse();
}

const waitForTexts = expected =>
  waitFor(() => expect(getDeliveredTexts()).toEqual(expected));

const getSentTexts = () =>
  api.socket.getPayloads('message:send').map(payload => payload.text);

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Mensaje'), text);
  await pressButton('Enviar');
}

test('a message shows as sending until it is acknowledged', async () => {
  api.socket.handle('message:send', () => new Promise(() => undefined));
  await renderTradeRoom(api, trade);

  await sendText('Hola');

  expect(screen.getByText('Enviando…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue('');
});

test('a message that is both broadcast and acknowledged shows once', async () => {
  const {storeSentMessage} = serveChannel();
  api.socket.handle('message:send', payload => {
    const ack = storeSentMessage(payload);
    api.socket.emit('message:new', ack.message);
    return ack;
  });
  await renderTradeRoom(api, trade);

  await sendText('  Hola  ');

  await waitForTexts(['Hola']);
  expect(screen.getAllByText('Hola')).toHaveLength(1);
});

test('a dropped connection loses, repeats and reorders no message', async () => {
  const {storeSentMessage} = serveChannel();
  api.socket.handle('message:send', () => new Promise(() => undefined));
  await renderTradeRoom(api, trade);
  for (const text of ['uno', 'dos', 'tres']) {
    await sendText(text);
  }
  await waitFor(() =>
    expect(api.socket.getPayloads('message:send')).toHaveLength(1),
  );

  storeSentMessage(api.socket.getPayloads('message:send')[0]);
  api.socket.handle('message:send', storeSentMessage);
  api.socket.dropConnections();

  await waitForTexts(['uno', 'dos', 'tres']);
});

test('queued messages are sent one at a time after a reconnection', async () => {
  api.socket.handle('message:send', () => new Promise(() => undefined));
  await renderTradeRoom(api, trade);
  await sendText('uno');
  await sendText('dos');
  await waitFor(() => expect(getSentTexts()).toEqual(['uno']));

  serveChannel();
  api.socket.dropConnections();

  await waitForTexts(['uno', 'dos']);
  expect(getSentTexts()).toEqual(['uno', 'uno', 'dos']);
});

test('a reconnection resends a message that an outage failed, and no refused one', async () => {
  const {storeSentMessage} = serveChannel();
  // The refusal removes the composer, so it answers the last message.
  api.socket.handle('message:send', ({text}) => ({
    error: {code: text === 'dos' ? 'user_blocked' : 'unavailable', message: ''},
  }));
  await renderTradeRoom(api, trade);
  await sendText('uno');
  await sendText('dos');
  await waitFor(() =>
    expect(screen.getAllByText(/^No se envió/)).toHaveLength(2),
  );

  api.socket.handle('message:send', storeSentMessage);
  api.socket.dropConnections();

  await waitForTexts(['uno']);
  expect(getSentTexts()).toEqual(['uno', 'dos', 'uno']);
});

test('retrying a failed message reuses its id', async () => {
  const {storeSentMessage} = serveChannel();
  api.socket.handle('message:send', () => ({
    error: {code: 'rate_limited', message: ''},
  }));
  await renderTradeRoom(api, trade);
  await sendText('Hola');
  await screen.findByText('No se envió');

  api.socket.handle('message:send', storeSentMessage);
  await pressButton('Reintentar');

  await waitForTexts(['Hola']);
  const [first, second] = api.socket.getPayloads('message:send');
  expect(second).toEqual(first);
});

test('sending is disabled without a connection, and the draft stays', async () => {
  const {services} = await renderTradeRoom(api, trade);
  fireEvent.changeText(screen.getByLabelText('Mensaje'), 'Hola');

  act(() => services.connectivity.setConnected(false));

  expect(await findButton('Enviar')).toBeDisabled();
  expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue('Hola');
});

test.each([
  [1000, false],
  [1001, true],
])(
  'a draft of %d code points disables sending: %s',
  async (length, expected) => {
    await renderTradeRoom(api, trade);

    fireEvent.changeText(screen.getByLabelText('Mensaje'), '🃏'.repeat(length));

    const actual = (await findButton('Enviar')).props.accessibilityState
      .disabled;
    expect(actual).toBe(expected);
  },
);

test('reconnecting fetches every missed page', async () => {
  const {addMessage} = serveChannel(['a']);
  await renderTradeRoom(api, trade);
  await waitForTexts(['a']);

  api.socket.dropConnections();
  ['b', 'c', 'd', 'e', 'f'].forEach(text => addMessage({text}));

  await waitForTexts(['a', 'b', 'c', 'd', 'e', 'f']);
});

test('a sequence gap fetches the missing message', async () => {
  const {addMessage} = serveChannel(['a']);
  await renderTradeRoom(api, trade);
  await waitForTexts(['a']);

  addMessage({text: 'b'});
  api.socket.emit('message:new', addMessage({text: 'c'}));

  await waitForTexts(['a', 'b', 'c']);
});

test('scrolling back loads older messages', async () => {
  serveChannel(['a', 'b', 'c', 'd', 'e']);
  await renderTradeRoom(api, trade);
  await waitForTexts(['c', 'd', 'e']);

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await waitForTexts(['a', 'b', 'c', 'd', 'e']);
});

test('a failed load can be retried', async () => {
  api.handle('GET /chats/:id', () => buildErrorResponse(500, 'internal_error'));
  await renderTradeRoom(api, trade);
  const retryButton = await findButton('Reintentar');

  serveChannel(['a']);
  fireEvent.press(retryButton);

  await waitForTexts(['a']);
});

test('a flagged message is shown with a warning', async () => {
  serveChannel().addMessage({text: '612 345 678', isFlagged: true});

  await renderTradeRoom(api, trade);

  expect(await screen.findByText('612 345 678')).toBeOnTheScreen();
  expect(
    screen.getByText(/Mantén el trato dentro de Trocarta/),
  ).toBeOnTheScreen();
});

test('trade events appear in the thread', async () => {
  serveChannel().addMessage({kind: 'accepted', text: ''});

  await renderTradeRoom(api, trade);

  expect(
    await screen.findByText('Diego aceptó la propuesta. Cartas reservadas.'),
  ).toBeOnTheScreen();
});

test('each day gets one separator', async () => {
  const {addMessage} = serveChannel();
  [-24 * 60, 0, 0].forEach(offsetMinutes =>
    addMessage({createdAt: getTimeFromNow(offsetMinutes)}),
  );

  await renderTradeRoom(api, trade);

  expect(
    await screen.findAllByRole('heading', {name: /^(Hoy|Ayer)$/}),
  ).toHaveLength(2);
});

test('a quick reply is sent with one tap', async () => {
  serveChannel();
  await renderTradeRoom(api, trade);

  await pressButton('Ya llegué');

  await waitForTexts(['Ya llegué']);
});

test("the partner's message ends the typing indicator", async () => {
  const {addMessage} = serveChannel();
  await renderTradeRoom(api, trade);
  api.socket.emit('typing', {channelId});
  await screen.findByText('escribiendo…');

  api.socket.emit('message:new', addMessage({text: 'a'}));

  await waitForTexts(['a']);
  expect(screen.queryByText('escribiendo…')).toBeNull();
});

test('visible messages are marked as read', async () => {
  serveChannel(['a', 'b']);

  await renderTradeRoom(api, trade);

  await waitFor(() =>
    expect(api.getRequests('POST /chats/:id/read').at(-1)?.body).toEqual({
      sequence: 2,
    }),
  );
});

test('a screen reader announces an arriving message and no history', async () => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  const {addMessage} = serveChannel(['a']);
  await renderTradeRoom(api, trade);
  await waitForTexts(['a']);

  api.socket.emit('message:new', addMessage({text: 'b'}));

  await waitFor(() => expect(announce.mock.calls).toEqual([['Diego: b']]));
});
