import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';

interface HeroScrollProps {
  /** Starts with a hero. */
  children: ReactNode;
}

/** Keeps the light status bar on a dark ground when the hero scrolls away or overscrolls. */
function HeroScroll({children}: HeroScrollProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();

  return (
    <View style={styles.container}>
      <ScrollView contentContainerStyle={{paddingBottom: insets.bottom}}>
        <View
          style={[styles.backdrop, {top: -windowHeight, height: windowHeight}]}
        />
        {children}
      </ScrollView>
      <View style={[styles.backdrop, {height: insets.top}]} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {flex: 1},
    backdrop: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      backgroundColor: colors.heroStart,
    },
  });

export default HeroScroll;
