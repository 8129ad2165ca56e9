import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

interface FieldErrorProps {
  message: string;
}

function FieldError({message}: FieldErrorProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size="sm" color="error" />
      <AppText
        role="alert"
        variant="metadata"
        color="error"
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.xs},
    message: {flex: 1},
  });

export default FieldError;
