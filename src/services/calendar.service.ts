import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { getLocalDate } from '../helpers/date.helper';
import { createObservable } from '../helpers/observable.helper';
import type { Observable } from '../types/observable.type';

export interface CalendarService {
  /** The local date as YYYY-MM-DD. */
  today: Observable<string>;
  /** Advances `today` at each local midnight until the returned function is called. */
  start(): () => void;
}

export function createCalendarService(
  isForeground: Observable<boolean>,
): CalendarService {
  const today = createObservable(getLocalDate(Date.now()));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    today.setValue(getLocalDate(Date.now()));
    clearTimeout(timer);
    timer = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
  }

  return {
    today,
    start() {
      updateToday();
      // Timers are suspended in the background, where the time zone can also change.
      const unsubscribe = isForeground.subscribe(updateToday);
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}
