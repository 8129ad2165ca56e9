import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';

interface ProfileStatisticProps {
  value: string;
  label: string;
  hasStar?: boolean;
}

function ProfileStatistic({
  value,
  label,
  hasStar = false,
}: ProfileStatisticProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
      <View style={styles.value}>
        {hasStar && <Icon name="star" size="md" color="star" />}
        <AppText variant="heading">{value}</AppText>
      </View>
      <AppText variant="metadata" color="secondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    statistic: {flexGrow: 1, alignItems: 'center', gap: spacing.xxs},
    value: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  });

export default ProfileStatistic;
