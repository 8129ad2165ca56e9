import {v4 as createUuid} from 'uuid';
import type {PurchaseReceipt} from '../../src/services/generatedApi';
import type {
  BillingService,
  StoreProduct,
} from '../../src/types/platformServices';

export const BILLING_ANSWERS = [
  'grant',
  'refuse',
  'cancel',
  'pending',
  'unavailable',
] as const;

export type BillingAnswer = (typeof BILLING_ANSWERS)[number];

const DAY_MS = 24 * 60 * 60 * 1000;
const PAID_PERIOD_DAYS = 30;
const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

const PRODUCT: StoreProduct = {
  id: 'trocarta_pro_monthly',
  localizedPrice: '3,99 €',
  period: 'month',
  trialDays: 7,
};

const FAILURE_STATUS_BY_ANSWER = {
  refuse: 'refused',
  cancel: 'cancelled',
  pending: 'pending',
  unavailable: 'unavailable',
} as const;

interface FakeBillingOptions {
  /** Purchases that the store account already owns. */
  initialReceipts?: PurchaseReceipt[];
  onReceiptsChange?: (receipts: PurchaseReceipt[]) => void;
  /** Epoch milliseconds from which a subscription runs. */
  getTime?: () => Promise<number>;
}

/** Only the dev server accepts its receipts. A pending purchase completes when the answer becomes `grant`. */
export function createFakeBillingService({
  initialReceipts = [],
  onReceiptsChange,
  getTime = async () => Date.now(),
}: FakeBillingOptions = {}) {
  let answer: BillingAnswer = 'grant';
  let receipts = initialReceipts;
  let pendingReceipt: PurchaseReceipt | null = null;

  function recordReceipt(receipt: PurchaseReceipt) {
    receipts = [...receipts, receipt];
    onReceiptsChange?.(receipts);
  }

  const service: BillingService = {
    getStatus: async () =>
      answer === 'unavailable'
        ? {isAvailable: false}
        : {isAvailable: true, managementUrl: MANAGEMENT_URL},
    getProducts: async () => (answer === 'unavailable' ? [] : [PRODUCT]),
    restorePurchases: async () => receipts,
    async purchaseProduct(productId, {billingAccountId, withTrial}) {
      const days = withTrial ? PRODUCT.trialDays : PAID_PERIOD_DAYS;
      const receipt: PurchaseReceipt = {
        store: 'google_play',
        receipt: JSON.stringify({
          purchaseId: createUuid(),
          productId,
          billingAccountId,
          isTrial: withTrial,
          expiresAt: new Date((await getTime()) + days * DAY_MS).toISOString(),
        }),
      };
      if (answer === 'grant') {
        recordReceipt(receipt);
        return {status: 'purchased', receipt};
      }
      pendingReceipt = answer === 'pending' ? receipt : null;
      return {status: FAILURE_STATUS_BY_ANSWER[answer]};
    },
  };

  return {
    ...service,
    setAnswer(newAnswer: BillingAnswer) {
      answer = newAnswer;
      const completedReceipt = pendingReceipt;
      if (answer === 'grant' && completedReceipt !== null) {
        pendingReceipt = null;
        recordReceipt(completedReceipt);
      }
    },
  };
}
