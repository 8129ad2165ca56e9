import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGetUnreadNotificationCountQuery} from '../../services/generatedApi';
import {formatBadgeCount} from '../../utils/badgeCount';
import Badge from '../shared/Badge';
import IconButton from '../shared/IconButton';

function InboxButton() {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('titleWithUnread', {count}) : t('title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge tone="solid" label={formatBadgeCount(count)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: 0, end: 0, pointerEvents: 'none'},
});

export default InboxButton;
