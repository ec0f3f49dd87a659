import { TZDate } from '@date-fns/tz';
import { addDays, format, isValid, parse, startOfDay } from 'date-fns';

// The days of a period are offsets from today. `endDay` is excluded.
export const PERIODS = [
  { value: 'upcoming', label: 'From today', startDay: 0, order: 'asc' },
  { value: 'today', label: 'Today', startDay: 0, endDay: 1, order: 'asc' },
  { value: 'tomorrow', label: 'Tomorrow', startDay: 1, endDay: 2, order: 'asc' },
  { value: 'past', label: 'Earlier', endDay: 0, order: 'desc' },
  { value: 'all', label: 'All', order: 'desc' },
  { value: 'custom', label: 'Dates', order: 'asc' },
];

/** The status filter for every trip that has yet to start. */
export const NOT_STARTED_FILTER = 'not_started';
const NOT_STARTED_STATUSES = ['unassigned', 'assigned', 'accepted'];

/** Reads the filters from the page's URL. Without a chosen period, a search covers all dates. */
export function parseTripFilters(searchParams) {
  const getValue = (name) => searchParams.get(name) ?? '';
  const isKnownPeriod = PERIODS.some(({ value }) => value === getValue('period'));
  const defaultPeriod = getValue('search') ? 'all' : 'upcoming';
  return {
    period: isKnownPeriod ? getValue('period') : defaultPeriod,
    search: getValue('search'),
    status: getValue('status'),
    driverId: getValue('driverId'),
    firstDate: getValue('firstDate'),
    lastDate: getValue('lastDate'),
  };
}

export const isRangeReversed = ({ period, firstDate, lastDate }) =>
  period === 'custom' && Boolean(firstDate && lastDate) && lastDate < firstDate;

function getDayStart(day, offsetDays) {
  if (offsetDays === undefined || !isValid(day)) return undefined;
  return new Date(startOfDay(addDays(day, offsetDays))).toISOString();
}

/** The API's query parameters for `filters`, with days that begin at midnight in `timeZone`. */
export function getTripListParams(filters, timeZone, now) {
  const period = PERIODS.find(({ value }) => value === filters.period);
  const today = new TZDate(now, timeZone);
  const parseDate = (date) => parse(date, 'yyyy-MM-dd', today);
  const isCustom = period.value === 'custom';
  return {
    q: filters.search || undefined,
    status:
      filters.status === NOT_STARTED_FILTER ? NOT_STARTED_STATUSES : filters.status || undefined,
    driverId: filters.driverId || undefined,
    from: isCustom
      ? getDayStart(parseDate(filters.firstDate), 0)
      : getDayStart(today, period.startDay),
    to: isCustom ? getDayStart(parseDate(filters.lastDate), 1) : getDayStart(today, period.endDay),
    order: period.order,
  };
}

export const getExportFileName = (timeZone, now) =>
  `amberline-trips-${format(new TZDate(now, timeZone), 'yyyy-MM-dd')}.csv`;
