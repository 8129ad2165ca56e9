import {useEffect, useState} from 'react';
import {ALL_CARDS_KEY} from '../services/collection/browsing';
import {useGetStatsQuery} from '../services/generatedApi';
import {selectFolderSummary} from '../store/collection/selectors';
import {
  refreshPrices,
  syncCollection,
} from '../store/collection/syncCollection';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';

/** Loads the statistics after the queued edits are sent, so that they match the Collection tab. */
export function useStats() {
  const dispatch = useAppDispatch();
  const [isSyncSettled, setIsSyncSettled] = useState(false);
  const {
    data: stats,
    error,
    isFetching,
    refetch,
  } = useGetStatsQuery(undefined, {
    skip: !isSyncSettled,
    refetchOnMountOrArgChange: true,
  });
  const localAmount = useAppSelector(
    state => selectFolderSummary(state, ALL_CARDS_KEY).value.amount,
  );
  const isTotalDifferent =
    stats !== undefined &&
    !isFetching &&
    Number(stats.totalValue.amount) !== Number(localAmount);

  useEffect(() => {
    dispatch(syncCollection()).then(() => setIsSyncSettled(true));
  }, [dispatch]);

  // The device's prices can be a day older than the server's.
  useEffect(() => {
    if (isTotalDifferent) {
      dispatch(refreshPrices());
    }
  }, [dispatch, isTotalDifferent]);

  return {
    stats,
    error: isFetching ? undefined : error,
    async refresh() {
      await dispatch(syncCollection());
      await refetch();
    },
  };
}
