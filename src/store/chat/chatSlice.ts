import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isRetryableError, type RequestError} from '../../services/apiError';
import type {
  Message,
  MessagePage,
  NewMessage,
} from '../../services/generatedApi';
import {
  messageReceived,
  socketReady,
  typingReceived,
} from '../connection/socketActions';
import {getLastContiguousSequence, mergeMessages} from './messageSequence';

export interface OutgoingMessage extends NewMessage {
  /** Null while the message waits for its acknowledgement. */
  error: RequestError | null;
}

export interface ChatChannel {
  id: string;
  /** In ascending sequence order. */
  messages: Message[];
  /** No message is missing between the oldest stored one and this. Null until the first page. */
  syncedSequence: number | null;
  /** The server may hold messages after `syncedSequence`. */
  isStale: boolean;
  syncError: RequestError | null;
  historyStatus: 'available' | 'loading' | 'failed' | 'complete';
  /** The number of mounted screens that show the channel. */
  openCount: number;
  isJoined: boolean;
  isPartnerTyping: boolean;
}

/** The part of the chat that survives a restart. */
export interface UnsentText {
  /** Unacknowledged messages of every channel, in sending order. */
  outbox: OutgoingMessage[];
  drafts: Record<string, string | undefined>;
}

interface ChatState extends UnsentText {
  channels: Record<string, ChatChannel | undefined>;
  isRestored: boolean;
}

type ChannelAction<Fields = unknown> = PayloadAction<
  {channelId: string} & Fields
>;

const initialState: ChatState = {
  channels: {},
  outbox: [],
  drafts: {},
  isRestored: false,
};

function updateChannel(
  state: ChatState,
  channelId: string,
  changes: Partial<ChatChannel>,
) {
  const channel = state.channels[channelId];
  if (channel) {
    Object.assign(channel, changes);
  }
}

/** A message that the server holds was delivered, even if its acknowledgement was lost. */
function removeFromOutbox(state: ChatState, messages: Message[]) {
  const deliveredIds = new Set(messages.map(({id}) => id));
  if (state.outbox.some(({id}) => deliveredIds.has(id))) {
    state.outbox = state.outbox.filter(({id}) => !deliveredIds.has(id));
  }
}

function storeMessages(
  state: ChatState,
  channel: ChatChannel,
  messages: Message[],
) {
  channel.messages = mergeMessages(channel.messages, messages);
  if (channel.syncedSequence !== null) {
    channel.syncedSequence = getLastContiguousSequence(
      channel.messages,
      channel.syncedSequence,
    );
  }
  removeFromOutbox(state, messages);
}

function storeLiveMessage(
  state: ChatState,
  {payload: message}: PayloadAction<Message>,
) {
  const channel = state.channels[message.channelId];
  if (channel) {
    storeMessages(state, channel, [message]);
    channel.isStale ||= message.sequence > (channel.syncedSequence ?? 0);
  } else {
    removeFromOutbox(state, [message]);
  }
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    channelOpened(state, {payload: {channelId}}: ChannelAction) {
      const channel = (state.channels[channelId] ??= {
        id: channelId,
        messages: [],
        syncedSequence: null,
        isStale: true,
        syncError: null,
        historyStatus: 'complete',
        openCount: 0,
        isJoined: false,
        isPartnerTyping: false,
      });
      channel.openCount += 1;
      channel.isStale = true;
    },
    channelClosed(state, {payload}: ChannelAction) {
      const channel = state.channels[payload.channelId];
      if (channel) {
        channel.openCount -= 1;
      }
    },
    channelJoined(state, {payload}: ChannelAction) {
      updateChannel(state, payload.channelId, {isJoined: true});
    },

    syncRequested(state, {payload}: ChannelAction) {
      updateChannel(state, payload.channelId, {isStale: true});
    },
    syncStarted(state, {payload}: ChannelAction) {
      updateChannel(state, payload.channelId, {
        isStale: false,
        syncError: null,
      });
    },
    syncPageReceived(
      state,
      {payload: {channelId, page}}: ChannelAction<{page: MessagePage}>,
    ) {
      const channel = state.channels[channelId];
      if (!channel) {
        return;
      }
      // The first page is the latest one, so its cursor points to older messages.
      if (page.nextCursor !== null && channel.syncedSequence === null) {
        channel.historyStatus = 'available';
      } else if (page.nextCursor !== null) {
        channel.isStale = true;
      }
      channel.syncedSequence = Math.max(
        channel.syncedSequence ?? 0,
        page.items.at(-1)?.sequence ?? 0,
      );
      storeMessages(state, channel, page.items);
    },
    syncFailed(state, {payload}: ChannelAction<{error: RequestError}>) {
      updateChannel(state, payload.channelId, {syncError: payload.error});
    },

    historyRequested(state, {payload}: ChannelAction) {
      updateChannel(state, payload.channelId, {historyStatus: 'loading'});
    },
    historyPageReceived(
      state,
      {payload: {channelId, page}}: ChannelAction<{page: MessagePage}>,
    ) {
      const channel = state.channels[channelId];
      if (channel) {
        channel.historyStatus =
          page.nextCursor === null ? 'complete' : 'available';
        storeMessages(state, channel, page.items);
      }
    },
    historyFailed(state, {payload}: ChannelAction) {
      updateChannel(state, payload.channelId, {historyStatus: 'failed'});
    },

    unsentTextRestored(state, {payload}: PayloadAction<UnsentText>) {
      state.outbox.unshift(...payload.outbox);
      state.drafts = {...payload.drafts, ...state.drafts};
      state.isRestored = true;
    },
    messageQueued(state, {payload}: PayloadAction<NewMessage>) {
      state.outbox.push({...payload, error: null});
    },
    messageAcknowledged: storeLiveMessage,
    messageFailed(
      state,
      {payload}: PayloadAction<{id: string; error: RequestError}>,
    ) {
      const message = state.outbox.find(({id}) => id === payload.id);
      if (message) {
        message.error = payload.error;
      }
    },
    messageRetried(state, {payload}: PayloadAction<{id: string}>) {
      const message = state.outbox.find(({id}) => id === payload.id);
      if (message) {
        message.error = null;
      }
    },
    messageDiscarded(state, {payload}: PayloadAction<{id: string}>) {
      state.outbox = state.outbox.filter(({id}) => id !== payload.id);
    },

    draftChanged(state, {payload}: ChannelAction<{text: string}>) {
      if (payload.text === '') {
        delete state.drafts[payload.channelId];
      } else {
        state.drafts[payload.channelId] = payload.text;
      }
    },
    typingEnded(state, {payload}: ChannelAction) {
      updateChannel(state, payload.channelId, {isPartnerTyping: false});
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messageReceived, storeLiveMessage)
      .addCase(typingReceived, (state, {payload}) => {
        updateChannel(state, payload.channelId, {isPartnerTyping: true});
      })
      .addCase(socketReady, state => {
        for (const channelId of Object.keys(state.channels)) {
          updateChannel(state, channelId, {isStale: true, isJoined: false});
        }
        // A server outage fails a message and then drops the socket.
        for (const message of state.outbox) {
          if (message.error !== null && isRetryableError(message.error)) {
            message.error = null;
          }
        }
      }),
  selectors: {
    selectChannel: (state, channelId: string) => state.channels[channelId],
    selectChannels: state => state.channels,
    selectOutbox: state => state.outbox,
    selectDraft: (state, channelId: string) => state.drafts[channelId] ?? '',
  },
});

export const chatActions = chatSlice.actions;
export const {selectChannel, selectChannels, selectOutbox, selectDraft} =
  chatSlice.selectors;
