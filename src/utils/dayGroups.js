import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

const RELATIVE_DAY_NAMES = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** The local calendar date of `time`, as the API writes it: "2027-01-12". */
export function formatDayKey(time) {
  return format(time, 'yyyy-MM-dd');
}

/** "Today", "Tomorrow", "Yesterday" or "Monday 11 January", with the year when it differs. */
export function formatDayTitle(time, now) {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(time, now)] ??
    format(time, isSameYear(time, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy')
  );
}

/** For use inside a sentence: "today", "tomorrow", "yesterday" or "Mon 11 Jan". */
export function formatShortDay(time, now) {
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(time, now)];
  return relativeName?.toLowerCase() ?? format(time, 'EEE d MMM');
}

/** Groups `items`, already sorted by `getTime`, into SectionList sections of one local day each. */
export function groupByDay(items, getTime, now) {
  const sections = [];
  for (const item of items) {
    const time = new Date(getTime(item));
    const key = time.toDateString();
    if (sections.at(-1)?.key !== key) {
      sections.push({ key, title: formatDayTitle(time, now), data: [] });
    }
    sections.at(-1).data.push(item);
  }
  return sections;
}
