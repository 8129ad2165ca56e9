import type {Unsubscribe} from '../../src/types/platformServices';

export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  /** Calls `listener` with the current value, then on every change. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) {
        return;
      }
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
