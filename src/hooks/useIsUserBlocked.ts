import {useEffect} from 'react';
import {useBlockedUserPagesInfiniteQuery} from '../services/pagedApi';
import {useCurrentUser} from './useCurrentUser';

/** Whether the signed-in user has blocked `userId`. Reads the block list until it finds them. */
export function useIsUserBlocked(userId: string): boolean {
  const currentUser = useCurrentUser();
  const {data, hasNextPage, isFetching, isError, fetchNextPage} =
    useBlockedUserPagesInfiniteQuery({}, {skip: userId === currentUser.id});
  const isBlocked =
    data?.pages.some(page => page.items.some(({id}) => id === userId)) ?? false;
  const needsNextPage = !isBlocked && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage, data]);

  return isBlocked;
}
