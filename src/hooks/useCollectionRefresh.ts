import {
  refreshPrices,
  syncCollection,
} from '../store/collection/syncCollection';
import {useAppDispatch} from './useAppDispatch';
import {usePendingAction} from './usePendingAction';

/** The props of a pull-to-refresh control. Pulling also fetches the prices, whatever their age. */
export function useCollectionRefresh() {
  const dispatch = useAppDispatch();
  const {isPending, runAction} = usePendingAction(async () => {
    const {error} = await dispatch(syncCollection());
    if (error === null) {
      await dispatch(refreshPrices());
    }
  });
  return {refreshing: isPending, onRefresh: runAction};
}
