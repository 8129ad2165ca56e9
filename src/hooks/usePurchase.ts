import {useState} from 'react';
import {selectUnfinishedPurchase} from '../store/pro/purchaseSlice';
import {saveUnfinishedPurchase} from '../store/pro/purchaseStorage';
import {
  finishPurchase,
  type PurchaseOutcome,
  purchasePro,
  restorePro,
} from '../store/pro/purchaseThunks';
import type {AppThunk} from '../store/types';
import type {StoreProduct} from '../types/platformServices';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';
import {useCurrentUser} from './useCurrentUser';
import {usePlatform} from './usePlatform';

/** `outcome` is the result of the last operation, and null while one runs. */
export function usePurchase(product: StoreProduct) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const {crashReporter} = usePlatform();
  const unfinishedPurchase = useAppSelector(selectUnfinishedPurchase);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runOperation(operation: AppThunk<Promise<PurchaseOutcome>>) {
    setOutcome(null);
    setIsBusy(true);
    try {
      setOutcome(await dispatch(operation));
    } catch (error) {
      crashReporter.reportError(error);
      setOutcome({status: 'unavailable'});
    }
    setIsBusy(false);
  }

  return {
    outcome,
    isBusy,
    unfinishedStatus: unfinishedPurchase?.status ?? null,
    startPurchase: () => runOperation(purchasePro(user, product)),
    restorePurchase: () => runOperation(restorePro(user.id)),
    retryActivation: () => runOperation(finishPurchase()),
    discardPendingPayment() {
      setOutcome(null);
      dispatch(saveUnfinishedPurchase(user.id, null));
    },
  };
}
