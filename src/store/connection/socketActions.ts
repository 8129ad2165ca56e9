import {createAction, type Dispatch} from '@reduxjs/toolkit';
import type {SocketEvents} from '../../services/generatedApi';
import type {SocketHandlers} from '../../services/socket';

/** Follows every (re)connection: join channels and fetch what was missed. */
export const socketReady = createAction('socket/ready');
export const socketDisconnected = createAction('socket/disconnected');
export const socketFailed = createAction('socket/failed');
export const socketRejected = createAction('socket/rejected');

export const collectionChanged = createAction('socket/collectionChanged');
export const messageReceived = createAction<SocketEvents['message:new']>(
  'socket/messageReceived',
);
export const notificationReceived = createAction<
  SocketEvents['notification:new']
>('socket/notificationReceived');
export const tradeStateChanged = createAction<SocketEvents['trade:state']>(
  'socket/tradeStateChanged',
);
export const typingReceived = createAction<SocketEvents['typing']>(
  'socket/typingReceived',
);

export function createSocketHandlers(dispatch: Dispatch): SocketHandlers {
  return {
    ready: () => dispatch(socketReady()),
    disconnected: () => dispatch(socketDisconnected()),
    failed: () => dispatch(socketFailed()),
    rejected: () => dispatch(socketRejected()),
    'collection:changed': () => dispatch(collectionChanged()),
    'message:new': payload => dispatch(messageReceived(payload)),
    'notification:new': payload => dispatch(notificationReceived(payload)),
    'trade:state': payload => dispatch(tradeStateChanged(payload)),
    typing: payload => dispatch(typingReceived(payload)),
  };
}
