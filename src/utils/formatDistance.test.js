import { formatDistance, formatDistanceValue } from './formatDistance';

test.each([
  [0, 'km', '0 km'],
  [347, 'km', '350 m'],
  [996, 'km', '1.0 km'],
  [13_660, 'km', '13.7 km'],
  [99_960, 'km', '100 km'],
  [1_486_200, 'km', '1,486 km'],
  [347, 'mi', '0.2 mi'],
  [13_660, 'mi', '8.5 mi'],
])('formats %i m in %s as %s', (distanceM, unit, expectedText) => {
  expect(formatDistance(distanceM, unit)).toBe(expectedText);
});

test('the value alone never switches to metres', () => {
  expect(formatDistanceValue(347, 'km')).toBe('0.3');
});
