import { AccessibilityInfo } from 'react-native';
import { createObservable } from '../helpers/observable.helper';
import type { Observable } from '../types/observable.type';

export function observeScreenReaderStatus(): Observable<boolean> {
  const isScreenReaderOn = createObservable(false);
  void AccessibilityInfo.isScreenReaderEnabled().then(
    isScreenReaderOn.setValue,
  );
  AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    isScreenReaderOn.setValue,
  );
  return isScreenReaderOn;
}
