import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import FieldError from './FieldError';

interface FormFieldProps {
  label: string;
  /** Shown at the right of the label. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

function FormField({label, hint, error, children}: FormFieldProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="metadata" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.sm},
    labelRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  });

export default FormField;
