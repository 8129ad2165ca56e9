import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import type {TextVariant} from '../../theme/typography';
import AppText from '../shared/AppText';
import ProBadge from './ProBadge';

interface UserNameProps {
  user: Pick<PublicUser, 'displayName' | 'isPro' | 'isDeleted'>;
  variant?: TextVariant;
  /** Wraps and centers a long name instead of truncating it. */
  isMultiline?: boolean;
}

function UserName({
  user,
  variant = 'rowTitle',
  isMultiline = false,
}: UserNameProps) {
  const styles = useThemedStyles(createStyles);
  const getUserName = useUserName();

  return (
    <View style={[styles.row, isMultiline && styles.multiline]}>
      <AppText
        variant={variant}
        color={user.isDeleted ? 'secondary' : 'text'}
        numberOfLines={isMultiline ? undefined : 1}
        align={isMultiline ? 'center' : undefined}
        style={styles.name}>
        {getUserName(user)}
      </AppText>
      {user.isPro && <ProBadge />}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      maxWidth: '100%',
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    multiline: {flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.xs},
    name: {flexShrink: 1},
  });

export default UserName;
