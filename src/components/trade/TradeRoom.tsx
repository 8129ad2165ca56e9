import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCheckIn} from '../../hooks/useCheckIn';
import {useCompletionScreen} from '../../hooks/useCompletionScreen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServerTime} from '../../hooks/useServerTime';
import type {Trade} from '../../services/generatedApi';
import {getQuickReplies} from '../../utils/quickReplies';
import {
  getTradeActions,
  isAwaitingMeetup,
  isNegotiating,
  isTradeClosed,
  type TradeAction,
} from '../../utils/tradeRules';
import Chat from '../chat/Chat';
import BottomSheet from '../shared/BottomSheet';
import AcceptSheet from './AcceptSheet';
import CheckInControls from './CheckInControls';
import CheckInSheet from './CheckInSheet';
import CloseTradeDialog, {type ClosingReason} from './CloseTradeDialog';
import NegotiationControls from './NegotiationControls';
import OfferChangeList from './OfferChangeList';
import OfferDetails from './OfferDetails';
import TradeOutcome from './TradeOutcome';
import TradePanel from './TradePanel';
import TradeRoomHeader from './TradeRoomHeader';

/** Frequent enough to notice a stale fix and to keep the countdown exact. */
const CLOCK_INTERVAL_MS = 5000;
const CLOSING_REASONS: ClosingReason[] = ['decline', 'cancel', 'mismatch'];

type OverlayName = 'offer' | 'accept' | 'checkIn' | ClosingReason;

interface TradeRoomProps {
  trade: Trade;
}

function TradeRoom({trade}: TradeRoomProps) {
  const {t} = useTranslation('trade');
  const navigation = useNavigation();
  const serverTime = useServerTime(CLOCK_INTERVAL_MS);
  const actions = getTradeActions(trade, useCurrentUser().id, serverTime);
  const checkIn = useCheckIn(trade, serverTime);
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const [reviewedOffer, setReviewedOffer] = useState(trade);
  useCompletionScreen(trade);

  const isOverlayAllowed: Record<OverlayName, boolean> = {
    offer: true,
    accept: actions.includes('accept'),
    decline: actions.includes('decline'),
    cancel: actions.includes('cancel'),
    mismatch: actions.includes('cancel'),
    checkIn: checkIn.isDue,
  };
  // The partner or the clock can end the state that an open overlay acts on.
  if (overlay !== null && !isOverlayAllowed[overlay]) {
    setOverlay(null);
  }

  function startAction(action: TradeAction) {
    if (action === 'counter') {
      navigation.navigate('Counteroffer', {tradeId: trade.id});
    } else {
      setReviewedOffer(trade);
      setOverlay(action);
    }
  }

  const getOverlayProps = (name: OverlayName) => ({
    isVisible: overlay === name,
    onClose: () => setOverlay(null),
  });

  return (
    <>
      <TradeRoomHeader
        trade={trade}
        actions={actions}
        onOpenOffer={() => setOverlay('offer')}
        onAction={startAction}
      />
      <TradePanel
        trade={trade}
        serverTime={serverTime}
        onOpenOffer={() => setOverlay('offer')}>
        {isNegotiating(trade.state) && (
          <NegotiationControls
            trade={trade}
            serverTime={serverTime}
            onAction={startAction}
            onOpenOffer={() => setOverlay('offer')}
          />
        )}
        {isAwaitingMeetup(trade.state) && (
          <CheckInControls
            partner={trade.counterparty}
            checkIn={checkIn}
            onCheckIn={() => setOverlay('checkIn')}
            onCancel={() => setOverlay('cancel')}
          />
        )}
        {isTradeClosed(trade.state) && (
          <TradeOutcome trade={trade} state={trade.state} />
        )}
      </TradePanel>
      <Chat
        trade={trade}
        quickReplies={getQuickReplies(trade.state, checkIn.timeWindow)}
      />

      <BottomSheet {...getOverlayProps('offer')} title={t('offer.title')}>
        <OfferChangeList trade={trade} />
        <OfferDetails offer={trade} />
      </BottomSheet>
      <AcceptSheet
        {...getOverlayProps('accept')}
        trade={trade}
        reviewedOffer={reviewedOffer}
        onReviewLatest={() => setReviewedOffer(trade)}
      />
      <CheckInSheet
        {...getOverlayProps('checkIn')}
        trade={trade}
        checkIn={checkIn}
        onMismatch={() => setOverlay('mismatch')}
      />
      {CLOSING_REASONS.map(reason => (
        <CloseTradeDialog
          key={reason}
          {...getOverlayProps(reason)}
          tradeId={trade.id}
          reason={reason}
        />
      ))}
    </>
  );
}

export default TradeRoom;
