import {useCallback, useState, type ReactNode} from 'react';
import {
  ReserveToastClearanceContext,
  ToastClearanceContext,
} from './ToastClearanceContext';

interface ToastClearanceProviderProps {
  children: ReactNode;
}

function ToastClearanceProvider({children}: ToastClearanceProviderProps) {
  const [reservations, setReservations] = useState<{height: number}[]>([]);
  const clearance = Math.max(0, ...reservations.map(({height}) => height));

  const reserveClearance = useCallback((height: number) => {
    const reservation = {height};
    setReservations(current => [...current, reservation]);
    return () =>
      setReservations(current => current.filter(item => item !== reservation));
  }, []);

  return (
    <ReserveToastClearanceContext value={reserveClearance}>
      <ToastClearanceContext value={clearance}>
        {children}
      </ToastClearanceContext>
    </ReserveToastClearanceContext>
  );
}

export default ToastClearanceProvider;
