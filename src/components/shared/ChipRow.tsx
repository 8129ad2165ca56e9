import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';

interface ChipRowProps {
  /** `scroll` runs edge to edge and has its own side padding; `wrap` has none. */
  layout?: 'scroll' | 'wrap';
  children: ReactNode;
}

function ChipRow({layout = 'scroll', children}: ChipRowProps) {
  const styles = useThemedStyles(createStyles);

  if (layout === 'wrap') {
    return <View style={styles.wrap}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    wrap: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
    scroll: {flexGrow: 0, flexShrink: 0},
    scrollContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  });

export default ChipRow;
