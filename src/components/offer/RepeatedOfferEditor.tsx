import {useTranslation} from 'react-i18next';
import {useCardText} from '../../hooks/useCardText';
import {useRepeatedOffer} from '../../hooks/useRepeatedOffer';
import {getErrorCode} from '../../services/apiError';
import type {Trade, TradeItem} from '../../services/generatedApi';
import Banner from '../shared/Banner';
import ErrorState from '../shared/ErrorState';
import SkeletonList from '../shared/SkeletonList';
import ProposalEditor from './ProposalEditor';

interface RepeatedOfferEditorProps {
  trade: Trade;
  onSent: (trade: Trade) => void;
}

function RepeatedOfferEditor({trade, onSent}: RepeatedOfferEditorProps) {
  const {t} = useTranslation('offer');
  const {getCardName} = useCardText();
  const {result, reload} = useRepeatedOffer(trade);

  if (result === null) {
    return <SkeletonList />;
  }
  if (result.data === undefined) {
    return <ErrorState code={getErrorCode(result.error)} onRetry={reload} />;
  }

  const {draft, droppedItems, changedItems} = result.data;

  function renderNotice(kind: 'dropped' | 'changed', items: TradeItem[]) {
    const names = items
      .map(item => t('again.cardName', {name: getCardName(item.card)}))
      .join(', ');
    return (
      items.length > 0 && (
        <Banner message={t(`again.${kind}`, {count: items.length, names})} />
      )
    );
  }

  return (
    <ProposalEditor
      origin={{previousTradeId: trade.id}}
      partner={trade.counterparty}
      buildInitialDraft={() => draft}
      header={
        <>
          {renderNotice('dropped', droppedItems)}
          {renderNotice('changed', changedItems)}
        </>
      }
      onSent={onSent}
    />
  );
}

export default RepeatedOfferEditor;
