import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {durations} from '../theme/metrics';

/** Shared by all modals, like the native presentation stack that it tracks. */
let lastDismissalTime = -Infinity;

/**
 * Follows `isVisible`, but turns true only once the previous modal has finished
 * its dismissal: iOS drops a presentation that starts earlier.
 */
export function useModalPresentation(isVisible: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    // A modal does not avoid a keyboard that was open before it.
    Keyboard.dismiss();
    const elapsedMs = Math.max(0, Date.now() - lastDismissalTime);
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (elapsedMs < durations.modalDismissal) {
      timer = setTimeout(
        () => setIsPresented(true),
        durations.modalDismissal - elapsedMs,
      );
    } else {
      setIsPresented(true);
    }
    return () => {
      clearTimeout(timer);
      setIsPresented(false);
      lastDismissalTime = Date.now();
    };
  }, [isVisible]);

  return isVisible && isPresented;
}
