import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useToast} from '../../hooks/useToast';
import type {Folder} from '../../services/generatedApi';
import {deleteFolder, renameFolder} from '../../store/collection/editThunks';
import ActionMenu, {type MenuAction} from '../shared/ActionMenu';
import ConfirmDialog from '../shared/ConfirmDialog';
import IconButton from '../shared/IconButton';
import FolderNameSheet from './FolderNameSheet';

interface FolderMenuProps {
  folder: Folder;
  /** `header` is the folder's own screen, which closes on deletion. */
  placement?: 'header' | 'row';
  /** Listed before rename and delete. */
  extraActions?: MenuAction[];
}

/** The menu button of a folder, with its rename and delete flows. */
function FolderMenu({
  folder,
  placement = 'header',
  extraActions = [],
}: FolderMenuProps) {
  const {t} = useTranslation(['collection', 'common', 'folders']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);

  function handleDelete() {
    closeOverlay();
    if (placement === 'header') {
      navigation.goBack();
    }
    dispatch(deleteFolder(folder.id));
    showToast({message: t('folders.deleted'), tone: 'success'});
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={
          placement === 'header'
            ? t('common:actions.more')
            : t('folders:options', {name: folder.name})
        }
        onPress={() => setOverlay('menu')}
      />
      <ActionMenu
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        title={folder.name}
        actions={[
          ...extraActions,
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
