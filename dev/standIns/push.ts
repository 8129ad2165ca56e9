import {v4 as createUuid} from 'uuid';
import type {PushMessage, PushService} from '../../src/types/platformServices';

export function createFakePushService() {
  const token = `fake-${createUuid()}`;
  const listeners = new Set<(message: PushMessage) => void>();
  const service: PushService = {
    registerDevice: async () => token,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...service,
    token,
    deliverMessage(message: PushMessage) {
      listeners.forEach(listener => listener(message));
    },
  };
}
