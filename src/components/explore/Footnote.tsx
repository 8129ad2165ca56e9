import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon, {type IconName} from '../shared/Icon';

interface FootnoteProps {
  icon: IconName;
  text: string;
}

function Footnote({icon, text}: FootnoteProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <Icon name={icon} size="md" color="success" />
      <AppText variant="metadata" color="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
    },
    text: {flex: 1},
  });

export default Footnote;
