import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {useCurrentUser} from '../../../src/hooks/useCurrentUser';
import {useProExpiry} from '../../../src/hooks/useProExpiry';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {buildSubscriber} from '../../support/pro';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();
const user = buildSubscriber();

function PlanName() {
  useProExpiry();
  return <Text>{useCurrentUser().isPro ? 'pro' : 'free'}</Text>;
}

async function renderAtTime(serverTime) {
  const {store} = await renderWithProviders(<PlanName />, {api, user});
  const serverClock = store.dispatch(
    (_dispatch, _getState, extra) => extra.serverClock,
  );
  api.handle('GET /me', () => NETWORK_ERROR);
  const now = Date.now();
  await act(async () =>
    serverClock.recordSample({serverTime, sentAt: now, receivedAt: now}),
  );
}

test('Pro lasts until its expiry', async () => {
  await renderAtTime(Date.parse(user.proExpiresAt) - 3_600_000);

  expect(screen.getByText('pro')).toBeOnTheScreen();
});

test('Pro ends at its expiry without a server response', async () => {
  await renderAtTime(Date.parse(user.proExpiresAt) - 20);

  expect(await screen.findByText('free')).toBeOnTheScreen();
});
