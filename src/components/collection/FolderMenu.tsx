import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useToast} from '../../hooks/useToast';
import type {Folder} from '../../services/generatedApi';
import {deleteFolder, renameFolder} from '../../store/collection/editThunks';
import ActionMenu from '../shared/ActionMenu';
import ConfirmDialog from '../shared/ConfirmDialog';
import IconButton from '../shared/IconButton';
import FolderNameSheet from './FolderNameSheet';

interface FolderMenuProps {
  folder: Folder;
}

/** The header button of a folder, with its rename and delete flows. */
function FolderMenu({folder}: FolderMenuProps) {
  const {t} = useTranslation(['collection', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);

  function handleDelete() {
    closeOverlay();
    navigation.goBack();
    dispatch(deleteFolder(folder.id));
    showToast({message: t('folders.deleted'), tone: 'success'});
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common:actions.more')}
        onPress={() => setOverlay('menu')}
      />
      <ActionMenu
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        title={folder.name}
        actions={[
          {
            label: t('folders.rename'),
            icon: 'pencil-outline',
            onPress: () => setOverlay('rename'),
          },
          {
            label: t('folders.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <FolderNameSheet
        isVisible={overlay === 'rename'}
        folder={folder}
        onSave={name => dispatch(renameFolder(folder.id, name))}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title={t('folders.deleteTitle', {name: folder.name})}
        message={t('folders.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={handleDelete}
        onCancel={closeOverlay}
      />
    </>
  );
}

export default FolderMenu;
