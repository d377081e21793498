import { useSyncExternalStore } from 'react';
import type { Observable } from '../types/observable.type';

export function useObservable<Value>({
  subscribe,
  getValue,
}: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
