import {isAnyOf, type UnknownAction} from '@reduxjs/toolkit';
import {selectIsSocketReady} from '../connection/connectionSlice';
import {
  messageReceived,
  socketReady,
  typingReceived,
} from '../connection/socketActions';
import {selectSignedInUserId} from '../session/sessionSlice';
import type {AppStartListening, AppThunk, RootState} from '../types';
import {
  chatActions,
  selectChannels,
  selectOutbox,
  type ChatChannel,
} from './chatSlice';
import {deliverMessage, joinChannel, syncChannel} from './chatThunks';

/** Longer than the interval at which a typing user emits `typing`. */
const TYPING_TIMEOUT_MS = 4000;

function getOpenChannels(state: RootState): ChatChannel[] {
  return Object.values(selectChannels(state)).filter(
    (channel): channel is ChatChannel =>
      channel !== undefined && channel.openCount > 0,
  );
}

function findStaleChannel(state: RootState) {
  return getOpenChannels(state).find(channel => channel.isStale);
}

function findDeliverableMessage(state: RootState) {
  return selectIsSocketReady(state)
    ? selectOutbox(state).find(message => message.error === null)
    : undefined;
}

/** Runs `processItem` on one item at a time, for as long as `findItem` finds one in the state. */
function startSerialWorker<Item>(
  startListening: AppStartListening,
  findItem: (state: RootState) => Item | undefined,
  processItem: (item: Item) => AppThunk<Promise<void>>,
) {
  // `unsubscribe()` would not do: an outer dispatch still runs its snapshot of the listeners.
  let isRunning = false;
  startListening({
    predicate: (_action, state) => !isRunning && findItem(state) !== undefined,
    effect: async (_action, {dispatch, getState}) => {
      isRunning = true;
      try {
        for (
          let item = findItem(getState());
          item !== undefined;
          item = findItem(getState())
        ) {
          await dispatch(processItem(item));
        }
      } finally {
        isRunning = false;
      }
    },
  });
}

export function registerChatListeners(startListening: AppStartListening) {
  startSerialWorker(startListening, findStaleChannel, syncChannel);
  startSerialWorker(startListening, findDeliverableMessage, deliverMessage);

  startListening({
    matcher: isAnyOf(socketReady, chatActions.channelOpened),
    effect: (_action, {dispatch, getState}) => {
      for (const channel of getOpenChannels(getState())) {
        dispatch(joinChannel(channel.id));
      }
    },
  });

  startListening({
    actionCreator: typingReceived,
    effect: async ({payload: {channelId}}, {dispatch, getState, take}) => {
      const userId = selectSignedInUserId(getState());
      const isTypingEvent = (action: UnknownAction) =>
        typingReceived.match(action) && action.payload.channelId === channelId;
      const isPartnerMessage = (action: UnknownAction) =>
        messageReceived.match(action) &&
        action.payload.channelId === channelId &&
        action.payload.senderId !== userId;

      const next = await take(
        action => isTypingEvent(action) || isPartnerMessage(action),
        TYPING_TIMEOUT_MS,
      );
      if (next === null || isPartnerMessage(next[0])) {
        dispatch(chatActions.typingEnded({channelId}));
      }
    },
  });
}
