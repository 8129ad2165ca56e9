import {useTranslation} from 'react-i18next';
import {useChatChannel} from '../../hooks/useChatChannel';
import {useReadMarker} from '../../hooks/useReadMarker';
import type {PublicUser} from '../../services/generatedApi';
import type {QuickReply} from '../../utils/quickReplies';
import ActionBar from '../shared/ActionBar';
import AppText from '../shared/AppText';
import Composer from './Composer';
import MessageList from './MessageList';

interface ChatProps {
  channelId: string;
  partner: PublicUser;
  quickReplies: QuickReply[];
}

function Chat({channelId, partner, quickReplies}: ChatProps) {
  const {t} = useTranslation('chat');
  const {channel, rows} = useChatChannel(channelId);
  useReadMarker(channel);

  return (
    <>
      <MessageList channel={channel} rows={rows} partner={partner} />
      {partner.isDeleted ? (
        <ActionBar>
          <AppText variant="secondary" color="secondary" align="center">
            {t('partnerDeleted')}
          </AppText>
        </ActionBar>
      ) : (
        <Composer channelId={channelId} quickReplies={quickReplies} />
      )}
    </>
  );
}

export default Chat;
