import {useGetUserQuery} from '../services/generatedApi';
import {useUserRatingPagesInfiniteQuery} from '../services/pagedApi';
import {useCurrentUser} from './useCurrentUser';
import {usePagedList} from './usePagedList';

export function useProfile(userId: string) {
  const currentUser = useCurrentUser();
  const isOwnProfile = userId === currentUser.id;
  // No socket event announces a received rating, so each visit refetches.
  const options = {refetchOnMountOrArgChange: true};
  const userQuery = useGetUserQuery({id: userId}, options);
  const ratings = usePagedList(
    useUserRatingPagesInfiniteQuery({id: userId}, options),
  );
  // The cached user keeps the own profile, and its link to Settings, usable offline.
  const user =
    userQuery.currentData ?? (isOwnProfile ? currentUser : undefined);

  async function refreshProfile() {
    await Promise.all([userQuery.refetch(), ratings.refresh()]);
  }

  return {
    user,
    isOwnProfile,
    error:
      user === undefined && !userQuery.isFetching ? userQuery.error : undefined,
    ratings: {...ratings, refresh: refreshProfile},
  };
}
