import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';

const SCROLL_THROTTLE_MS = 32;

interface HeroScrollProps {
  /** Starts with a hero. */
  children: ReactNode;
}

/** Keeps the light status bar on a dark ground when the hero scrolls away or overscrolls. */
function HeroScroll({children}: HeroScrollProps) {
  const styles = useThemedStyles(createStyles);
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();

  return (
    <View style={styles.container}>
      <ScrollView
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > insets.top)
        }
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <View
          style={[styles.backdrop, {top: -windowHeight, height: windowHeight}]}
        />
        {children}
      </ScrollView>
      {isScrolled && <View style={[styles.backdrop, {height: insets.top}]} />}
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
