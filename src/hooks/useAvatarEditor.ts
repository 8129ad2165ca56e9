import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDeleteAvatarMutation,
  useSetAvatarMutation,
} from '../services/generatedApi';
import {uploadPhoto} from '../store/photos/uploadPhoto';
import type {PickedFile} from '../types/platformServices';
import {useAppDispatch} from './useAppDispatch';
import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';

export type AvatarEditor = ReturnType<typeof useAvatarEditor>;

export function useAvatarEditor() {
  const {t} = useTranslation('photos');
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [setAvatar] = useSetAvatarMutation();
  const [deleteAvatar, {isLoading: isDeleting}] = useDeleteAvatarMutation();
  const [progress, setProgress] = useState<number | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function showOutcome(error: unknown, successMessage: string) {
    showToast(
      error === undefined
        ? {message: successMessage}
        : {message: getErrorMessage(error), tone: 'error'},
    );
  }

  async function changeAvatar(file: PickedFile) {
    setProgress(0);
    const upload = await dispatch(
      uploadPhoto('avatar', {file, onProgress: setProgress}),
    );
    const {error} = 'photo' in upload ? await setAvatar(upload) : upload;
    setProgress(null);
    showOutcome(error, t('avatar.saved'));
  }

  async function removeAvatar() {
    const {error} = await deleteAvatar();
    showOutcome(error, t('avatar.removed'));
  }

  return {
    isMenuVisible,
    openMenu: () => setIsMenuVisible(true),
    closeMenu: () => setIsMenuVisible(false),
    progress,
    isBusy: progress !== null || isDeleting,
    changeAvatar,
    removeAvatar,
  };
}
