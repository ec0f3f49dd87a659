import {
  advanceClock,
  advanceTime,
  changePhoneClock,
  completeTrip,
  drive,
  getRequestGapsS,
  setForeground,
  setNetworkConnected,
} from '../../test/drive';
import { faults } from '../../test/inMemoryServer';
import { startApp, startAppOnTrip, waitUntilIdle } from '../../test/startApp';

jest.useFakeTimers();

const HOUR_MS = 60 * 60 * 1000;
const serverError = faults.apiError(500, 'internal');

async function startWithFailedCompletion() {
  const { app, tripId } = await startAppOnTrip();
  const removeFault = app.server.intercept('completeTrip', serverError);
  await completeTrip(app, tripId);
  return { app, tripId, removeFault };
}

test('retries follow 2, 4, 8, 16, 32 s and then every 60 s', async () => {
  const { app } = await startWithFailedCompletion();

  await advanceTime(182000);

  expect(getRequestGapsS(app, 'completeTrip')).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('the 20th failure of a completion alerts once, and the item stays queued', async () => {
  const { app, tripId } = await startWithFailedCompletion();

  await advanceTime(HOUR_MS);

  expect(app.server.getRequests('completeTrip')).toHaveLength(20);
  expect(app.alerts).toMatchObject([{ title: 'Completion not synced – tap to retry', tripId }]);
  expect(app.getTrip(tripId)).toMatchObject({ status: 'completed', syncState: 'stalled' });
});

test.each([
  ['a tap on retry', (app) => app.services.trips.retryNow()],
  ['the background task', (app) => app.controls.runBackgroundTask()],
  ['a restart', (app) => app.restart()],
  ['the foreground', (app) => setForeground(app, false).then(() => setForeground(app, true))],
  [
    'a reconnection',
    (app) => setNetworkConnected(app, false).then(() => setNetworkConnected(app, true)),
  ],
])('%s sends a stalled completion', async (_, trigger) => {
  const { app, tripId, removeFault } = await startWithFailedCompletion();
  await advanceTime(HOUR_MS);
  removeFault();

  await trigger(app);

  expect(app.server.trips.get(tripId).status).toBe('completed');
});

test('a batch is retried without limit', async () => {
  const { app, tripId } = await startAppOnTrip();
  app.server.intercept('uploadLocations', serverError, 30);
  await drive(app, { durationS: 5, speedMps: 30 });

  await advanceTime(HOUR_MS);

  expect(app.server.getPoints(tripId)).toHaveLength(5);
});

test('a failed transition holds back later ones, which count its attempts', async () => {
  const app = await startApp({ trips: [{}] });
  const tripId = app.trips[0].id;
  app.server.intercept('startTrip', serverError);
  await app.startTrip(tripId);
  await completeTrip(app, tripId);

  await advanceTime(HOUR_MS);

  expect(app.server.getRequests('completeTrip')).toEqual([]);
  expect(app.getTrip(tripId).syncState).toBe('stalled');
});

test("a failed batch holds back neither Complete nor another trip's points", async () => {
  const { app, tripId } = await startAppOnTrip({ trips: [{}, {}] });
  const secondTripId = app.trips[1].id;
  app.server.intercept('uploadLocations', (respond, { body }) =>
    body.tripId === tripId ? serverError() : respond(),
  );
  await drive(app, { durationS: 5 });
  await completeTrip(app, tripId);

  await app.startTrip(secondTripId);
  await drive(app, { durationS: 20 });

  expect(app.server.trips.get(tripId).status).toBe('completed');
  expect(app.server.getPoints(secondTripId)).not.toEqual([]);
});

test('a retry deadline from before the clock was set back is due', async () => {
  const { app, tripId } = await startAppOnTrip();
  await setForeground(app, false);
  app.server.intercept('uploadLocations', serverError, 1);
  await drive(app, { durationS: 5 });
  changePhoneClock(app, -HOUR_MS);

  await app.controls.emitFixes([]);

  expect(app.server.getPoints(tripId)).not.toEqual([]);
});

test('a location callback retries while timers are stopped', async () => {
  const app = await startApp({ trips: [{}] });
  app.server.intercept('startTrip', serverError, 1);
  await app.services.trips.accept(app.trips[0].id);
  await app.services.trips.start(app.trips[0].id);
  await setForeground(app, false);
  advanceClock(2000);

  await app.controls.emitFixes([]);

  expect(app.server.trips.get(app.trips[0].id).status).toBe('in_progress');
});

test('trips that take 20 s to download arrive with the second attempt', async () => {
  const app = await startApp();
  app.server.intercept('syncTrips', faults.slowResponse(20_000));
  const trip = await app.assignTrip();

  await advanceTime(2000);

  expect(app.getTrip(trip.id)).toBeDefined();
});

test('a failed fetch is retried', async () => {
  const app = await startApp();
  app.server.intercept('syncTrips', serverError, 1);
  const trip = await app.assignTrip();
  expect(app.services.trips.store.getState().fetchError).toMatchObject({ code: 'internal' });

  await advanceTime(2000);

  expect(app.services.trips.store.getState()).toMatchObject({ trips: [trip], fetchError: null });
});

test('an unanswered action is "waiting" only after 2 s', async () => {
  const app = await startApp({ trips: [{}] });
  const tripId = app.trips[0].id;
  app.server.intercept('acceptTrip', faults.noResponse);
  await app.services.trips.accept(tripId);

  await advanceTime(1999);
  expect(app.getTrip(tripId).syncState).toBe('sending');
  await advanceTime(1);
  expect(app.getTrip(tripId).syncState).toBe('waiting');
});

test('the background task is registered only while something is unsent', async () => {
  const { app, removeFault } = await startWithFailedCompletion();
  expect(app.controls.store.getState().isBackgroundTaskRegistered).toBe(true);
  removeFault();

  await app.services.trips.retryNow();
  await waitUntilIdle();

  expect(app.controls.store.getState().isBackgroundTaskRegistered).toBe(false);
});
