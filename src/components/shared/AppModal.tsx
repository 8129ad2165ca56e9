import type {ReactNode} from 'react';
import {Modal} from 'react-native';
import {useModalPresentation} from '../../hooks/useModalPresentation';
import ToastHost from './ToastHost';

interface AppModalProps {
  isVisible: boolean;
  /** Called by the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent native modal that extends under the system bars. */
function AppModal({isVisible, onClose, children}: AppModalProps) {
  const isPresented = useModalPresentation(isVisible);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isPresented}
      onRequestClose={onClose}>
      {children}
      {isPresented && <ToastHost />}
    </Modal>
  );
}

export default AppModal;
