import {useState} from 'react';
import {
  type Listing,
  type Rating,
  useGetUserQuery,
} from '../services/generatedApi';
import {
  useUserListingPagesInfiniteQuery,
  useUserRatingPagesInfiniteQuery,
} from '../services/pagedApi';
import {useCurrentUser} from './useCurrentUser';
import {useIsUserBlocked} from './useIsUserBlocked';
import {type PagedList, usePagedList} from './usePagedList';

export type ProfileSection = 'listings' | 'reviews';

export function useProfile(userId: string) {
  const currentUser = useCurrentUser();
  const isOwnProfile = userId === currentUser.id;
  const isBlocked = useIsUserBlocked(userId);
  const [section, setSection] = useState<ProfileSection>(
    isOwnProfile ? 'reviews' : 'listings',
  );
  // No socket event announces a rating or a listing, so each visit refetches.
  const options = {refetchOnMountOrArgChange: true};
  const userQuery = useGetUserQuery({id: userId}, options);
  const ratings = usePagedList(
    useUserRatingPagesInfiniteQuery({id: userId}, options),
  );
  const listings = usePagedList(
    useUserListingPagesInfiniteQuery(
      {id: userId},
      {...options, skip: isOwnProfile},
    ),
  );
  const list: PagedList<Listing | Rating> =
    section === 'listings' ? listings : ratings;
  // The cached user keeps the own profile, and its link to Settings, usable offline.
  const user =
    userQuery.currentData ?? (isOwnProfile ? currentUser : undefined);

  async function refreshProfile() {
    await Promise.all([
      userQuery.refetch(),
      ratings.refresh(),
      listings.refresh(),
    ]);
  }

  return {
    user,
    isOwnProfile,
    isBlocked,
    error:
      user === undefined && !userQuery.isFetching ? userQuery.error : undefined,
    section,
    setSection,
    list: {...list, refresh: refreshProfile},
  };
}
