import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../hooks/usePlatform';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import type {PhotoSource, PickedFile} from '../../types/platformServices';
import ActionMenu, {type MenuAction} from '../shared/ActionMenu';
import ConfirmDialog from '../shared/ConfirmDialog';

interface PhotoSourceMenuProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  maxCount: number;
  /** `files` is empty when the user cancels. */
  onPick: (files: PickedFile[]) => void;
  extraActions?: MenuAction[];
}

function PhotoSourceMenu({
  maxCount,
  onPick,
  extraActions = [],
  ...menuProps
}: PhotoSourceMenuProps) {
  const {t} = useTranslation('photos');
  const {photoPicker} = usePlatform();
  const {durations} = useTheme();
  const {showToast} = useToast();
  const [isDenied, setIsDenied] = useState(false);

  async function pickPhotos(source: PhotoSource) {
    // iOS drops a picker that is presented before the menu's dismissal ends.
    await new Promise<void>(resolve =>
      setTimeout(resolve, durations.modalDismissal),
    );
    const result = await photoPicker.pickPhotos(source, maxCount);
    if (result.status === 'picked') {
      onPick(result.files);
    } else if (result.status === 'denied') {
      setIsDenied(true);
    } else {
      showToast({message: t(`unavailable.${source}`), tone: 'error'});
    }
  }

  return (
    <>
      <ActionMenu
        {...menuProps}
        actions={[
          {
            label: t('source.camera'),
            icon: 'camera-outline',
            onPress: () => pickPhotos('camera'),
          },
          {
            label: t('source.library'),
            icon: 'image-multiple-outline',
            onPress: () => pickPhotos('library'),
          },
          ...extraActions,
        ]}
      />
      <ConfirmDialog
        isVisible={isDenied}
        title={t('denied.title')}
        message={t('denied.message')}
        confirmLabel={t('denied.openSettings')}
        onConfirm={() => {
          setIsDenied(false);
          return photoPicker.openSettings();
        }}
        onCancel={() => setIsDenied(false)}
      />
    </>
  );
}

export default PhotoSourceMenu;
