import {useListBlockedUsersQuery, type Trade} from '../services/generatedApi';
import {selectOutbox} from '../store/chat/chatSlice';
import {isTradeClosed} from '../utils/tradeRules';
import {useAppSelector} from './useAppSelector';

/**
 * Returns `own` if the partner is on the first page of the user's blocks, and
 * `refused` if the server rejected a message for any other block.
 */
export function useChatBlock(trade: Trade): 'own' | 'refused' | null {
  // Blocking cancels every open trade.
  const {currentData: blocks} = useListBlockedUsersQuery(
    {},
    {skip: !isTradeClosed(trade.state)},
  );
  const hasRefusedMessage = useAppSelector(state =>
    selectOutbox(state).some(
      ({channelId, error}) =>
        channelId === trade.chatChannelId && error?.code === 'user_blocked',
    ),
  );
  if (blocks?.items.some(({id}) => id === trade.counterparty.id)) {
    return 'own';
  }
  return hasRefusedMessage ? 'refused' : null;
}
