import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {TRADE_STEPS, type TradeStep} from '../../utils/tradeRules';
import AppText from '../shared/AppText';

interface TradeStepsProps {
  currentStep: TradeStep;
}

function TradeSteps({currentStep}: TradeStepsProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const currentIndex = TRADE_STEPS.indexOf(currentStep);
  const label = t('steps.progress', {
    step: currentIndex + 1,
    total: TRADE_STEPS.length,
    name: t(`steps.${currentStep}`),
  });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.steps}>
      {TRADE_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <AppText
            variant={index === currentIndex ? 'metadataStrong' : 'metadata'}
            color={index === currentIndex ? 'success' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {t(`steps.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    steps: {flexDirection: 'row', gap: spacing.xs},
    step: {flex: 1, gap: spacing.xxs},
    bar: {
      height: sizes.progressBar,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    reached: {backgroundColor: colors.success},
  });

export default TradeSteps;
