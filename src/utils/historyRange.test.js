import { createDayRange, createRecentRange, formatRange, getDayCount } from './historyRange';

const now = new Date('2027-01-12T08:12');
const getMidnight = (date) => new Date(`${date}T00:00`).getTime();

test('the last 7 days run from a local midnight to the end of today', () => {
  expect(createRecentRange(7, now)).toEqual({
    from: getMidnight('2027-01-06'),
    to: getMidnight('2027-01-13'),
  });
});

test('a range without a last day covers one day', () => {
  expect(getDayCount(createDayRange(now))).toBe(1);
});

test('a last day that is given as its final millisecond adds no further day', () => {
  const range = createDayRange(getMidnight('2027-01-04'), new Date('2027-01-05T23:59:59.999'));
  expect(range.to).toBe(getMidnight('2027-01-06'));
});

test.each([
  [1, '12 Jan'],
  [7, '6 Jan – 12 Jan'],
  [30, '14 Dec 2026 – 12 Jan'],
])('formats the last %i days as %s', (dayCount, expectedText) => {
  expect(formatRange(createRecentRange(dayCount, now), now)).toBe(expectedText);
});
