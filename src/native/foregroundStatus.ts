import { AppState } from 'react-native';
import { createObservable } from '../helpers/observable.helper';
import type { Observable } from '../types/observable.type';

/** iOS's `inactive` state (a system prompt, Control Centre) counts as the foreground. */
export function observeForegroundStatus(): Observable<boolean> {
  const isForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    isForeground.setValue(state !== 'background'),
  );
  return isForeground;
}
