import type { Observable } from '../types/observable.type';

export interface WritableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(
  initialValue: Value,
): WritableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();

  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
