import { getStopName, getTodayCounts, getUpcomingTrips } from './tripSelectors';

const now = new Date('2027-01-12T08:12');
const TODAY = '2027-01-12T00:10';
const YESTERDAY = '2027-01-11T23:50';
const TOMORROW = '2027-01-13T09:00';

test('a stop without a label is named by its address', () => {
  expect(getStopName({ label: null, address: '18 Quay Street' })).toBe('18 Quay Street');
});

test('upcoming trips are the assigned and accepted ones, earliest first', () => {
  const trips = [
    { id: 'later', status: 'assigned', scheduledAt: TOMORROW },
    { id: 'started', status: 'in_progress', scheduledAt: YESTERDAY },
    { id: 'earlier', status: 'accepted', scheduledAt: TODAY },
  ];
  expect(getUpcomingTrips(trips).map((trip) => trip.id)).toEqual(['earlier', 'later']);
});

describe('today’s counts', () => {
  test('assigned counts today’s assigned and accepted trips', () => {
    const trips = [
      { status: 'assigned', scheduledAt: TODAY },
      { status: 'accepted', scheduledAt: TODAY },
      { status: 'assigned', scheduledAt: TOMORROW },
    ];
    expect(getTodayCounts(trips, now).assignedCount).toBe(2);
  });

  test('a trip in progress counts even if it began yesterday', () => {
    const trips = [{ status: 'in_progress', scheduledAt: YESTERDAY }];
    expect(getTodayCounts(trips, now).inProgressCount).toBe(1);
  });

  test('a completed trip belongs to the day on which it ended', () => {
    const trips = [
      { status: 'completed', scheduledAt: YESTERDAY, completedAt: TODAY, distanceM: 900 },
      { status: 'completed', scheduledAt: TODAY, completedAt: YESTERDAY, distanceM: 5000 },
    ];
    expect(getTodayCounts(trips, now)).toMatchObject({ completedCount: 1, distanceM: 900 });
  });

  test('a cancelled trip adds its distance but no completion', () => {
    const trips = [{ status: 'cancelled', cancelledAt: TODAY, distanceM: 2100 }];
    expect(getTodayCounts(trips, now)).toMatchObject({ completedCount: 0, distanceM: 2100 });
  });
});
