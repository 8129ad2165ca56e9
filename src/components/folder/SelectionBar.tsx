import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import type {CardSelection} from '../../hooks/useCardSelection';
import {useFolderName} from '../../hooks/useFolderName';
import {useToast} from '../../hooks/useToast';
import {getFolderKey} from '../../services/collection/browsing';
import type {CollectionItem} from '../../services/collection/types';
import {
  deleteCards,
  moveCards,
  placeCards,
  restoreCards,
} from '../../store/collection/bulkEditThunks';
import {selectFolders} from '../../store/collection/selectors';
import ActionBar from '../shared/ActionBar';
import ActionMenu from '../shared/ActionMenu';
import ConfirmDialog from '../shared/ConfirmDialog';
import PublishSheet from './PublishSheet';
import SelectionAction from './SelectionAction';

interface SelectionBarProps {
  selection: CardSelection;
}

function SelectionBar({selection}: SelectionBarProps) {
  const {selectedItems, setSelection, endSelection} = selection;
  const {t} = useTranslation(['collection', 'common']);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const folders = useAppSelector(selectFolders);
  const getFolderName = useFolderName();
  const [overlay, setOverlay] = useState<'move' | 'publish' | 'delete' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);

  const ids = selectedItems.map(({id}) => id);
  const isDisabled = ids.length === 0;
  const reservedCount = selectedItems.filter(
    item => item.reservedQty > 0,
  ).length;
  const deletableCount = ids.length - reservedCount;
  const reservedText =
    reservedCount > 0 ? t('selection.reserved', {count: reservedCount}) : '';

  function handleMove(folderId: string | null) {
    const placements = dispatch(moveCards(ids, folderId));
    const folder = getFolderName(getFolderKey(folderId));
    if (placements.length === 0) {
      const message = t('selection.alreadyThere', {count: ids.length, folder});
      toast.showToast({message, tone: 'info'});
      return;
    }
    endSelection();
    toast.showToast({
      message: t('selection.moved', {count: placements.length, folder}),
      onUndo: () => dispatch(placeCards(placements)),
    });
  }

  function requestDelete() {
    if (deletableCount === 0) {
      toast.showToast({message: reservedText, tone: 'info'});
    } else {
      setOverlay('delete');
    }
  }

  function handleDelete() {
    const deletedCards = dispatch(deleteCards(ids));
    endSelection();
    toast.showToast({
      message: t('selection.deleted', {count: deletedCards.length}),
      onUndo: () => dispatch(restoreCards(deletedCards)),
    });
  }

  function closePublishSheet(remainingItems: CollectionItem[]) {
    closeOverlay();
    if (remainingItems.length === 0) {
      endSelection();
    } else {
      setSelection(remainingItems);
    }
  }

  const destinationIds = [...folders.map(({id}) => id), null];

  return (
    <>
      <ActionBar direction="row">
        <SelectionAction
          icon="folder-move-outline"
          label={t('selection.move')}
          isDisabled={isDisabled}
          onPress={() => setOverlay('move')}
        />
        <SelectionAction
          icon="storefront-outline"
          label={t('selection.publish')}
          isDisabled={isDisabled}
          onPress={() => setOverlay('publish')}
        />
        <SelectionAction
          icon="trash-can-outline"
          color="error"
          label={t('common:actions.delete')}
          isDisabled={isDisabled}
          onPress={requestDelete}
        />
      </ActionBar>
      <ActionMenu
        isVisible={overlay === 'move'}
        onClose={closeOverlay}
        title={t('selection.moveTitle')}
        actions={destinationIds.map(folderId => ({
          label: getFolderName(getFolderKey(folderId)),
          icon: folderId === null ? 'folder-off-outline' : 'folder-outline',
          onPress: () => handleMove(folderId),
        }))}
      />
      <PublishSheet
        isVisible={overlay === 'publish'}
        items={selectedItems}
        onClose={closePublishSheet}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title={t('selection.deleteTitle', {count: deletableCount})}
        message={`${t('selection.deleteMessage')} ${reservedText}`.trim()}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={handleDelete}
        onCancel={closeOverlay}
      />
    </>
  );
}

export default SelectionBar;
