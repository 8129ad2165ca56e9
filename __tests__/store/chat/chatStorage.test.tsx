import {act, waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import {
  chatActions,
  selectDraft,
  selectOutbox,
} from '../../../src/store/chat/chatSlice';
import {queueMessage} from '../../../src/store/chat/chatThunks';
import {endSession} from '../../../src/store/session/sessionThunks';
import {USER_ID, buildMessage} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();
const channelId = 'channel';

/** Dispatches `actions` in an app without a network, then starts a new app on the same storage. */
async function restartAfter(...actions) {
  const services = createStandInServices(api.baseUrl);
  services.connectivity.setConnected(false);
  const firstApp = await renderWithProviders(<></>, {api, services});
  await act(async () =>
    actions.forEach(action => firstApp.store.dispatch(action)),
  );
  firstApp.unmount();
  services.connectivity.setConnected(true);
  const {store} = await renderWithProviders(<></>, {api, services});
  await waitFor(() => expect(store.getState().chat.isRestored).toBe(true));
  return store;
}

const changeDraft = text => chatActions.draftChanged({channelId, text});

test('a draft survives a restart', async () => {
  const store = await restartAfter(changeDraft('Hola'));

  expect(selectDraft(store.getState(), channelId)).toBe('Hola');
});

test('a queued message is sent once after a restart, with its room closed', async () => {
  api.socket.handle('message:send', fields => ({
    message: buildMessage({...fields, senderId: USER_ID}),
  }));
  const action = queueMessage(channelId, 'Hola');

  const store = await restartAfter(action);

  await waitFor(() => expect(selectOutbox(store.getState())).toEqual([]));
  expect(api.socket.getPayloads('message:send')).toEqual([action.payload]);
});

test('signing out deletes the draft', async () => {
  const store = await restartAfter(
    changeDraft('Hola'),
    endSession('signedOut'),
  );

  expect(selectDraft(store.getState(), channelId)).toBe('');
});
