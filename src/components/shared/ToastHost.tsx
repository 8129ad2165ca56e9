import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {ToastClearanceContext} from '../../context/ToastClearanceContext';
import {useIsActiveToastHost} from '../../hooks/useIsActiveToastHost';
import {useTheme} from '../../hooks/useTheme';
import ToastNotice from './ToastNotice';

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  notice: ({props, hide, isVisible}) =>
    isVisible ? <ToastNotice options={props} onHide={hide} /> : null,
};

/**
 * Shows toasts at the bottom, above the keyboard and whatever calls `useToastClearance`.
 * Layout sets the position: the library fixes its offsets when a toast appears, so they
 * would not follow a navigation, and it avoids the keyboard only on iOS.
 */
function ToastHost() {
  const {sizes, spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useContext(ToastClearanceContext);
  const isActive = useIsActiveToastHost();

  if (!isActive) {
    return null;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.host}>
      <View
        style={[
          styles.toastArea,
          {minHeight: insets.top + sizes.floatingClearance},
        ]}>
        <Toast
          config={TOAST_CONFIG}
          // The default type mounts an invisible toast that takes taps.
          type="notice"
          position="bottom"
          bottomOffset={spacing.sm}
          avoidKeyboard={false}
        />
      </View>
      <View
        style={[styles.clearance, {height: Math.max(clearance, insets.bottom)}]}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toastArea: {flex: 1, pointerEvents: 'box-none'},
  clearance: {flexShrink: 1, pointerEvents: 'none'},
});

export default ToastHost;
