import {useEffect} from 'react';
import {AppState} from 'react-native';
import {expirePro} from '../store/pro/expirePro';
import {selectCurrentUser} from '../store/session/sessionSlice';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';
import {useAppServices} from './useAppServices';

/** A delay above 2^31 - 1 ms overflows and fires at once. */
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

/** Ends Pro when the server's clock reaches `proExpiresAt`. */
export function useProExpiry(): void {
  const dispatch = useAppDispatch();
  const {serverClock} = useAppServices();
  const expiresAt = useAppSelector(state => {
    const user = selectCurrentUser(state);
    return user?.isPro ? user.proExpiresAt : null;
  });

  useEffect(() => {
    if (expiresAt === null) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const checkExpiry = () => {
      clearTimeout(timer);
      const remainingMs = Date.parse(expiresAt) - serverClock.getTime();
      if (remainingMs <= 0) {
        dispatch(expirePro());
      } else {
        timer = setTimeout(
          checkExpiry,
          Math.min(remainingMs, MAX_TIMER_DELAY_MS),
        );
      }
    };
    checkExpiry();
    const unsubscribeFromClock = serverClock.subscribe(checkExpiry);
    // Timers are suspended in the background.
    const appStateSubscription = AppState.addEventListener(
      'change',
      checkExpiry,
    );
    return () => {
      clearTimeout(timer);
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [dispatch, expiresAt, serverClock]);
}
