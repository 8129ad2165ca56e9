import {useEffect} from 'react';
import {getRetryDelayMs} from '../services/collection/retryDelay';
import {selectFailureCount} from '../store/collection/selectors';
import {syncCollection} from '../store/collection/syncCollection';
import {selectIsNetworkAvailable} from '../store/connection/connectionSlice';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';

/** Repeats a failed sync with backoff. Without a network it waits, since reconnecting syncs. */
export function useSyncRetry(): void {
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector(selectFailureCount);
  const isNetworkAvailable = useAppSelector(selectIsNetworkAvailable);

  useEffect(() => {
    if (failureCount === 0 || !isNetworkAvailable) {
      return;
    }
    const timer = setTimeout(
      () => dispatch(syncCollection()),
      getRetryDelayMs(failureCount, Math.random()),
    );
    return () => clearTimeout(timer);
  }, [dispatch, failureCount, isNetworkAvailable]);
}
