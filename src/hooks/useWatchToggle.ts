import {skipToken} from '@reduxjs/toolkit/query';
import {
  generatedApi,
  useListWatchedPrintingsQuery,
  type CatalogCard,
} from '../services/generatedApi';
import {useAppDispatch} from './useAppDispatch';
import {useCurrentUser} from './useCurrentUser';
import {usePendingAction} from './usePendingAction';
import {useProAction} from './useProAction';
import {useWatchActions} from './useWatchActions';

export interface WatchToggleOptions {
  /** For a row of a list: its `getWatchBatchIds`. */
  batchIds?: string;
}

/** For a free user it sends no request, and `toggleWatch` opens Go Pro, then resumes after a purchase. */
export function useWatchToggle(
  card: CatalogCard,
  {batchIds = card.id}: WatchToggleOptions = {},
) {
  const dispatch = useAppDispatch();
  const {isPro} = useCurrentUser();
  const {watchCard, removeItem} = useWatchActions();
  const {runWithPro} = useProAction(watchUnlessWatched);
  const {currentData, isFetching} = useListWatchedPrintingsQuery(
    isPro ? {ids: batchIds} : skipToken,
  );
  // The item can belong to another printing of `card`.
  const item =
    currentData?.items.find(({catalogCardId}) => catalogCardId === card.id)
      ?.item ?? null;

  /** A returning subscriber can already watch the card, with options that saving would reset. */
  async function watchUnlessWatched(watchedCard: CatalogCard) {
    const {data} = await dispatch(
      generatedApi.endpoints.getWatchStatus.initiate(
        {id: watchedCard.id},
        {subscribe: false},
      ),
    );
    if (!data?.item) {
      await watchCard(watchedCard);
    }
  }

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
