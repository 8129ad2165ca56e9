import {useTranslation} from 'react-i18next';
import {useSaveRegionMutation, type Region} from '../services/generatedApi';
import {buildRegionInput, RADIUS_OPTIONS_KM} from '../utils/region';
import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';

/** Returns the action that saves the next radius of `region`, or undefined at the maximum. */
export function useRadiusWidening(region: Region) {
  const {t} = useTranslation('market');
  const [saveRegion] = useSaveRegionMutation();
  const getErrorMessage = useErrorMessage();
  const {showToast} = useToast();
  const radiusKm = RADIUS_OPTIONS_KM.find(option => option > region.radiusKm);
  if (radiusKm === undefined) {
    return undefined;
  }

  return {
    label: t('explore.widenRadius', {radiusKm}),
    async onPress() {
      const regionInput = buildRegionInput(region, radiusKm);
      const {error} = await saveRegion({id: region.id, regionInput});
      if (error) {
        showToast({tone: 'error', message: getErrorMessage(error)});
      }
    },
  };
}
