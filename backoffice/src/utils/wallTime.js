import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/**
 * A reading of the operator's clock, as the date and time inputs hold it.
 * @typedef {object} WallTime
 * @property {string} date "2027-01-12", or empty.
 * @property {string} time "08:10", or empty.
 * @property {number|null} offsetMin The UTC offset, which selects one of two occurrences.
 */

/** @returns {WallTime} */
export function toWallTime(instant, timeZone) {
  const zonedDate = new TZDate(instant, timeZone);
  return {
    date: format(zonedDate, 'yyyy-MM-dd'),
    time: format(zonedDate, 'HH:mm'),
    offsetMin: tzOffset(timeZone, new Date(instant)),
  };
}

/**
 * The instants at which `timeZone` shows this date and time, earliest first: none when a clock
 * change skips it, and two when a clock change repeats it.
 */
export function findOccurrences({ date, time }, timeZone) {
  const wallMs = Date.parse(`${date}T${time}Z`);
  if (Number.isNaN(wallMs)) return [];
  const getOffsetMin = (instant) => tzOffset(timeZone, new Date(instant));
  const offsetsMin = new Set([
    getOffsetMin(wallMs - millisecondsInDay),
    getOffsetMin(wallMs + millisecondsInDay),
  ]);
  return [...offsetsMin]
    .map((offsetMin) => ({ offsetMin, instant: wallMs - offsetMin * millisecondsInMinute }))
    .filter(({ offsetMin, instant }) => getOffsetMin(instant) === offsetMin);
}

/** Returns `{ instant }` in RFC 3339, or `{ error }` when `wallTime` is not exactly one instant. */
export function resolveWallTime(wallTime, timeZone) {
  if (!wallTime.date || !wallTime.time) return { error: 'Enter a date and a time.' };
  // A date input reads a two-digit year as the first century.
  if (wallTime.date < '2000') return { error: 'Enter the year with four digits.' };

  const occurrences = findOccurrences(wallTime, timeZone);
  if (occurrences.length === 0) {
    return { error: 'The clocks skip this time on that day. Choose an earlier or later time.' };
  }
  const occurrence =
    occurrences.length === 1
      ? occurrences[0]
      : occurrences.find(({ offsetMin }) => offsetMin === wallTime.offsetMin);
  if (!occurrence) return { error: 'Choose which of the two times you mean.' };
  return { instant: new Date(occurrence.instant).toISOString() };
}
