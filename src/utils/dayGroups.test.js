import { formatDayTitle, formatShortDay, groupByDay } from './dayGroups';

// Times without an offset are local, so these tests hold in every time zone.
const now = new Date('2027-01-12T08:12');

test.each([
  ['2027-01-12T23:59', 'Today'],
  ['2027-01-13T00:00', 'Tomorrow'],
  ['2027-01-11T23:59', 'Yesterday'],
  ['2027-01-14T10:00', 'Thursday 14 January'],
  ['2026-12-31T10:00', 'Thursday 31 December 2026'],
])('titles %s as %s', (time, expectedTitle) => {
  expect(formatDayTitle(new Date(time), now)).toBe(expectedTitle);
});

test.each([
  ['2027-01-13T09:00', 'tomorrow'],
  ['2027-01-14T09:00', 'Thu 14 Jan'],
])('shortens %s to %s', (time, expectedText) => {
  expect(formatShortDay(new Date(time), now)).toBe(expectedText);
});

test('starts a new section at local midnight', () => {
  const times = ['2027-01-12T09:00', '2027-01-12T23:59', '2027-01-13T00:00'];

  expect(groupByDay(times, (time) => time, now)).toMatchObject([
    { title: 'Today', data: times.slice(0, 2) },
    { title: 'Tomorrow', data: times.slice(2) },
  ]);
});
