import {v4 as createUuid} from 'uuid';
import {isRequestError, type RequestError} from '../../services/apiError';
import {
  generatedApi,
  type ListMessagesApiArg,
  type MessagePage,
} from '../../services/generatedApi';
import type {SocketResult} from '../../services/socket';
import {selectIsSocketReady} from '../connection/connectionSlice';
import type {AppThunk} from '../types';
import {
  chatActions,
  selectChannel,
  selectDraft,
  type ChatChannel,
  type OutgoingMessage,
} from './chatSlice';

type PageResult = {page: MessagePage} | {error: RequestError};

const fetchMessagePage =
  (request: ListMessagesApiArg): AppThunk<Promise<PageResult>> =>
  async dispatch => {
    const {data, error} = await dispatch(
      generatedApi.endpoints.listMessages.initiate(request, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (data !== undefined && error === undefined) {
      return {page: data};
    }
    return {
      error: isRequestError(error)
        ? error
        : {code: 'network', message: 'listMessages was aborted'},
    };
  };

/** Fetches the page after `syncedSequence`, or the latest page of a new channel. */
export const syncChannel =
  ({id: channelId, syncedSequence}: ChatChannel): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(chatActions.syncStarted({channelId}));
    const result = await dispatch(
      fetchMessagePage({id: channelId, after: syncedSequence ?? undefined}),
    );
    dispatch(
      'page' in result
        ? chatActions.syncPageReceived({channelId, ...result})
        : chatActions.syncFailed({channelId, ...result}),
    );
  };

export const loadOlderMessages =
  (channelId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const channel = selectChannel(getState(), channelId);
    if (
      channel?.historyStatus !== 'available' &&
      channel?.historyStatus !== 'failed'
    ) {
      return;
    }
    dispatch(chatActions.historyRequested({channelId}));
    const result = await dispatch(
      fetchMessagePage({id: channelId, before: channel.messages[0]?.sequence}),
    );
    dispatch(
      'page' in result
        ? chatActions.historyPageReceived({channelId, ...result})
        : chatActions.historyFailed({channelId}),
    );
  };

/** Does nothing if the current connection has joined `channelId` already. */
export const joinChannel =
  (channelId: string): AppThunk<Promise<SocketResult>> =>
  async (dispatch, getState, {socket}) => {
    if (selectChannel(getState(), channelId)?.isJoined) {
      return {};
    }
    const result = await socket.emitWithAck('join', {channelId});
    if (!result.error) {
      dispatch(chatActions.channelJoined({channelId}));
    }
    return result;
  };

export function queueMessage(channelId: string, text: string) {
  return chatActions.messageQueued({id: createUuid(), channelId, text});
}

/** Reads the draft from the store, so a second tap before the next render sends nothing. */
export const queueDraft =
  (channelId: string): AppThunk =>
  (dispatch, getState) => {
    const text = selectDraft(getState(), channelId).trim();
    if (text !== '') {
      dispatch(chatActions.draftChanged({channelId, text: ''}));
      dispatch(queueMessage(channelId, text));
    }
  };

/** A message interrupted by a disconnection stays queued; the server deduplicates it by `id`. */
export const deliverMessage =
  ({id, channelId, text}: OutgoingMessage): AppThunk<Promise<void>> =>
  async (dispatch, getState, {socket}) => {
    const joinResult = await dispatch(joinChannel(channelId));
    const {message, error} = joinResult.error
      ? joinResult
      : await socket.emitWithAck('message:send', {id, channelId, text});
    if (message) {
      dispatch(chatActions.messageAcknowledged(message));
    } else if (selectIsSocketReady(getState())) {
      dispatch(
        chatActions.messageFailed({
          id,
          error: error ?? {
            code: 'internal_error',
            message: 'message:send ack has no message',
          },
        }),
      );
    }
  };
