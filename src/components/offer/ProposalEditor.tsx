import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useOfferForm} from '../../hooks/useOfferForm';
import type {OfferSender} from '../../hooks/useOfferSubmission';
import {
  type PublicUser,
  type Trade,
  useCounterTradeMutation,
  useProposeTradeMutation,
} from '../../services/generatedApi';
import {hasSameTerms, type OfferDraft} from '../../utils/offerDraft';
import OfferEditor from './OfferEditor';

interface ProposalEditorProps {
  /** The listing or closed trade through which the server identifies `partner`. */
  origin: {listingId: string} | {previousTradeId: string};
  partner: PublicUser;
  buildInitialDraft: (serverTime: number) => OfferDraft;
  header?: ReactNode;
  onSent: (trade: Trade) => void;
}

function ProposalEditor({
  origin,
  partner,
  buildInitialDraft,
  header,
  onSent,
}: ProposalEditorProps) {
  const {t} = useTranslation('offer');
  const [proposeTrade] = useProposeTradeMutation();
  const [counterTrade] = useCounterTradeMutation();
  // One id for every attempt, so that a retry after a timeout creates no duplicate.
  const [tradeId] = useState(() => createUuid());
  const form = useOfferForm(partner.id, buildInitialDraft);

  const sendProposal: OfferSender = async terms => {
    const result = await proposeTrade({
      newTrade: {...terms, ...origin, id: tradeId},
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
      partner={partner}
      header={header}
      submitLabel={t('propose.submit')}
      sendOffer={sendProposal}
      onSent={onSent}
    />
  );
}

export default ProposalEditor;
