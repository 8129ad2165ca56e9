import {useEffect, useMemo} from 'react';
import {
  chatActions,
  selectChannel,
  selectOutbox,
} from '../store/chat/chatSlice';
import {buildThreadRows} from '../utils/chatThread';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';

/** Keeps the channel joined and in sync while the caller is mounted. */
export function useChatChannel(channelId: string) {
  const dispatch = useAppDispatch();
  const channel = useAppSelector(state => selectChannel(state, channelId));
  const outbox = useAppSelector(selectOutbox);
  const messages = channel?.messages;

  useEffect(() => {
    dispatch(chatActions.channelOpened({channelId}));
    return () => {
      dispatch(chatActions.channelClosed({channelId}));
    };
  }, [dispatch, channelId]);

  const rows = useMemo(
    () =>
      buildThreadRows(
        messages ?? [],
        outbox.filter(message => message.channelId === channelId),
      ),
    [messages, outbox, channelId],
  );

  return {channel, rows};
}
