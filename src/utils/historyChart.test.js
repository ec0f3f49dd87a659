import { getChartBars } from './historyChart';
import { createRecentRange } from './historyRange';

const now = new Date('2027-01-12T08:12');
const dailyTotals = [
  { date: '2027-01-10', distanceM: 1000 },
  { date: '2027-01-11', distanceM: 200 },
  { date: '2027-01-12', distanceM: 30 },
];

function getDistances(dayCount) {
  const { bars } = getChartBars(createRecentRange(dayCount, now), dailyTotals);
  return bars.map((bar) => bar.distanceM);
}

test('a day without trips has an empty bar', () => {
  expect(getDistances(4)).toEqual([0, 1000, 200, 30]);
});

test('over 31 days are summed by week, from Monday', () => {
  expect(getDistances(32)).toEqual([0, 0, 0, 0, 1000, 230]);
});

test('over half a year is summed by month', () => {
  expect(getDistances(183)).toEqual([0, 0, 0, 0, 0, 0, 1230]);
});
