import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useToast} from '../../hooks/useToast';
import {
  useSaveRegionMutation,
  type Region,
  type RegionInput,
} from '../../services/generatedApi';
import {buildRegionInput} from '../../utils/region';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import RegionEditor from './RegionEditor';

interface RegionSheetProps {
  region: Region;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits and saves one of the user's regions. */
function RegionSheet({region, isVisible, onClose}: RegionSheetProps) {
  const {t} = useTranslation(['settings', 'common']);
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [saveRegion, {error, reset}] = useSaveRegionMutation();
  const [changes, setChanges] = useState<Partial<RegionInput>>({});
  const draft = {...region, ...changes};

  function closeSheet() {
    setChanges({});
    reset();
    onClose();
  }

  async function saveDraft() {
    const result = await saveRegion({
      id: region.id,
      regionInput: buildRegionInput(draft, draft.radiusKm),
    });
    if (result.error === undefined) {
      closeSheet();
      showToast({message: t('region.saved'), tone: 'success'});
    }
  }

  return (
    <BottomSheet
      title={t('region.title')}
      isVisible={isVisible}
      onClose={closeSheet}
      footer={<Button label={t('common:actions.save')} onPress={saveDraft} />}>
      <RegionEditor
        placeName={draft.name}
        radiusKm={draft.radiusKm}
        onPlaceChange={({name, lat, lng}) =>
          setChanges(previous => ({...previous, name, lat, lng}))
        }
        onRadiusChange={radiusKm =>
          setChanges(previous => ({...previous, radiusKm}))
        }
      />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
    </BottomSheet>
  );
}

export default RegionSheet;
