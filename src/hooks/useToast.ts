import Toast from 'react-native-toast-message';
import {durations} from '../theme/metrics';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  onUndo?: () => void;
}

let currentToast: {options: ToastOptions; expiryTime: number} | null = null;

export function clearCurrentToast(): void {
  currentToast = null;
}

/** Shows the current toast, if any, in the mounted host for the rest of its time. */
export function presentCurrentToast(): void {
  if (currentToast !== null) {
    Toast.show({
      type: 'notice',
      props: currentToast.options,
      visibilityTime: Math.max(0, currentToast.expiryTime - Date.now()),
      onHide: clearCurrentToast,
    });
  }
}

function showToast(options: ToastOptions): void {
  const needsMoreTime =
    options.onUndo !== undefined || options.tone === 'error';
  const durationMs = needsMoreTime
    ? durations.toastWithAction
    : durations.toast;
  currentToast = {options, expiryTime: Date.now() + durationMs};
  presentCurrentToast();
}

export function useToast() {
  return {showToast};
}
