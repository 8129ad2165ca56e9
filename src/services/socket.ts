import {io, type Socket} from 'socket.io-client';
import type {RequestError} from './apiError';
import type {Message, SocketEvents} from './generatedApi';
import {REQUEST_TIMEOUT_MS} from './httpClient';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

type AcknowledgedEvent = 'join' | 'message:send';

interface ServerEvents {
  ready: () => void;
  'collection:changed': () => void;
  'message:new': (payload: SocketEvents['message:new']) => void;
  'notification:new': (payload: SocketEvents['notification:new']) => void;
  'trade:state': (payload: SocketEvents['trade:state']) => void;
  typing: (payload: SocketEvents['typing']) => void;
}

export interface SocketHandlers extends ServerEvents {
  /** An open connection closed. */
  disconnected: () => void;
  /** A connection attempt failed. */
  failed: () => void;
  /** The server refused the token or ended the connection on purpose. */
  rejected: () => void;
}

export interface SocketResult {
  error?: RequestError;
  message?: Message;
}

export interface SocketService {
  /** Connects now unless connected, and reconnects with backoff until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Never rejects. Before `ready` it sends nothing and answers a `network` error. */
  emitWithAck<Event extends AcknowledgedEvent>(
    event: Event,
    payload: SocketEvents[Event],
  ): Promise<SocketResult>;
  /** Dropped before `ready`. */
  emitTyping(payload: SocketEvents['typing']): void;
}

export interface SocketOptions {
  baseUrl: string;
  getToken: () => string | null;
  handlers: SocketHandlers;
}

export function createSocketService({
  baseUrl,
  getToken,
  handlers,
}: SocketOptions): SocketService {
  const socket: Socket<
    ServerEvents,
    Record<string, (...args: unknown[]) => void>
  > = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: sendCredentials => sendCredentials({token: getToken()}),
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let isReady = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io-client does not retry by itself after a rejection.
  function handleRejection() {
    retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    handlers.rejected();
  }

  function disconnect() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  socket.on('ready', () => {
    isReady = true;
    handlers.ready();
  });
  socket.on('disconnect', reason => {
    isReady = false;
    handlers.disconnected();
    if (reason === 'io server disconnect') {
      handleRejection();
    }
  });
  socket.on('connect_error', () => {
    handlers.failed();
    if (!socket.active) {
      handleRejection();
    }
  });
  socket.on('collection:changed', () => handlers['collection:changed']());
  socket.on('message:new', handlers['message:new']);
  socket.on('notification:new', handlers['notification:new']);
  socket.on('trade:state', handlers['trade:state']);
  socket.on('typing', handlers.typing);

  return {
    connect() {
      if (!socket.connected) {
        // Disconnecting cancels the pending backoff delay.
        disconnect();
        socket.connect();
      }
    },

    disconnect,

    emitWithAck(event: AcknowledgedEvent, payload) {
      return new Promise(resolve => {
        if (!isReady) {
          resolve({
            error: {code: 'network', message: `${event}: socket is not ready`},
          });
          return;
        }
        socket
          .timeout(REQUEST_TIMEOUT_MS)
          .emit(
            event,
            payload,
            (error: Error | null, ack: SocketEvents['ack']) => {
              const code = isReady ? 'timeout' : 'network';
              resolve(error ? {error: {code, message: error.message}} : ack);
            },
          );
      });
    },

    emitTyping(payload) {
      if (isReady) {
        socket.emit('typing', payload);
      }
    },
  };
}
