import { formatClockTime } from './formatTime';

test.each([
  [true, '14:05'],
  [false, '2:05 PM'],
])('with uses24HourClock %s the time is %s', (uses24HourClock, expected) => {
  expect(formatClockTime(new Date(2027, 0, 11, 14, 5), uses24HourClock)).toBe(expected);
});
