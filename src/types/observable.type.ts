/** A value that changes over time, in the form that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  /** Returns the same reference until the value changes. */
  getValue: () => Value;
  subscribe: (listener: () => void) => () => void;
}
