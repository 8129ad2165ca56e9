import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {Tone} from '../../theme/tones';
import AppText from '../shared/AppText';
import type {IconName} from '../shared/Icon';
import IconTile from '../shared/IconTile';

interface ImportHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

function ImportHeading({icon, tone, title, message}: ImportHeadingProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="secondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    container: {alignItems: 'center', gap: spacing.sm, padding: spacing.sm},
  });

export default ImportHeading;
