import {
  chatActions,
  selectChannel,
  selectOutbox,
} from '../src/store/chat/chatSlice';
import {queueMessage} from '../src/store/chat/chatThunks';
import {
  networkChanged,
  selectIsSocketReady,
} from '../src/store/connection/connectionSlice';
import {startHeadlessApp, type HeadlessApp} from './support/headlessApp';
import {expect, test} from './support/test';
import {seedTrade} from './support/trades';

const ROUND_COUNT = 5;
const BURST_SIZE = 4;

function buildTexts(prefix: string): string[] {
  return Array.from(
    {length: ROUND_COUNT * BURST_SIZE},
    (_, index) => `${prefix} ${index}`,
  );
}

async function waitUntil(isDone: () => boolean) {
  await expect.poll(isDone, {intervals: [1]}).toBe(true);
}

/** Drops the socket in mid-burst, before the last messages are acknowledged. */
async function sendWithDrops(
  {dispatch, getState}: HeadlessApp,
  channelId: string,
  texts: string[],
) {
  for (let start = 0; start < texts.length; start += BURST_SIZE) {
    dispatch(networkChanged(true));
    await waitUntil(() => selectIsSocketReady(getState()));
    const [firstText, ...otherTexts] = texts.slice(start, start + BURST_SIZE);
    dispatch(queueMessage(channelId, firstText));
    await waitUntil(() => selectOutbox(getState()).length === 0);
    otherTexts.forEach(text => dispatch(queueMessage(channelId, text)));
    await new Promise(setImmediate);
    expect(selectOutbox(getState())).not.toHaveLength(0);
    dispatch(networkChanged(false));
  }
  dispatch(networkChanged(true));
  await waitUntil(() => selectOutbox(getState()).length === 0);
}

function getTexts(messages): string[] {
  return messages.filter(({kind}) => kind === 'text').map(({text}) => text);
}

test('socket drops during a burst lose, repeat and reorder no message', async () => {
  const {owner, proposer, trade} = await seedTrade('proposed');
  const channelId = trade.chatChannelId;
  const apps = await Promise.all([
    startHeadlessApp(owner),
    startHeadlessApp(proposer),
  ]);
  const ownerTexts = buildTexts('owner');
  const proposerTexts = buildTexts('proposer');
  apps.forEach(app => app.dispatch(chatActions.channelOpened({channelId})));

  try {
    await Promise.all([
      sendWithDrops(apps[0], channelId, ownerTexts),
      sendWithDrops(apps[1], channelId, proposerTexts),
    ]);

    const storedTexts = getTexts(
      (await owner.api.get(`/chats/${channelId}`)).items,
    );
    expect(storedTexts.filter(text => text.startsWith('owner'))).toEqual(
      ownerTexts,
    );
    expect(storedTexts.filter(text => text.startsWith('proposer'))).toEqual(
      proposerTexts,
    );
    for (const {getState} of apps) {
      await expect
        .poll(() => getTexts(selectChannel(getState(), channelId).messages))
        .toEqual(storedTexts);
    }
  } finally {
    apps.forEach(app => app.dispatch(networkChanged(false)));
  }
});
