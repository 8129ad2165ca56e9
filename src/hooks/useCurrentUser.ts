import type {User} from '../services/generatedApi';
import {selectCurrentUser} from '../store/session/sessionSlice';
import {useAppSelector} from './useAppSelector';

/** The latest known user, from the cache while offline. For signed-in screens only. */
export function useCurrentUser(): User {
  const user = useAppSelector(selectCurrentUser);
  if (user === null) {
    throw new Error('useCurrentUser needs a signed-in user');
  }
  return user;
}
