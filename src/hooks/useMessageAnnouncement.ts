import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {Message, PublicUser} from '../services/generatedApi';
import {useCurrentUser} from './useCurrentUser';
import {useTradeText} from './useTradeText';
import {useUserName} from './useUserName';

/** Announces each message or event that arrives in the focused room, which shows no notice for it. */
export function useMessageAnnouncement(
  latestMessage: Message | undefined,
  partner: PublicUser,
) {
  const {t} = useTranslation('chat');
  const {id: userId} = useCurrentUser();
  const {describeMessage} = useTradeText();
  const getUserName = useUserName();
  const isFocused = useIsFocused();
  const previousId = useRef(latestMessage?.id);

  function getAnnouncement(message: Message): string {
    return message.kind === 'text'
      ? t('announcement', {sender: getUserName(partner), text: message.text})
      : describeMessage(message, partner);
  }

  const latestId = latestMessage?.id;
  const announcement =
    isFocused && latestMessage && latestMessage.senderId !== userId
      ? getAnnouncement(latestMessage)
      : null;

  useEffect(() => {
    // The first loaded page is history, not an arrival.
    const hasArrived =
      previousId.current !== undefined && previousId.current !== latestId;
    previousId.current = latestId;
    if (hasArrived && announcement !== null) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [latestId, announcement]);
}
