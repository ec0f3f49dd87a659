import { format } from 'date-fns';

/** Formats `date` (a Date, epoch ms or RFC 3339 string) as `14:05` or `2:05 PM`. */
export function formatClockTime(date, uses24HourClock) {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a');
}
