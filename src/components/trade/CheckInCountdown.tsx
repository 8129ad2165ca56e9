import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import type {CheckInMinutes} from '../../utils/checkInStatus';
import AppText from '../shared/AppText';
import Avatar from '../user/Avatar';

interface CheckInCountdownProps {
  partner: PublicUser;
  minutesLeft: CheckInMinutes;
}

/** Shows who has checked in and how long that stays valid. */
function CheckInCountdown({partner, minutesLeft}: CheckInCountdownProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const name = useUserName()(partner);
  const count = minutesLeft.own || minutesLeft.partner;
  if (count === null) {
    return null;
  }
  const partnerKey =
    count > 0 ? 'checkIn.partnerDone' : 'checkIn.partnerLapsed';

  return (
    <View style={styles.countdown}>
      <Avatar user={partner} size="xs" />
      <AppText aria-live="polite" variant="secondary" style={styles.text}>
        {t(minutesLeft.own ? 'checkIn.ownDone' : partnerKey, {name})}
      </AppText>
      {count > 0 && (
        <AppText variant="secondaryStrong" color="success">
          {t('checkIn.minutesLeft', {count})}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    countdown: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.row,
      backgroundColor: colors.page,
    },
    text: {flex: 1},
  });

export default CheckInCountdown;
