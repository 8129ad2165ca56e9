import Toast from 'react-native-toast-message';
import {durations} from '../theme/metrics';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  onUndo?: () => void;
  /** `bottom` is for a screen whose search field must stay usable. The default is `top`. */
  position?: 'top' | 'bottom';
}

function showToast(options: ToastOptions): void {
  const needsMoreTime =
    options.onUndo !== undefined || options.tone === 'error';
  Toast.show({
    type: 'notice',
    props: options,
    position: options.position ?? 'top',
    visibilityTime: needsMoreTime ? durations.toastWithAction : durations.toast,
  });
}

export function useToast() {
  return {showToast};
}
