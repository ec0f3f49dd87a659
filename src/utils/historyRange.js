import { addDays, differenceInCalendarDays, format, isSameYear, startOfDay } from 'date-fns';

// A range is `{ from, to }`: half-open, in epoch ms, between two local midnights.

/** The range from `firstDay` through `lastDay`, both included. */
export function createDayRange(firstDay, lastDay = firstDay) {
  return { from: startOfDay(firstDay).getTime(), to: startOfDay(addDays(lastDay, 1)).getTime() };
}

/** The last `dayCount` days, today included. */
export function createRecentRange(dayCount, now) {
  return createDayRange(addDays(now, 1 - dayCount), now);
}

export const getLastDay = (range) => addDays(range.to, -1);

export const getDayCount = (range) => differenceInCalendarDays(range.to, range.from);

/** "5 Jan" or "28 Dec 2026 – 5 Jan". The year is shown when it is not the current one. */
export function formatRange(range, now) {
  const formatDay = (day) => format(day, isSameYear(day, now) ? 'd MMM' : 'd MMM yyyy');
  if (getDayCount(range) === 1) return formatDay(range.from);
  return `${formatDay(range.from)} – ${formatDay(getLastDay(range))}`;
}
