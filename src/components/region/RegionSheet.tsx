import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useToast} from '../../hooks/useToast';
import {useSaveRegionMutation, type Region} from '../../services/generatedApi';
import {
  buildRegionInput,
  DEFAULT_RADIUS_KM,
  type NamedPosition,
} from '../../utils/region';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import RegionEditor from './RegionEditor';

interface RegionDraft {
  place?: NamedPosition;
  radiusKm?: number;
}

interface RegionSheetProps {
  /** Null to add a region. */
  region: Region | null;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits and saves one of the user's regions. */
function RegionSheet({region, isVisible, onClose}: RegionSheetProps) {
  const {t} = useTranslation(['settings', 'common', 'map']);
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [saveRegion, {error, reset}] = useSaveRegionMutation();
  const [draft, setDraft] = useState<RegionDraft>({});
  // A retry repeats the id, so a lost response cannot create a second region.
  const [newRegionId, setNewRegionId] = useState(() => createUuid());
  const place = draft.place ?? region;
  const radiusKm = draft.radiusKm ?? region?.radiusKm ?? DEFAULT_RADIUS_KM;

  function closeSheet() {
    setDraft({});
    setNewRegionId(createUuid());
    reset();
    onClose();
  }

  async function saveDraft() {
    if (place === null) {
      return;
    }
    const result = await saveRegion({
      id: region?.id ?? newRegionId,
      regionInput: buildRegionInput(place, radiusKm),
    });
    if (result.error === undefined) {
      closeSheet();
      showToast({message: t('region.saved'), tone: 'success'});
    }
  }

  return (
    <BottomSheet
      title={region ? t('region.title') : t('map:regions.add')}
      isVisible={isVisible}
      onClose={closeSheet}
      footer={
        <>
          {error && <Banner tone="error" message={getErrorMessage(error)} />}
          <Button
            label={t('common:actions.save')}
            isDisabled={place === null}
            onPress={saveDraft}
          />
        </>
      }>
      <RegionEditor
        place={place}
        radiusKm={radiusKm}
        onPlaceChange={nextPlace =>
          setDraft(previous => ({...previous, place: nextPlace}))
        }
        onRadiusChange={nextRadiusKm =>
          setDraft(previous => ({...previous, radiusKm: nextRadiusKm}))
        }
      />
    </BottomSheet>
  );
}

export default RegionSheet;
