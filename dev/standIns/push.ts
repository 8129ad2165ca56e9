import {v4 as createUuid} from 'uuid';
import type {PushMessage, PushService} from '../../src/types/platformServices';

/** Like a vendor's SDK, it holds a tap that precedes the first listener: a cold start. */
export function createFakePushService(token = `fake-${createUuid()}`) {
  let launchMessage: PushMessage | null = null;
  const listeners = new Set<(message: PushMessage) => void>();
  const service: PushService = {
    registerDevice: async () => token,
    onMessage(listener) {
      listeners.add(listener);
      if (launchMessage !== null) {
        listener(launchMessage);
        launchMessage = null;
      }
      return () => listeners.delete(listener);
    },
  };
  return {
    ...service,
    token,
    deliverMessage(message: PushMessage) {
      if (listeners.size === 0 && message.wasTapped) {
        launchMessage = message;
      }
      listeners.forEach(listener => listener(message));
    },
  };
}
