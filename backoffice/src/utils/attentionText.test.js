import { describeAttentionItem } from './attentionText';
import { createTimeFormat } from './timeFormat';

const NOW = Date.parse('2027-01-12T08:12:00Z');
const baseItem = {
  since: '2027-01-12T08:09:00Z',
  scheduledAt: '2027-01-12T08:20:00Z',
  reminderSentAt: null,
  driver: { name: 'Tom Alvarez', plate: '7BQD902', seats: 16 },
};

const describeItem = (fields) =>
  describeAttentionItem(
    { ...baseItem, ...fields },
    createTimeFormat({ timeZone: 'UTC', today: '2027-01-12', uses24HourClock: true }),
    NOW,
  );

test.each([
  ['unassigned', '08:20 trip has no driver', 'Pickup in 8 min'],
  ['undelivered', '08:20 trip not delivered', 'Tom’s app hasn’t received the latest change'],
  ['not_accepted', '08:20 trip not accepted', 'Waiting for Tom'],
  ['late_start', '08:20 trip not started', 'Tom is 3 min late'],
  ['no_position', 'No signal from Tom', 'No position for 3 min'],
  ['long_running', '08:20 trip still running', 'Tom started 3 min ago'],
  [
    'driven_after_removal',
    'Tom drove a withdrawn trip',
    'The 08:20 trip had been cancelled or reassigned',
  ],
  ['driver_suspended', 'Tom is suspended', 'The 08:20 trip is still in progress'],
  ['driver_pending', 'Tom Alvarez registered', '7BQD902 · 16 seats'],
])('describes %s', (kind, title, detail) => {
  expect(describeItem({ kind })).toEqual({ title, detail });
});

test('says when the driver was sent an SMS', () => {
  const item = { kind: 'not_accepted', reminderSentAt: '2027-01-12T08:02:00Z' };
  expect(describeItem(item).detail).toBe('Tom was sent a text at 08:02');
});

test('distinguishes a withdrawal that the former driver has not received', () => {
  const item = { kind: 'undelivered', isDismissible: true };
  expect(describeItem(item).title).toBe('Tom may still drive the 08:20 trip');
});
