import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOfferForm} from '../../hooks/useOfferForm';
import type {OfferSender} from '../../hooks/useOfferSubmission';
import {getErrorCode} from '../../services/apiError';
import {
  type Trade,
  useCounterTradeMutation,
  useGetTradeQuery,
} from '../../services/generatedApi';
import {buildCounterofferDraft, hasSameTerms} from '../../utils/offerDraft';
import {isNegotiating} from '../../utils/tradeRules';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import NewerOfferSheet from './NewerOfferSheet';
import OfferEditor from './OfferEditor';

interface CounterofferEditorProps {
  trade: Trade;
  onSent: (trade: Trade) => void;
}

function CounterofferEditor({trade, onSent}: CounterofferEditorProps) {
  const {t} = useTranslation(['offer', 'errors']);
  const {id: userId} = useCurrentUser();
  const [counterTrade] = useCounterTradeMutation();
  const {refetch: refetchTrade} = useGetTradeQuery({id: trade.id});
  // The last revision that the user has seen. Only reviewing a newer one advances it.
  const [revision, setRevision] = useState(trade.revision);
  const [isReviewing, setIsReviewing] = useState(false);
  const form = useOfferForm(trade.counterparty.id, () =>
    buildCounterofferDraft(trade),
  );

  const isDraftSent = (latestTrade: Trade) =>
    latestTrade.offerAuthorId === userId &&
    hasSameTerms(latestTrade, form.draft);

  const sendCounteroffer: OfferSender = async terms => {
    const result = await counterTrade({
      id: trade.id,
      counteroffer: {...terms, revision},
    });
    if (getErrorCode(result.error) !== 'stale_revision') {
      return result;
    }
    const {data: latestTrade} = await refetchTrade();
    if (latestTrade === undefined || latestTrade.revision === revision) {
      return result;
    }
    // The newer revision is either an attempt whose response was lost, or one that the notice reports.
    return isDraftSent(latestTrade) ? {data: latestTrade} : {};
  };

  function finishReview(applyDraft: typeof form.resetDraft) {
    applyDraft(buildCounterofferDraft(trade));
    setRevision(trade.revision);
    setIsReviewing(false);
  }

  function renderBlockingNotice() {
    if (!isNegotiating(trade.state)) {
      return <Banner message={t('errors:invalid_trade_state')} />;
    }
    if (trade.revision !== revision && !isDraftSent(trade)) {
      return (
        <Banner
          message={t('counter.outdated')}
          action={{
            label: t('counter.review'),
            onPress: () => setIsReviewing(true),
          }}
        />
      );
    }
    return form.isDirty ? undefined : (
      <AppText variant="metadata" color="secondary" align="center">
        {t('counter.unchanged')}
      </AppText>
    );
  }

  return (
    <>
      <OfferEditor
        form={form}
        partner={trade.counterparty}
        submitLabel={t('counter.submit')}
        blockingNotice={renderBlockingNotice()}
        sendOffer={sendCounteroffer}
        onSent={onSent}
      />
      <NewerOfferSheet
        isVisible={isReviewing}
        offer={trade}
        onAdopt={() => finishReview(form.resetDraft)}
        onKeepEdits={
          form.isDirty ? () => finishReview(form.setInitialDraft) : undefined
        }
        onClose={() => setIsReviewing(false)}
      />
    </>
  );
}

export default CounterofferEditor;
