import {skipToken} from '@reduxjs/toolkit/query';
import {
  useGetWatchStatusQuery,
  type CatalogCard,
} from '../services/generatedApi';
import {proRequired} from '../store/pro/proRequired';
import {useAppDispatch} from './useAppDispatch';
import {useCurrentUser} from './useCurrentUser';
import {usePendingAction} from './usePendingAction';
import type {ToastOptions} from './useToast';
import {useWatchActions} from './useWatchActions';

/** For a free user it sends no request, and `toggleWatch` opens Go Pro. */
export function useWatchToggle(
  card: CatalogCard,
  toastPosition?: ToastOptions['position'],
) {
  const dispatch = useAppDispatch();
  const {isPro} = useCurrentUser();
  const {watchCard, removeItem} = useWatchActions(toastPosition);
  const {currentData, isFetching} = useGetWatchStatusQuery(
    isPro ? {id: card.id} : skipToken,
  );
  // The item can belong to another printing of `card`.
  const item = currentData?.item ?? null;

  const {isPending, runAction} = usePendingAction(() => {
    if (!isPro) {
      return dispatch(proRequired({}));
    }
    return item === null ? watchCard(card) : removeItem(item);
  });

  return {
    isWatched: item !== null,
    /** Also true during the first status request, whose result decides the action. */
    isBusy: isPending || (isFetching && currentData === undefined),
    toggleWatch: runAction,
  };
}
