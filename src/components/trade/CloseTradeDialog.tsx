import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useToast} from '../../hooks/useToast';
import {
  useCancelTradeMutation,
  useDeclineTradeMutation,
} from '../../services/generatedApi';
import ConfirmDialog from '../shared/ConfirmDialog';

/** `mismatch` cancels too, for cards that are not as agreed. */
export type ClosingReason = 'decline' | 'cancel' | 'mismatch';

interface CloseTradeDialogProps {
  isVisible: boolean;
  tradeId: string;
  reason: ClosingReason;
  onClose: () => void;
}

function CloseTradeDialog({
  isVisible,
  tradeId,
  reason,
  onClose,
}: CloseTradeDialogProps) {
  const {t} = useTranslation('trade');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [declineTrade] = useDeclineTradeMutation();
  const [cancelTrade] = useCancelTradeMutation();

  async function closeTrade() {
    const sendRequest = reason === 'decline' ? declineTrade : cancelTrade;
    const {error} = await sendRequest({id: tradeId});
    onClose();
    if (error !== undefined) {
      showToast({message: getErrorMessage(error), tone: 'error'});
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t(`closing.${reason}.title`)}
      message={t(`closing.${reason}.message`)}
      confirmLabel={t(`closing.${reason}.confirm`)}
      cancelLabel={t('closing.keep')}
      onConfirm={closeTrade}
      onCancel={onClose}
    />
  );
}

export default CloseTradeDialog;
