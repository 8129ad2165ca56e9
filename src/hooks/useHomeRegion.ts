import {findHomeRegion} from '../utils/region';
import {useCurrentUser} from './useCurrentUser';

/** For onboarded users only. */
export function useHomeRegion() {
  const user = useCurrentUser();
  const region = findHomeRegion(user);
  if (region === undefined) {
    throw new Error(`homeRegionId ${user.homeRegionId} is not in regions`);
  }
  return {region};
}
