import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import IconTile from '../shared/IconTile';

interface BenefitRowProps {
  icon: ComponentProps<typeof IconTile>['icon'];
  title: string;
  description: string;
  isCompact?: boolean;
}

function BenefitRow({icon, title, description, isCompact}: BenefitRowProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText
          variant={isCompact ? 'metadata' : 'secondary'}
          color="secondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1},
  });

export default BenefitRow;
