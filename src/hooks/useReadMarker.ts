import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useMarkChatReadMutation} from '../services/generatedApi';
import type {ChatChannel} from '../store/chat/chatSlice';
import {useAppSelector} from './useAppSelector';
import {useCurrentUser} from './useCurrentUser';
import {useIsOnline} from './useIsOnline';

/** Marks the synced messages as read, but only while the user can see them. */
export function useReadMarker(channel: ChatChannel | undefined) {
  const [markChatRead] = useMarkChatReadMutation();
  const {id: userId} = useCurrentUser();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isForeground = useAppSelector(state => state.api.config.focused);
  const channelId = channel?.id;
  const sequence = channel?.messages
    .filter(
      message =>
        message.senderId !== userId &&
        message.sequence <= (channel.syncedSequence ?? 0),
    )
    .at(-1)?.sequence;
  const canMark = isFocused && isForeground && isOnline;

  useEffect(() => {
    if (canMark && channelId !== undefined && sequence !== undefined) {
      markChatRead({id: channelId, readMarker: {sequence}});
    }
  }, [canMark, channelId, sequence, markChatRead]);
}
