import {createContext} from 'react';

/** Keeps toasts at least `height` above the bottom edge until the returned function is called. */
export const ReserveToastClearanceContext = createContext<
  (height: number) => () => void
>(() => () => undefined);

/** The largest reserved height. */
export const ToastClearanceContext = createContext(0);
