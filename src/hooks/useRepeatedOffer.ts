import {useCallback, useEffect, useState} from 'react';
import type {Trade} from '../services/generatedApi';
import {
  loadRepeatedOffer,
  type LoadResult,
} from '../store/offer/loadRepeatedOffer';
import type {RepeatedOffer} from '../utils/repeatedOffer';
import {useAppDispatch} from './useAppDispatch';
import {useCurrentUser} from './useCurrentUser';

/** Loads once, so that a refetch of `trade` never replaces the user's edits. `result` is null while loading. */
export function useRepeatedOffer(trade: Trade) {
  const dispatch = useAppDispatch();
  const {id: userId} = useCurrentUser();
  const [initialTrade] = useState(trade);
  const [result, setResult] = useState<LoadResult<RepeatedOffer> | null>(null);

  const reload = useCallback(async () => {
    setResult(null);
    setResult(await dispatch(loadRepeatedOffer(initialTrade, userId)));
  }, [dispatch, initialTrade, userId]);

  useEffect(() => {
    reload();
  }, [reload]);

  return {result, reload};
}
