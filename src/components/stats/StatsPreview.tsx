import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import FeaturePreview from '../pro/FeaturePreview';
import AppText from '../shared/AppText';
import Panel from '../shared/Panel';
import ValueChart from './ValueChart';

const FEATURES = [
  {key: 'history', icon: 'chart-line'},
  {key: 'sets', icon: 'progress-check'},
  {key: 'top', icon: 'trophy-outline'},
] as const;
/** Gives the illustration its shape. No amount or date of it is displayed. */
const SAMPLE_HISTORY = [3, 4, 3, 6, 5, 7, 6, 9, 10, 9, 12, 14].map(
  (amount, index) => ({
    date: `2000-01-${10 + index}`,
    amount: String(amount),
  }),
);

/** What a free user sees instead of the statistics. */
function StatsPreview() {
  const {t} = useTranslation('stats');
  const styles = useThemedStyles(createStyles);

  return (
    <FeaturePreview
      actionLabel={t('preview.action')}
      benefits={FEATURES.map(({key, icon}) => ({
        icon,
        title: t(`preview.${key}.title`),
        description: t(`preview.${key}.description`),
      }))}>
      <Panel style={styles.panel}>
        <AppText role="heading" variant="heading">
          {t('preview.title')}
        </AppText>
        <ValueChart
          history={SAMPLE_HISTORY}
          accessibilityLabel={t('preview.example')}
        />
        <AppText variant="label" color="secondary" aria-hidden>
          {t('preview.example')}
        </AppText>
      </Panel>
    </FeaturePreview>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.sm, padding: spacing.lg},
  });

export default StatsPreview;
