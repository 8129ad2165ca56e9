import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface OfferChangeSummaryProps {
  changeCount: number;
  onPress: () => void;
}

function OfferChangeSummary({changeCount, onPress}: OfferChangeSummaryProps) {
  const {t} = useTranslation('trade');
  const {spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable onPress={onPress} hitSlop={spacing.sm} style={styles.summary}>
      <Icon name="pencil-outline" size="sm" color="onWarningTint" />
      <AppText
        variant="metadataStrong"
        color="onWarningTint"
        style={styles.text}>
        {t('changes.count', {count: changeCount})}
      </AppText>
      <Icon name="chevron-right" size="sm" color="onWarningTint" />
    </Touchable>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.warningTint,
    },
    text: {flex: 1},
  });

export default OfferChangeSummary;
