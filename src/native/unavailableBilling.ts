import type {BillingService} from '../types/platformServices';

/** The app has no billing library, so a release build sells nothing. */
export const unavailableBillingService: BillingService = {
  getProducts: async () => [],
  purchaseProduct: async () => ({status: 'unavailable'}),
  restorePurchases: async () => [],
  getStatus: async () => ({isAvailable: false}),
};
