import type { Observable } from '../types/observable.type';
import { createObservable, subscribeToAll } from './observable.helper';

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Recomputes a small JSON value when a source changes, and notifies only when it differs. */
export function deriveObservable<Value>(
  sources: Observable<unknown>[],
  computeValue: () => Value,
): Observable<Value> {
  const derived = createObservable(computeValue());
  subscribeToAll(sources, () => {
    const value = computeValue();
    if (!isSameJson(value, derived.getValue())) derived.setValue(value);
  });
  return derived;
}
