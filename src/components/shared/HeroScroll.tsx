import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';

const SCROLL_THROTTLE_MS = 32;

interface HeroScrollProps {
  /** Stays above the content, and turns opaque when it scrolls. */
  renderHeader?: (isScrolled: boolean) => ReactNode;
  /** Starts with a hero. */
  children: ReactNode;
}

/** Keeps the light status bar on a dark ground when the hero scrolls away or overscrolls. */
function HeroScroll({renderHeader, children}: HeroScrollProps) {
  const styles = useThemedStyles(createStyles);
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.header,
          isScrolled && styles.opaque,
          {minHeight: insets.top},
        ]}>
        {renderHeader?.(isScrolled)}
      </View>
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
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {flex: 1},
    header: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      pointerEvents: 'box-none',
    },
    opaque: {backgroundColor: colors.heroStart},
    backdrop: {
      position: 'absolute',
      left: 0,
      right: 0,
      backgroundColor: colors.heroStart,
    },
  });

export default HeroScroll;
