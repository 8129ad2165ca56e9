import * as v from 'valibot';
import {isRequestError, type RequestError} from '../../services/apiError';
import {readStoredJson} from '../../services/storedJson';
import {sessionEnded, sessionStarted} from '../session/sessionActions';
import {selectSignedInUserId} from '../session/sessionSlice';
import type {AppStartListening} from '../types';
import {chatActions} from './chatSlice';

const unsentTextSchema = v.object({
  outbox: v.array(
    v.object({
      id: v.string(),
      channelId: v.string(),
      text: v.string(),
      error: v.nullable(v.custom<RequestError>(isRequestError)),
    }),
  ),
  drafts: v.record(v.string(), v.string()),
});

const getStorageKey = (userId: string) => `unsentText:${userId}`;

/** Stores each user's send queue and drafts. Only signing out deletes them. */
export function registerChatStorageListeners(
  startListening: AppStartListening,
) {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({payload: {userId}}, {dispatch, getState, extra}) => {
      const unsentText = await readStoredJson(
        extra.platform.keyValueStorage,
        getStorageKey(userId),
        unsentTextSchema,
      );
      if (selectSignedInUserId(getState()) === userId) {
        dispatch(
          chatActions.unsentTextRestored(
            unsentText ?? {outbox: [], drafts: {}},
          ),
        );
      }
    },
  });

  startListening({
    // A write before the restore would overwrite the stored text.
    predicate: (_action, {chat}, {chat: previous}) =>
      chat.isRestored &&
      (chat.outbox !== previous.outbox || chat.drafts !== previous.drafts),
    effect: async (_action, {getState, extra: {platform}}) => {
      const userId = selectSignedInUserId(getState());
      const {outbox, drafts} = getState().chat;
      if (userId !== null) {
        await platform.keyValueStorage.setItem(
          getStorageKey(userId),
          JSON.stringify({outbox, drafts}),
        );
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({payload: {userId, reason}}, {extra: {platform}}) => {
      if (reason === 'signedOut') {
        await platform.keyValueStorage.removeItem(getStorageKey(userId));
      }
    },
  });
}
