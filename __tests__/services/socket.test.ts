import {waitFor} from '@testing-library/react-native';
import {
  createSocketHandlers,
  messageReceived,
  socketReady,
} from '../../src/store/connection/socketActions';
import {createSocketService} from '../../src/services/socket';
import {buildMessage} from '../support/factories';
import {setUpFakeApi} from '../support/fakeApi';

const api = setUpFakeApi();
const CHANNEL = {channelId: 'channel'};
let socket;
let actions;

beforeEach(() => {
  const recordedActions = [];
  actions = recordedActions;
  socket = createSocketService({
    baseUrl: api.baseUrl,
    getToken: () => 'token',
    handlers: createSocketHandlers(action => recordedActions.push(action)),
  });
});

afterEach(() => socket.disconnect());

function waitUntilReady(readyCount = 1) {
  return waitFor(() =>
    expect(actions.filter(socketReady.match)).toHaveLength(readyCount),
  );
}

test('an event emitted before ready fails and is never sent', async () => {
  socket.connect();

  const actual = await socket.emitWithAck('join', {channelId: 'early'});
  await waitUntilReady();
  await socket.emitWithAck('join', CHANNEL);

  expect(actual.error.code).toBe('network');
  expect(api.socket.getPayloads('join')).toEqual([CHANNEL]);
});

test('an acknowledgement is returned', async () => {
  const expected = {message: buildMessage()};
  api.socket.handle('message:send', () => expected);
  socket.connect();
  await waitUntilReady();

  const actual = await socket.emitWithAck('message:send', CHANNEL);

  expect(actual).toEqual(expected);
});

test('a drop fails a pending acknowledgement', async () => {
  api.socket.handle('join', () => {
    api.socket.dropConnections();
    return new Promise(() => undefined);
  });
  socket.connect();
  await waitUntilReady();

  const actual = await socket.emitWithAck('join', CHANNEL);

  expect(actual.error.code).toBe('network');
});

test('an incoming message becomes an action', async () => {
  const message = buildMessage();
  socket.connect();
  await waitUntilReady();

  api.socket.emit('message:new', message);

  await waitFor(() => expect(actions).toContainEqual(messageReceived(message)));
});

test('the socket reconnects after a drop', async () => {
  socket.connect();
  await waitUntilReady();

  api.socket.dropConnections();
  await waitUntilReady(2);

  expect(await socket.emitWithAck('join', CHANNEL)).toEqual({});
});
