import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar day of `time` in the phone's time zone, as YYYY-MM-DD. */
export function getLocalDate(time: Date | string | number): string {
  return formatISO(time, { representation: 'date' });
}
