import {useTranslation} from 'react-i18next';
import type {TradeState} from '../../services/generatedApi';
import type {Tone} from '../../theme/tones';
import Badge from '../shared/Badge';

const STATE_TONES: Record<TradeState, Tone> = {
  proposed: 'accent',
  countered: 'warning',
  accepted: 'success',
  checking_in: 'success',
  completed: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
  declined: 'error',
};

interface TradeStateBadgeProps {
  state: TradeState;
}

function TradeStateBadge({state}: TradeStateBadgeProps) {
  const {t} = useTranslation('trade');
  return <Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} />;
}

export default TradeStateBadge;
