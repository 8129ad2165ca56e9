import {useSaveRegionMutation} from '../services/generatedApi';
import {buildRegionInput, findHomeRegion} from '../utils/region';
import {useCurrentUser} from './useCurrentUser';
import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';

/** For onboarded users only. `saveRadius` reports its own failure. */
export function useHomeRegion() {
  const user = useCurrentUser();
  const [saveRegion] = useSaveRegionMutation();
  const getErrorMessage = useErrorMessage();
  const {showToast} = useToast();
  const region = findHomeRegion(user);
  if (region === undefined) {
    throw new Error(`homeRegionId ${user.homeRegionId} is not in regions`);
  }

  const saveRadius = async (radiusKm: number) => {
    const regionInput = buildRegionInput(region, radiusKm);
    const {error} = await saveRegion({id: region.id, regionInput});
    if (error) {
      showToast({tone: 'error', message: getErrorMessage(error)});
    }
  };

  return {region, saveRadius};
}
