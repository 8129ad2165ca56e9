import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import IconTile from '../shared/IconTile';
import Panel from '../shared/Panel';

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
        <View key={key} accessible style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="rowTitle">{t(`benefits.${key}.title`)}</AppText>
            <AppText variant="metadata" color="secondary">
              {t(`benefits.${key}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.sm, margin: spacing.lg, padding: spacing.md},
    benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1},
  });

export default ProBenefits;
