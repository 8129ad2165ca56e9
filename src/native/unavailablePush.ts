import type {PushService} from '../types/platformServices';

/** The app has no push vendor. Notifications still reach the inbox and the socket. */
export const unavailablePushService: PushService = {
  registerDevice: async () => null,
  onMessage: () => () => undefined,
};
