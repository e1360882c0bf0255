// Subpath imports keep the rest of date-fns out of the bundle.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { parseISO } from 'date-fns/parseISO';

/** Uses UTC and milliseconds, so that timestamps sort as text in every time zone. */
export function formatTimestamp(time: Date): string {
  return formatRFC3339(new UTCDateMini(time), { fractionDigits: 3 });
}

/** Returns the local calendar date of `time` as `yyyy-MM-dd`. */
export function toCalendarDate(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` is UTC midnight: the day before, west of UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function formatCalendarDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), 'd MMM yyyy');
}
