import { createLinks } from './links';

const linking = { openUrl: (url) => url };

test.each([
  ['android', 'geo:37.780000,0.000000?q=37.780000,0.000000'],
  ['ios', 'maps://?daddr=37.780000,0.000000&dirflg=d'],
])('navigation on %s opens %s', (platform, url) => {
  expect(createLinks({ linking, platform }).openNavigation({ lat: 37.78, lng: 1e-7 })).toBe(url);
});

test('a phone number is dialed without its formatting', () => {
  expect(createLinks({ linking }).openDialer('+1 (415) 555-0199')).toBe('tel:+14155550199');
});
