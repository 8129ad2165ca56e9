import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AvatarEditor} from '../../hooks/useAvatarEditor';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getPublicAverage} from '../../utils/rating';
import AppText from '../shared/AppText';
import Avatar from '../user/Avatar';
import UserName from '../user/UserName';
import AvatarButton from './AvatarButton';
import ProfileStatistic from './ProfileStatistic';

interface ProfileSummaryProps {
  user: PublicUser;
  /** Only for the signed-in user's own profile. */
  avatarEditor?: AvatarEditor;
}

/** The user's identity and figures, for use on a `HeroGradient`. */
function ProfileSummary({user, avatarEditor}: ProfileSummaryProps) {
  const {t} = useTranslation(['profile', 'common']);
  const {formatMonth, formatNumber} = useFormatters();
  const styles = useThemedStyles(createStyles);
  const average = getPublicAverage(user);

  return (
    <View style={styles.summary}>
      {avatarEditor ? (
        <AvatarButton user={user} editor={avatarEditor} />
      ) : (
        <Avatar user={user} size="xl" />
      )}
      <View style={styles.identity}>
        <UserName user={user} variant="title" isMultiline />
        <AppText variant="secondary" color="secondary" align="center">
          {t('memberSince', {month: formatMonth(user.createdAt)})}
        </AppText>
      </View>
      <View style={styles.statistics}>
        <ProfileStatistic
          hasStar={average !== null}
          value={
            average === null ? t('common:user.new') : formatNumber(average, 1)
          }
          label={t('stats.average')}
        />
        <ProfileStatistic
          value={formatNumber(user.tradeCount)}
          label={t('stats.trades', {count: user.tradeCount})}
        />
        <ProfileStatistic
          value={formatNumber(user.ratingCount)}
          label={t('stats.ratings', {count: user.ratingCount})}
        />
      </View>
    </View>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    summary: {
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingTop: spacing.xs,
    },
    identity: {maxWidth: '100%', alignItems: 'center', gap: spacing.xxs},
    statistics: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      paddingVertical: spacing.md,
      borderRadius: radii.chip,
      backgroundColor: colors.input,
    },
  });

export default ProfileSummary;
