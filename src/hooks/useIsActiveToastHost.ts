import {useEffect, useLayoutEffect, useState} from 'react';
import {clearCurrentToast, presentCurrentToast} from './useToast';

/** The state setters of the mounted hosts, in mount order. */
let hostSetters: ((isActive: boolean) => void)[] = [];

function activateLastHost() {
  hostSetters.forEach((setIsActive, index) =>
    setIsActive(index === hostSetters.length - 1),
  );
}

/**
 * A native modal covers the root's toast host, so each modal has its own. Only the
 * host that mounted last is active, and it takes over the current toast.
 */
export function useIsActiveToastHost(): boolean {
  const [isActive, setIsActive] = useState(false);

  useLayoutEffect(() => {
    hostSetters = [...hostSetters, setIsActive];
    activateLastHost();
    return () => {
      hostSetters = hostSetters.filter(setter => setter !== setIsActive);
      activateLastHost();
      if (hostSetters.length === 0) {
        clearCurrentToast();
      }
    };
  }, []);

  useEffect(() => {
    if (isActive) {
      presentCurrentToast();
    }
  }, [isActive]);

  return isActive;
}
