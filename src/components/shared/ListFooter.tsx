import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RequestErrorCode} from '../../services/apiError';
import type {Theme} from '../../theme/theme';
import Banner from './Banner';

interface ListFooterProps {
  isLoading: boolean;
  errorCode?: RequestErrorCode | null;
  onRetry: () => unknown;
}

/** Keeps its height while idle, so that the list does not jump when a page starts loading. */
function ListFooter({isLoading, errorCode, onRetry}: ListFooterProps) {
  const {t} = useTranslation(['common', 'errors']);
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.footer}>
      {isLoading && (
        <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
      )}
      {!isLoading && errorCode && (
        <Banner
          tone="error"
          message={t(`errors:${errorCode}`)}
          action={{label: t('actions.retry'), onPress: onRetry}}
        />
      )}
    </View>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    footer: {
      minHeight: sizes.row,
      justifyContent: 'center',
      padding: spacing.sm,
    },
  });

export default ListFooter;
