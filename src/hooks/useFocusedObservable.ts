import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Observable } from '../types/observable.type';

/** Follows `observable` only while the screen is focused, so a hidden list never delays a scan. */
export function useFocusedObservable<Value>({
  subscribe,
  getValue,
}: Observable<Value>): Value {
  const [value, setValue] = useState(getValue);
  useFocusEffect(
    useCallback(() => {
      setValue(getValue());
      return subscribe(() => setValue(getValue()));
    }, [subscribe, getValue]),
  );
  return value;
}
