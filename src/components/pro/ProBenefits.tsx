import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import Panel from '../shared/Panel';
import BenefitRow from './BenefitRow';

const BENEFITS = [
  {key: 'unlimited', icon: 'infinity'},
  {key: 'alerts', icon: 'bell-ring-outline'},
  {key: 'matches', icon: 'swap-horizontal'},
  {key: 'boost', icon: 'rocket-launch-outline'},
  {key: 'filters', icon: 'tune-variant'},
  {key: 'photos', icon: 'camera-outline'},
  {key: 'stats', icon: 'chart-line'},
  {key: 'badge', icon: 'check-decagram-outline'},
] as const;

function ProBenefits() {
  const {t} = useTranslation('pro');
  const styles = useThemedStyles(createStyles);

  return (
    <Panel style={styles.panel}>
      {BENEFITS.map(({key, icon}) => (
        <BenefitRow
          key={key}
          icon={icon}
          title={t(`benefits.${key}.title`)}
          description={t(`benefits.${key}.description`)}
          isCompact
        />
      ))}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.sm, margin: spacing.lg, padding: spacing.md},
  });

export default ProBenefits;
