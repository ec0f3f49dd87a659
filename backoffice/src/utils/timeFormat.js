import { TZDate, tzName } from '@date-fns/tz';
import { format } from 'date-fns';

import { formatClockTime } from '../../../src/utils/formatTime';
import { findOccurrences, toWallTime } from './wallTime';

/**
 * Formatters for `timeZone`, whose current date is `today` ("2027-01-12"). Each takes epoch
 * milliseconds or an RFC 3339 string.
 */
export function createTimeFormat({ timeZone, today, uses24HourClock }) {
  const toZonedDate = (instant) => new TZDate(instant, timeZone);
  const getAbbreviation = (instant) => tzName(timeZone, new Date(instant), 'short');

  /** "08:10". A time that a clock change repeats also names its offset: "01:30 PDT". */
  function formatTime(instant) {
    const time = formatClockTime(toZonedDate(instant), uses24HourClock);
    const isRepeated = findOccurrences(toWallTime(instant, timeZone), timeZone).length > 1;
    return isRepeated ? `${time} ${getAbbreviation(instant)}` : time;
  }

  /** "Tue 12 Jan" in the current year, otherwise "31 Dec 2026". */
  function formatDate(instant) {
    const date = toZonedDate(instant);
    return format(date, today.startsWith(format(date, 'yyyy')) ? 'EEE d MMM' : 'd MMM yyyy');
  }

  const isToday = (instant) => toWallTime(instant, timeZone).date === today;

  const formatDateTime = (instant) => `${formatDate(instant)}, ${formatTime(instant)}`;

  /** The time, preceded by the date unless that is today. */
  const formatShortDateTime = (instant) =>
    isToday(instant) ? formatTime(instant) : formatDateTime(instant);

  /** "Los Angeles (PST)". */
  function formatZoneLabel(instant = Date.now()) {
    const city = timeZone.split('/').at(-1).replaceAll('_', ' ');
    const abbreviation = getAbbreviation(instant);
    return city === abbreviation ? city : `${city} (${abbreviation})`;
  }

  return {
    timeZone,
    isToday,
    formatTime,
    formatDate,
    formatDateTime,
    formatShortDateTime,
    formatZoneLabel,
  };
}
