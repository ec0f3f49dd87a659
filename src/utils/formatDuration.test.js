import { formatDuration, formatElapsedTime, formatRelativeTime } from './formatDuration';

test.each([
  [0, '0 min'],
  [45, '45 s'],
  [1380, '23 min'],
  [3590, '1 h'],
  [50_700, '14 h 05'],
])('formats a duration of %i s as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

test.each([
  [-5, '0:00'],
  [848.9, '14:08'],
  [3848, '1:04:08'],
])('formats an elapsed time of %d s as %s', (elapsedS, expectedText) => {
  expect(formatElapsedTime(elapsedS)).toBe(expectedText);
});

test.each([
  [-0.5, 'now'],
  [52.5, 'in 53 min'],
  [90, 'in 1 h 30'],
  [363, 'in 6 h'],
  [-8, '8 min ago'],
  [24 * 60, null],
])('formats a time %d minutes ahead as %s', (minutes, expectedText) => {
  const now = Date.UTC(2027, 0, 12);
  expect(formatRelativeTime(now + minutes * 60_000, now)).toBe(expectedText);
});
