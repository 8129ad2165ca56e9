import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalPresentation} from '../../hooks/useModalPresentation';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';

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
  const isPresented = useModalPresentation(isVisible);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isPresented}
      onRequestClose={onClose}>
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
    </Modal>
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
