import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOfferForm} from '../../hooks/useOfferForm';
import type {OfferSender} from '../../hooks/useOfferSubmission';
import {
  type Listing,
  type Trade,
  useCounterTradeMutation,
  useProposeTradeMutation,
} from '../../services/generatedApi';
import {buildProposalDraft, hasSameTerms} from '../../utils/offerDraft';
import OfferEditor from './OfferEditor';

interface ProposalEditorProps {
  listing: Listing;
  onSent: (trade: Trade) => void;
}

function ProposalEditor({listing, onSent}: ProposalEditorProps) {
  const {t} = useTranslation('offer');
  const {id: userId} = useCurrentUser();
  const [proposeTrade] = useProposeTradeMutation();
  const [counterTrade] = useCounterTradeMutation();
  // One id for every attempt, so that a retry after a timeout creates no duplicate.
  const [tradeId] = useState(() => createUuid());
  const form = useOfferForm(listing.userId, serverTime =>
    buildProposalDraft(listing, userId, serverTime),
  );

  const sendProposal: OfferSender = async terms => {
    const result = await proposeTrade({
      newTrade: {...terms, id: tradeId, listingId: listing.id},
    });
    const trade = result.data;
    // An attempt whose response was lost created the trade, and the user has edited the terms since.
    if (trade?.state === 'proposed' && !hasSameTerms(trade, form.draft)) {
      return counterTrade({
        id: trade.id,
        counteroffer: {...terms, revision: trade.revision},
      });
    }
    return result;
  };

  return (
    <OfferEditor
      form={form}
      partner={listing.owner}
      submitLabel={t('propose.submit')}
      sendOffer={sendProposal}
      onSent={onSent}
    />
  );
}

export default ProposalEditor;
