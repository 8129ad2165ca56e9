import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {usePlatform} from '../../hooks/usePlatform';
import {useProAction} from '../../hooks/useProAction';
import {useToast} from '../../hooks/useToast';
import {isProError} from '../../services/apiError';
import {useAcceptTradeMutation, type Trade} from '../../services/generatedApi';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import OfferChangeList from './OfferChangeList';
import OfferDetails from './OfferDetails';

interface AcceptSheetProps {
  isVisible: boolean;
  trade: Trade;
  /** The offer on display. Only its revision can be accepted. */
  reviewedOffer: Trade;
  onReviewLatest: () => void;
  onClose: () => void;
}

function AcceptSheet({
  isVisible,
  trade,
  reviewedOffer,
  onReviewLatest,
  onClose,
}: AcceptSheetProps) {
  const {t} = useTranslation('trade');
  const {haptics} = usePlatform();
  const getErrorMessage = useErrorMessage();
  const [acceptTrade, {error, reset}] = useAcceptTradeMutation();
  const {showToast} = useToast();
  const {resumeAfterPurchase} = useProAction(resumeAcceptance);
  const isOutdated = trade.revision !== reviewedOffer.revision;

  function closeSheet() {
    reset();
    onClose();
  }

  function reviewLatestOffer() {
    reset();
    onReviewLatest();
  }

  async function acceptRevision(revision: number): Promise<unknown> {
    const result = await acceptTrade({
      id: trade.id,
      acceptance: {revision},
    });
    if (result.error === undefined) {
      haptics.triggerFeedback('success');
    } else if (isProError(result.error)) {
      resumeAfterPurchase(revision);
    }
    // The sheet would cover Go Pro, which a limit error opens.
    if (result.error === undefined || isProError(result.error)) {
      closeSheet();
    }
    return result.error;
  }

  /** The sheet is closed by then, so a failure needs a toast. */
  async function resumeAcceptance(revision: number): Promise<void> {
    const failure = await acceptRevision(revision);
    if (failure !== undefined && !isProError(failure)) {
      reset();
      showToast({message: getErrorMessage(failure), tone: 'error'});
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('accept.title')}
      footer={
        <>
          {isOutdated && (
            <Banner
              message={t('accept.changed')}
              action={{label: t('accept.review'), onPress: reviewLatestOffer}}
            />
          )}
          {!isOutdated && error !== undefined && (
            <Banner tone="error" message={getErrorMessage(error)} />
          )}
          <Button
            label={t('accept.confirm')}
            icon="check"
            isDisabled={isOutdated}
            onPress={() => acceptRevision(reviewedOffer.revision)}
          />
        </>
      }>
      <Banner
        tone="accent"
        icon="lock-outline"
        message={t('accept.reservation')}
      />
      <OfferChangeList trade={reviewedOffer} />
      <OfferDetails offer={reviewedOffer} />
    </BottomSheet>
  );
}

export default AcceptSheet;
