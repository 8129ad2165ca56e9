import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useToast} from '../../hooks/useToast';
import {useCloseListingMutation} from '../../services/generatedApi';
import ConfirmDialog from '../shared/ConfirmDialog';

interface CloseListingDialogProps {
  isVisible: boolean;
  listingId: string;
  onClose: () => void;
}

function CloseListingDialog({
  isVisible,
  listingId,
  onClose,
}: CloseListingDialogProps) {
  const {t} = useTranslation('market');
  const getErrorMessage = useErrorMessage();
  const {showToast} = useToast();
  const [closeListing] = useCloseListingMutation();

  async function confirmClose() {
    const {error} = await closeListing({id: listingId});
    onClose();
    showToast(
      error
        ? {tone: 'error', message: getErrorMessage(error)}
        : {message: t('close.done')},
    );
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('close.title')}
      message={t('close.message')}
      confirmLabel={t('close.confirm')}
      isDestructive
      onConfirm={confirmClose}
      onCancel={onClose}
    />
  );
}

export default CloseListingDialog;
