import {useRef, useState} from 'react';

/** While a promise that `action` returned is pending, further calls are ignored. */
export function usePendingAction(action: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {isPending, runAction};
}
