import {useTranslation} from 'react-i18next';
import type {AvatarEditor} from '../../hooks/useAvatarEditor';
import PhotoSourceMenu from '../photo/PhotoSourceMenu';
import type {MenuAction} from '../shared/ActionMenu';

interface AvatarMenuProps {
  editor: AvatarEditor;
  hasAvatar: boolean;
}

function AvatarMenu({editor, hasAvatar}: AvatarMenuProps) {
  const {t} = useTranslation('photos');
  const removeAction: MenuAction = {
    label: t('avatar.remove'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: editor.removeAvatar,
  };

  return (
    <PhotoSourceMenu
      isVisible={editor.isMenuVisible}
      onClose={editor.closeMenu}
      title={t('avatar.title')}
      maxCount={1}
      onPick={([file]) => file && editor.changeAvatar(file)}
      extraActions={hasAvatar ? [removeAction] : []}
    />
  );
}

export default AvatarMenu;
