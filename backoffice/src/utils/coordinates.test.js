import { parseCoordinates } from './coordinates';

test.each([
  '37.7793, -122.4193',
  '37.7793,-122.4193',
  ' 37.7793\t-122.4193 ',
  '(37.7793, −122.4193)',
  '37.7793° N, 122.4193° W',
  '37,7793; -122,4193',
  '37,7793, -122,4193',
])('parses %p', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 37.7793, lng: -122.4193 });
});

test.each(['', '18 Quay Street', '12, 34', '37.7793', '-122.4193, 37.7793', '37.7, 181.0'])(
  'returns null for %p',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
