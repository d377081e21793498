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

/** Calls `listener` when any source changes, until the returned function is called. */
export function subscribeToAll(
  sources: Pick<Observable<unknown>, 'subscribe'>[],
  listener: () => void,
): () => void {
  const subscriptions = sources.map(source => source.subscribe(listener));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
