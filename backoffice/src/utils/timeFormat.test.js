import { createTimeFormat } from './timeFormat';

const options = { today: '2027-01-12', uses24HourClock: true };
const timeFormat = createTimeFormat({ ...options, timeZone: 'America/Los_Angeles' });

test('formats the time in the operator’s zone', () => {
  expect(timeFormat.formatTime('2027-01-12T16:10:00Z')).toBe('08:10');
});

test('distinguishes the occurrences of a repeated time', () => {
  expect(timeFormat.formatTime('2027-11-07T08:30:00Z')).toBe('01:30 PDT');
  expect(timeFormat.formatTime('2027-11-07T09:30:00Z')).toBe('01:30 PST');
});

test('omits the date only on the operator’s current day', () => {
  expect(timeFormat.formatShortDateTime('2027-01-12T16:10:00Z')).toBe('08:10');
  expect(timeFormat.formatShortDateTime('2027-01-13T08:10:00Z')).toBe('Wed 13 Jan, 00:10');
});

test('includes a year other than the current one', () => {
  expect(timeFormat.formatDate('2027-01-01T02:00:00Z')).toBe('31 Dec 2026');
});

test('labels the zone', () => {
  expect(timeFormat.formatZoneLabel('2027-01-12T16:10:00Z')).toBe('Los Angeles (PST)');
  expect(createTimeFormat({ ...options, timeZone: 'UTC' }).formatZoneLabel()).toBe('UTC');
});
