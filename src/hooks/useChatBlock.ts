import type {Trade} from '../services/generatedApi';
import {selectOutbox} from '../store/chat/chatSlice';
import {useAppSelector} from './useAppSelector';
import {useIsUserBlocked} from './useIsUserBlocked';

/**
 * Returns `own` if the user has blocked the partner, and
 * `refused` if the server rejected a message for any other block.
 */
export function useChatBlock(trade: Trade): 'own' | 'refused' | null {
  const isPartnerBlocked = useIsUserBlocked(trade.counterparty.id);
  const hasRefusedMessage = useAppSelector(state =>
    selectOutbox(state).some(
      ({channelId, error}) =>
        channelId === trade.chatChannelId && error?.code === 'user_blocked',
    ),
  );
  if (isPartnerBlocked) {
    return 'own';
  }
  return hasRefusedMessage ? 'refused' : null;
}
