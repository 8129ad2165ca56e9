import {skipToken} from '@reduxjs/toolkit/query';
import {
  useGetWatchStatusQuery,
  type CatalogCard,
} from '../services/generatedApi';
import {useCurrentUser} from './useCurrentUser';
import {usePendingAction} from './usePendingAction';
import {useProAction} from './useProAction';
import type {ToastOptions} from './useToast';
import {useWatchActions} from './useWatchActions';

/** For a free user it sends no request, and `toggleWatch` opens Go Pro, then resumes after a purchase. */
export function useWatchToggle(
  card: CatalogCard,
  toastPosition?: ToastOptions['position'],
) {
  const {isPro} = useCurrentUser();
  const {watchCard, removeItem} = useWatchActions(toastPosition);
  const {runWithPro} = useProAction(watchCard);
  const {currentData, isFetching} = useGetWatchStatusQuery(
    isPro ? {id: card.id} : skipToken,
  );
  // The item can belong to another printing of `card`.
  const item = (isPro ? currentData?.item : null) ?? null;

  const {isPending, runAction} = usePendingAction(() =>
    item === null ? runWithPro(card) : removeItem(item),
  );

  return {
    isWatched: item !== null,
    /** Also true during the first status request, whose result decides the action. */
    isBusy: isPending || (isFetching && currentData === undefined),
    toggleWatch: runAction,
  };
}
