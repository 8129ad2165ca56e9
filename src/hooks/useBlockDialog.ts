import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConfirmDialogProps} from '../components/shared/ConfirmDialog';
import {
  type PublicUser,
  useBlockUserMutation,
  useUnblockUserMutation,
} from '../services/generatedApi';
import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';
import {useUserName} from './useUserName';

interface BlockChange {
  operation: 'block' | 'unblock';
  userId: string;
  name: string;
}

/** Confirms and sends a block or an unblock. Pass `dialogProps` to a `ConfirmDialog`. */
export function useBlockDialog(onBlocked?: () => void) {
  const {t} = useTranslation('safety');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const getUserName = useUserName();
  const [blockUser] = useBlockUserMutation();
  const [unblockUser] = useUnblockUserMutation();
  const [isVisible, setIsVisible] = useState(false);
  // It outlives `isVisible`, so the text does not change while the dialog fades out.
  const [{operation, userId, name}, setChange] = useState<BlockChange>({
    operation: 'block',
    userId: '',
    name: '',
  });

  function openDialog(
    nextOperation: BlockChange['operation'],
    user: PublicUser,
  ) {
    setChange({
      operation: nextOperation,
      userId: user.id,
      name: getUserName(user),
    });
    setIsVisible(true);
  }

  async function sendChange() {
    const sendRequest = operation === 'block' ? blockUser : unblockUser;
    const {error} = await sendRequest({id: userId});
    setIsVisible(false);
    if (error !== undefined) {
      showToast({tone: 'error', message: getErrorMessage(error)});
      return;
    }
    showToast({message: t(`${operation}.done`, {name})});
    if (operation === 'block') {
      onBlocked?.();
    }
  }

  const dialogProps: ConfirmDialogProps = {
    isVisible,
    title: t(`${operation}.title`, {name}),
    message: t(`${operation}.message`),
    confirmLabel: t(`${operation}.confirm`),
    isDestructive: operation === 'block',
    onConfirm: sendChange,
    onCancel: () => setIsVisible(false),
  };

  return {openDialog, dialogProps};
}
