import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import FocusedStatusBar from './FocusedStatusBar';

interface ScreenProps {
  /** `hero` when the top of the screen is dark in both colour schemes. */
  tone?: 'default' | 'hero';
  background?: 'page' | 'surface' | 'heroStart';
  children: ReactNode;
}

/**
 * The root of a route. `ScreenHeader` applies the top inset; `ActionBar` or
 * `ScreenScroll` applies the bottom one, which the keyboard is allowed to cover.
 */
function Screen({
  tone = 'default',
  background = 'page',
  children,
}: ScreenProps) {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        {
          backgroundColor: colors[background],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <FocusedStatusBar isOnDark={isDark || tone === 'hero'} />
      <View style={styles.screen}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});

export default Screen;
