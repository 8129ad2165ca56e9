import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppModal from './AppModal';

interface OverlayProps {
  isVisible: boolean;
  /** Called by the scrim, the Android back button and the iOS escape gesture. */
  onClose: () => void;
  placement: 'bottom' | 'center';
  children: ReactNode;
}

function Overlay({isVisible, onClose, placement, children}: OverlayProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <AppModal isVisible={isVisible} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.content, styles[placement], {paddingTop: insets.top}]}>
        {children}
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
    content: {flex: 1, pointerEvents: 'box-none'},
    bottom: {justifyContent: 'flex-end'},
    center: {justifyContent: 'center', alignItems: 'center'},
  });

export default Overlay;
