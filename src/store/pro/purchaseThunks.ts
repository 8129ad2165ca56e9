import {
  getErrorCode,
  isRetryableError,
  type RequestErrorCode,
} from '../../services/apiError';
import {
  generatedApi,
  type PurchaseReceipt,
  type User,
} from '../../services/generatedApi';
import type {StoreProduct} from '../../types/platformServices';
import {getTrialDays} from '../../utils/subscription';
import {selectSignedInUserId} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {selectUnfinishedPurchase} from './purchaseSlice';
import {saveUnfinishedPurchase} from './purchaseStorage';

/** After this, only a manual restore finds a payment that was pending. */
const PENDING_TIMEOUT_MS = 7 * 24 * 60 * 60 * 1000;

/** `unfinished` leaves the details in `selectUnfinishedPurchase`. */
export type PurchaseOutcome =
  | {status: 'activated' | 'unfinished'}
  | {status: 'cancelled' | 'refused' | 'unavailable' | 'nothingToRestore'}
  | {status: 'failed'; code: RequestErrorCode};

/** Resolves with the request's error, or undefined on success. */
const submitReceipt =
  (
    userId: string,
    purchaseReceipt: PurchaseReceipt,
  ): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    // The session can change while the store's sheet is open.
    if (selectSignedInUserId(getState()) !== userId) {
      return {code: 'unauthorized', message: `user ${userId} is signed out`};
    }
    const {error} = await dispatch(
      generatedApi.endpoints.submitPurchase.initiate(
        {purchaseReceipt},
        {track: false},
      ),
    );
    return error;
  };

/** Keeps the stored receipt until the server accepts it or rejects it permanently. */
const submitPaidReceipt =
  (
    userId: string,
    receipt: PurchaseReceipt,
  ): AppThunk<Promise<PurchaseOutcome>> =>
  async dispatch => {
    const error = await dispatch(submitReceipt(userId, receipt));
    const code = error === undefined ? null : getErrorCode(error);
    if (code !== null && (code === 'unauthorized' || isRetryableError(error))) {
      return {status: 'unfinished'};
    }
    await dispatch(saveUnfinishedPurchase(userId, null));
    return code === null ? {status: 'activated'} : {status: 'failed', code};
  };

export const purchasePro =
  (user: User, product: StoreProduct): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, _getState, {platform, serverClock}) => {
    const result = await platform.billing.purchaseProduct(product.id, {
      billingAccountId: user.billingAccountId,
      withTrial: getTrialDays(user, product) > 0,
    });
    if (result.status === 'purchased') {
      const {receipt} = result;
      await dispatch(
        saveUnfinishedPurchase(user.id, {status: 'paid', receipt}),
      );
      return dispatch(submitPaidReceipt(user.id, receipt));
    }
    if (result.status === 'pending') {
      const requestedAt = serverClock.getTime();
      await dispatch(
        saveUnfinishedPurchase(user.id, {status: 'pending', requestedAt}),
      );
      return {status: 'unfinished'};
    }
    return {status: result.status};
  };

/** Submits the store account's receipts until the server accepts one. */
export const restorePro =
  (userId: string): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, _getState, {platform}) => {
    let outcome: PurchaseOutcome = {status: 'nothingToRestore'};
    for (const receipt of await platform.billing.restorePurchases()) {
      const error = await dispatch(submitReceipt(userId, receipt));
      if (error === undefined) {
        await dispatch(saveUnfinishedPurchase(userId, null));
        return {status: 'activated'};
      }
      const code = getErrorCode(error);
      if (code !== 'purchase_expired') {
        outcome = {status: 'failed', code};
      }
    }
    return outcome;
  };

/** Resubmits a paid receipt, or asks the store whether a pending payment has completed. */
export const finishPurchase =
  (): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, getState, {serverClock}) => {
    const userId = selectSignedInUserId(getState());
    const purchase = selectUnfinishedPurchase(getState());
    if (userId === null || purchase === null) {
      return {status: 'nothingToRestore'};
    }
    if (purchase.status === 'paid') {
      return dispatch(submitPaidReceipt(userId, purchase.receipt));
    }
    if (serverClock.getTime() - purchase.requestedAt > PENDING_TIMEOUT_MS) {
      await dispatch(saveUnfinishedPurchase(userId, null));
    }
    return dispatch(restorePro(userId));
  };
