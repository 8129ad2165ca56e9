import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildUser} from './factories';

export const PURCHASE_ROUTE = 'POST /billing/purchases';

export function buildSubscriber(subscription = {}) {
  return buildUser({
    isPro: true,
    hasUsedTrial: true,
    proExpiresAt: '2099-01-01T12:00:00Z',
    subscription: {
      store: 'google_play',
      productId: 'pro',
      isTrial: true,
      willRenew: true,
      ...subscription,
    },
  });
}

/** After a submitted receipt, `GET /me` also answers with the subscriber. */
export function acceptPurchases(api) {
  api.handle(PURCHASE_ROUTE, () => {
    api.respond('GET /me', buildSubscriber());
    return {status: 200, body: buildSubscriber()};
  });
}

export async function startTrial() {
  const button = await screen.findByRole('button', {
    name: 'Probar 7 días gratis',
  });
  await act(async () => fireEvent.press(button));
}
