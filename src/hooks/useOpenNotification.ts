import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {
  useMarkNotificationsReadMutation,
  type NotificationTarget,
} from '../services/generatedApi';
import {useCurrentUser} from './useCurrentUser';

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const {id: userId} = useCurrentUser();
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    ({id, kind, tradeId, listingId}: NotificationTarget) => {
      markRead({notificationReadMarker: {ids: [id]}});
      if (kind === 'rating_received') {
        navigation.navigate('Profile', {userId});
      } else if (tradeId !== null) {
        navigation.navigate('TradeRoom', {tradeId});
      } else if (listingId !== null) {
        navigation.navigate('ListingDetail', {listingId});
      } else {
        navigation.navigate('Inbox');
      }
    },
    [markRead, navigation, userId],
  );
}
