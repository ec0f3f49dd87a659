import { createRecentRange } from './historyRange';
import { mergeHistory } from './mergeHistory';

const range = createRecentRange(7, new Date('2027-01-12T12:00'));

const createTrip = (id, completedAt, fields) => ({
  id,
  status: 'completed',
  completedAt,
  distanceM: 1000,
  durationS: 60,
  version: 4,
  isCompletionPending: false,
  ...fields,
});
const serverTrip = createTrip('server', '2027-01-12T09:00');
const unsyncedTrip = createTrip('unsynced', '2027-01-12T10:00', { isCompletionPending: true });
const totals = { tripCount: 1, distanceM: 1000, durationS: 60 };
const page = {
  trips: [serverTrip],
  nextCursor: null,
  totals,
  dailyTotals: [{ date: '2027-01-12', ...totals }],
};

test('an unsynced completion is listed by its end time', () => {
  expect(mergeHistory([page], [unsyncedTrip], range).trips).toEqual([unsyncedTrip, serverTrip]);
});

test('an unsynced completion is added to the totals and to its day', () => {
  const expectedTotals = { tripCount: 2, distanceM: 2000, durationS: 120 };
  expect(mergeHistory([page], [unsyncedTrip], range)).toMatchObject({
    totals: expectedTotals,
    dailyTotals: [{ date: '2027-01-12', ...expectedTotals }],
  });
});

test('a completion stays listed once it has synced, before the pages are reloaded', () => {
  const syncedTrip = { ...unsyncedTrip, isCompletionPending: false };
  expect(mergeHistory([page], [syncedTrip], range).trips).toContain(syncedTrip);
});

test('a trip in both sources is counted once', () => {
  expect(mergeHistory([page], [{ ...serverTrip }], range).totals).toEqual(totals);
});

test('a newer cached version corrects the totals', () => {
  const newerTrip = { ...serverTrip, version: 5, distanceM: 1400 };
  expect(mergeHistory([page], [newerTrip], range).totals.distanceM).toBe(1400);
});

test('an older cached version is ignored', () => {
  const olderTrip = { ...serverTrip, version: 3, distanceM: 10 };
  expect(mergeHistory([page], [olderTrip], range).trips).toEqual([serverTrip]);
});

test('a synced trip of a page that is not loaded yet is not counted again', () => {
  const earlierTrip = createTrip('earlier', '2027-01-12T07:00');
  const firstPage = { ...page, nextCursor: 'next' };
  expect(mergeHistory([firstPage], [earlierTrip], range).totals).toEqual(totals);
});

test.each([
  ['ended outside the range', { completedAt: '2027-01-05T23:59' }],
  ['has not ended', { status: 'in_progress', completedAt: null }],
])('a cached trip that %s is left out', (_, fields) => {
  expect(mergeHistory([page], [{ ...unsyncedTrip, ...fields }], range).trips).toEqual([serverTrip]);
});

test('without any page, the cached trips are the history', () => {
  expect(mergeHistory([], [unsyncedTrip], range).trips).toEqual([unsyncedTrip]);
});
