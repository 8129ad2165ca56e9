import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useChatBlock} from '../../hooks/useChatBlock';
import {useChatChannel} from '../../hooks/useChatChannel';
import {useMessageAnnouncement} from '../../hooks/useMessageAnnouncement';
import {useReadMarker} from '../../hooks/useReadMarker';
import type {Message, Trade} from '../../services/generatedApi';
import type {QuickReply} from '../../utils/quickReplies';
import ActionBar from '../shared/ActionBar';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Composer from './Composer';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';

interface ChatProps {
  trade: Trade;
  quickReplies: QuickReply[];
}

function Chat({trade, quickReplies}: ChatProps) {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const {chatChannelId: channelId, counterparty: partner} = trade;
  const {channel, rows} = useChatChannel(channelId);
  const block = useChatBlock(trade);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  useReadMarker(channel);
  useMessageAnnouncement(channel?.messages.at(-1), partner);

  return (
    <>
      <MessageList
        channel={channel}
        rows={rows}
        partner={partner}
        onOpenMenu={setMenuMessage}
      />
      {partner.isDeleted || block !== null ? (
        <ActionBar>
          <AppText variant="secondary" color="secondary" align="center">
            {t(block === null ? 'partnerDeleted' : `blocked.${block}`)}
          </AppText>
          {block === 'own' && (
            <Button
              variant="text"
              size="compact"
              label={t('blocked.manage')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
        </ActionBar>
      ) : (
        <Composer channelId={channelId} quickReplies={quickReplies} />
      )}
      <MessageMenu
        trade={trade}
        message={menuMessage}
        onClose={() => setMenuMessage(null)}
      />
    </>
  );
}

export default Chat;
