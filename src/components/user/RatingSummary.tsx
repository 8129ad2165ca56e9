import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getPublicAverage} from '../../utils/rating';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';

interface RatingSummaryProps {
  user: Pick<PublicUser, 'ratingAvg' | 'ratingCount'>;
  details?: readonly string[];
}

function RatingSummary({user, details = []}: RatingSummaryProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const styles = useThemedStyles(createStyles);
  const publicAverage = getPublicAverage(user);
  const average =
    publicAverage === null ? null : formatNumber(publicAverage, 1);
  const spokenRating =
    average === null ? t('user.new') : t('user.rating', {average});

  return (
    <View
      accessible
      aria-label={joinDetails([spokenRating, ...details])}
      style={styles.row}>
      {average !== null && <Icon name="star" size="xs" color="star" />}
      <AppText variant="metadata" color="secondary" style={styles.shrinking}>
        {joinDetails([average ?? t('user.new'), ...details])}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
    },
    shrinking: {flexShrink: 1},
  });

export default RatingSummary;
