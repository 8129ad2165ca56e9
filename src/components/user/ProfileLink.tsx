import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import Avatar from './Avatar';
import RatingSummary from './RatingSummary';
import UserName from './UserName';

interface ProfileLinkProps {
  user: PublicUser;
  /** Appended to the rating. */
  details: string[];
  badge?: ReactNode;
}

/** The avatar, name and rating of `user`, as a button that opens the profile. */
function ProfileLink({user, details, badge}: ProfileLinkProps) {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      accessibilityHint={t('openHint')}
      onPress={() => navigation.navigate('Profile', {userId: user.id})}
      style={styles.link}>
      <Avatar user={user} size="lg" />
      <View style={styles.identity}>
        <UserName user={user} />
        <View style={styles.details}>
          <RatingSummary user={user} details={details} />
          {badge}
        </View>
      </View>
      <Icon name="chevron-right" size="md" color="secondary" />
    </Touchable>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    link: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    identity: {flex: 1, gap: spacing.xxs},
    details: {alignItems: 'flex-start', gap: spacing.xs},
  });

export default ProfileLink;
