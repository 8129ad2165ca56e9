import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Checkbox from '../shared/Checkbox';
import FormField from '../shared/FormField';
import Icon from '../shared/Icon';

const RULES = [
  {key: 'honesty', icon: 'check-decagram-outline'},
  {key: 'safety', icon: 'shield-check-outline'},
  {key: 'cash', icon: 'cash'},
] as const;

interface TermsFieldProps {
  isAccepted: boolean;
  error?: string;
  onChange: (isAccepted: boolean) => void;
}

function TermsField({isAccepted, error, onChange}: TermsFieldProps) {
  const {t} = useTranslation('auth');
  const styles = useThemedStyles(createStyles);

  return (
    <FormField label={t('onboarding.terms')} error={error}>
      <View style={styles.rules}>
        {RULES.map(({key, icon}) => (
          <View key={key} style={styles.rule}>
            <Icon name={icon} color="accent" />
            <AppText
              variant="secondary"
              color="secondary"
              style={styles.ruleText}>
              {t(`onboarding.rules.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      <Checkbox
        label={t('onboarding.acceptTerms')}
        isChecked={isAccepted}
        onChange={onChange}
      />
    </FormField>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    rules: {
      gap: spacing.sm,
      paddingBottom: spacing.md,
      borderBottomColor: colors.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
    },
    rule: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    ruleText: {flex: 1},
  });

export default TermsField;
