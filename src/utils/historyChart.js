import { eachDayOfInterval, parseISO, startOfDay, startOfISOWeek, startOfMonth } from 'date-fns';

import { getDayCount, getLastDay } from './historyRange';

const PERIODS = [
  { name: 'day', maxDayCount: 31, getStart: startOfDay },
  { name: 'week', maxDayCount: 182, getStart: startOfISOWeek },
  { name: 'month', maxDayCount: Infinity, getStart: startOfMonth },
];

/** One bar per day of `range`, or per week or month when daily bars would be too thin. */
export function getChartBars(range, dailyTotals) {
  const period = PERIODS.find(({ maxDayCount }) => getDayCount(range) <= maxDayCount);
  const getBarStart = (day) => period.getStart(day).getTime();

  const days = eachDayOfInterval({ start: range.from, end: getLastDay(range) });
  const distancesByStart = new Map(days.map((day) => [getBarStart(day), 0]));
  for (const { date, distanceM } of dailyTotals) {
    const start = getBarStart(parseISO(date));
    if (distancesByStart.has(start)) {
      distancesByStart.set(start, distancesByStart.get(start) + distanceM);
    }
  }
  return {
    periodName: period.name,
    bars: [...distancesByStart].map(([start, distanceM]) => ({ start, distanceM })),
  };
}
