import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useProAction} from '../../hooks/useProAction';
import {useRegionActions} from '../../hooks/useRegionActions';
import type {Region} from '../../services/generatedApi';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';
import RegionRow from './RegionRow';
import RegionSheet from './RegionSheet';

interface RegionListSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Null for all regions. */
  selectedRegionId?: string | null;
  /** Without it, a row opens its editor. */
  onSelect?: (regionId: string | null) => void;
}

/** Lists, adds, edits and deletes the user's regions. */
function RegionListSheet({
  isVisible,
  onClose,
  selectedRegionId,
  onSelect,
}: RegionListSheetProps) {
  const {t} = useTranslation('map');
  const isFocused = useIsFocused();
  const getErrorMessage = useErrorMessage();
  const {regions, homeRegionId, isPro, limits} = useCurrentUser();
  const {error, isPending, clearError, setHomeRegion, deleteRegion} =
    useRegionActions();
  const [editedRegion, setEditedRegion] = useState<Region | null>(null);
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const resumedAddition = useProAction(() => openEditor(null), 'regions');
  const isAtLimit = !isPro && regions.length >= limits.regions;
  const isSelectable = onSelect !== undefined && regions.length > 1;

  function closeSheet() {
    clearError();
    onClose();
  }

  function selectRegion(regionId: string | null) {
    onSelect?.(regionId);
    closeSheet();
  }

  function openEditor(region: Region | null) {
    setEditedRegion(region);
    setIsEditorVisible(true);
  }

  function openGoPro() {
    closeSheet();
    resumedAddition.openGoPro();
  }

  const footer = (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <AppText variant="metadata" color="secondary" align="center">
        {t(isAtLimit ? 'regions.proHint' : 'regions.homeHint')}
      </AppText>
      <Button
        variant="tinted"
        icon={isAtLimit ? 'crown-outline' : 'plus'}
        label={t('regions.add')}
        onPress={isAtLimit ? openGoPro : () => openEditor(null)}
      />
    </>
  );

  return (
    <>
      <BottomSheet
        layout="rows"
        title={t('regions.title')}
        // Each sheet is a native modal, which would cover Go Pro.
        isVisible={isVisible && isFocused && !isEditorVisible}
        onClose={closeSheet}
        footer={footer}>
        {isSelectable && (
          <ListRow
            leading={
              <IconTile icon="map-marker-multiple-outline" tone="accent" />
            }
            title={t('regions.all')}
            isSelected={selectedRegionId === null}
            onPress={() => selectRegion(null)}
          />
        )}
        {regions.map(region => (
          <RegionRow
            key={region.id}
            region={region}
            isHome={region.id === homeRegionId}
            isSelected={
              isSelectable ? region.id === selectedRegionId : undefined
            }
            isDisabled={isPending}
            onPress={() =>
              isSelectable ? selectRegion(region.id) : openEditor(region)
            }
            onEdit={() => openEditor(region)}
            onSetHome={() => setHomeRegion(region)}
            onDelete={() => deleteRegion(region)}
          />
        ))}
      </BottomSheet>
      {/* A sibling, because iOS dismisses only the inner of two nested modals that close together. */}
      <RegionSheet
        region={editedRegion}
        isVisible={isEditorVisible && isFocused}
        onClose={() => setIsEditorVisible(false)}
      />
    </>
  );
}

export default RegionListSheet;
