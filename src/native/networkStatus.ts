import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { createObservable } from '../helpers/observable.helper';
import type { Observable } from '../types/observable.type';

/** An unknown connection counts as online, so that requests are still attempted. */
export function observeNetworkStatus(
  isForeground: Observable<boolean>,
): Observable<boolean> {
  const isOnline = createObservable(true);

  // The default configuration polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type }) =>
    isOnline.setValue(type !== NetInfoStateType.none),
  );

  // iOS delivers no network events to a suspended app.
  isForeground.subscribe(() => {
    if (isForeground.getValue()) void NetInfo.refresh();
  });

  return isOnline;
}
