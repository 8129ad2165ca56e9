import {useTranslation} from 'react-i18next';
import type {Notification} from '../services/generatedApi';
import {useCardText} from './useCardText';
import {useUserName} from './useUserName';

export function useNotificationText({kind, actor, card}: Notification) {
  const {t} = useTranslation('notifications');
  const getUserName = useUserName();
  const {getCardName} = useCardText();
  return {
    title:
      // Only a cancellation by the server has no actor.
      actor === null
        ? t('automaticCancellation')
        : t(`kinds.${kind}`, {name: getUserName(actor)}),
    cardName: card && getCardName(card),
  };
}
