import {useTranslation} from 'react-i18next';
import type {Notification} from '../services/generatedApi';
import {useCardText} from './useCardText';
import {useUserName} from './useUserName';

export function useNotificationText({kind, actor, card}: Notification) {
  const {t} = useTranslation('notifications');
  const getUserName = useUserName();
  const {getCardName} = useCardText();
  const name = actor === null ? t('unknownActor') : getUserName(actor);
  return {
    title: t(`kinds.${kind}`, {name}),
    cardName: card && getCardName(card),
  };
}
