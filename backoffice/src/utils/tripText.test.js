import polyline from '@mapbox/polyline';

import { createTimeFormat } from './timeFormat';
import { describeDelivery, describeProgress } from './tripText';

const NOW = Date.parse('2027-01-12T08:12:00Z');

describe('describeProgress', () => {
  const drivenTrip = {
    status: 'in_progress',
    startedAt: '2027-01-12T08:00:00Z',
    plannedPolyline: polyline.encode([
      [0, 0],
      [0.1, 0],
    ]),
  };
  const vehicle = { lat: 0.05, lng: 0, ageS: 119 };

  test('gives the remaining distance of a moving vehicle', () => {
    expect(describeProgress(drivenTrip, vehicle, NOW)).toEqual({ text: '5.6 km to go' });
  });

  test('gives no distance without a planned route', () => {
    const trip = { ...drivenTrip, plannedPolyline: null };
    expect(describeProgress(trip, vehicle, NOW)).toEqual({ text: 'On the road' });
  });

  test('flags a position that is two minutes old', () => {
    expect(describeProgress(drivenTrip, { ...vehicle, ageS: 120 }, NOW)).toEqual({
      text: 'No signal for 2 min',
      isProblem: true,
    });
  });

  test('flags a pickup time that has passed', () => {
    const trip = { status: 'assigned', scheduledAt: '2027-01-12T08:10:00Z' };
    expect(describeProgress(trip, undefined, NOW)).toEqual({
      text: 'Not accepted, 2 min late',
      isProblem: true,
    });
  });

  test('counts down to a later pickup', () => {
    const trip = { status: 'accepted', scheduledAt: '2027-01-12T09:05:00Z' };
    expect(describeProgress(trip, undefined, NOW)).toEqual({ text: 'in 53 min' });
  });
});

describe('describeDelivery', () => {
  const timeFormat = createTimeFormat({
    timeZone: 'UTC',
    today: '2027-01-12',
    uses24HourClock: true,
  });

  test('says when the SMS for an undelivered change went out', () => {
    const trip = { driver: {}, isDelivered: false, reminderSentAt: '2027-01-12T08:02:00Z' };
    expect(describeDelivery(trip, timeFormat)).toBe('Not delivered, SMS 08:02');
  });

  test('returns null without a driver', () => {
    expect(describeDelivery({ driver: null }, timeFormat)).toBeNull();
  });
});
