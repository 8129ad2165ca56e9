import type {User} from '../services/generatedApi';
import type {StoreProduct} from '../types/platformServices';

/** 0 once the account has used its trial, even if the store would offer another. */
export function getTrialDays(user: User, product: StoreProduct): number {
  return user.hasUsedTrial ? 0 : product.trialDays;
}

/** What happens to an active subscription at `proExpiresAt`. */
export function getRenewalStatus({
  subscription,
}: User): 'trialConverts' | 'renews' | 'ends' {
  if (!subscription?.willRenew) {
    return 'ends';
  }
  return subscription.isTrial ? 'trialConverts' : 'renews';
}
