import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Message, Trade} from '../../services/generatedApi';
import ActionMenu from '../shared/ActionMenu';

interface MessageMenuProps {
  trade: Trade;
  /** A message of the partner, or null to hide the menu. */
  message: Message | null;
  onClose: () => void;
}

function MessageMenu({trade, message, onClose}: MessageMenuProps) {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();

  function reportMessage() {
    navigation.navigate('Report', {
      targetUserId: trade.counterparty.id,
      tradeId: trade.id,
      messageId: message?.id,
    });
  }

  return (
    <ActionMenu
      isVisible={message !== null}
      onClose={onClose}
      title={t('menu.title')}
      actions={[
        {
          label: t('menu.report'),
          icon: 'flag-outline',
          isDestructive: true,
          onPress: reportMessage,
        },
      ]}
    />
  );
}

export default MessageMenu;
