import Toast from 'react-native-toast-message';
import {durations} from '../theme/metrics';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  onUndo?: () => void;
}

function showToast(options: ToastOptions): void {
  const needsMoreTime =
    options.onUndo !== undefined || options.tone === 'error';
  Toast.show({
    type: 'notice',
    props: options,
    visibilityTime: needsMoreTime ? durations.toastWithAction : durations.toast,
  });
}

export function useToast() {
  return {showToast};
}
