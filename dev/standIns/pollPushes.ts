import type {NotificationTarget} from '../../src/services/generatedApi';
import type {Unsubscribe} from '../../src/types/platformServices';

const POLL_INTERVAL_MS = 3000;

export interface SentPush {
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Calls `listener` for each push to `token`. The dev server returns a push only once. */
export function pollPushes(
  apiBaseUrl: string,
  token: string,
  listener: (push: SentPush) => void,
): Unsubscribe {
  const url = `${apiBaseUrl}/dev/pushes?token=${encodeURIComponent(token)}`;

  async function deliverNewPushes() {
    // The dev server can be restarting; the next poll retries.
    const response = await fetch(url).catch(() => null);
    if (!response?.ok) {
      return;
    }
    const {items} = (await response.json()) as {items: SentPush[]};
    items.forEach(push => listener(push));
  }

  const timer = setInterval(deliverNewPushes, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
