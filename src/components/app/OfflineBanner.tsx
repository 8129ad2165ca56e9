import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';

/**
 * Follows the navigator in the layout. It overlaps only the bottom inset, which
 * every screen leaves empty, so it covers no header and no action.
 */
function OfflineBanner() {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {bottom} = useSafeAreaInsets();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View style={[styles.banner, {marginTop: -bottom, paddingBottom: bottom}]}>
      <Icon name="cloud-off-outline" size="sm" color="onWarningTint" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="chip"
        color="onWarningTint"
        style={styles.message}>
        {t('offline')}
      </AppText>
    </View>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      backgroundColor: colors.warningTint,
      borderTopColor: colors.warning,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    message: {paddingVertical: spacing.sm},
  });

export default OfflineBanner;
