import type {ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import HeroGradient from '../shared/HeroGradient';

interface AppBackdropProps {
  children: ReactNode;
}

/** A full-screen background for what shows instead of the navigator. */
function AppBackdrop({children}: AppBackdropProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <HeroGradient glowColor={colors.heroGlow} style={styles.backdrop}>
      <StatusBar barStyle="light-content" />
      {children}
    </HeroGradient>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      justifyContent: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.xxxl,
    },
  });

export default AppBackdrop;
