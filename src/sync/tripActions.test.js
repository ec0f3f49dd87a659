import { advanceClock, completeTrip, drive, setNetworkConnected } from '../../test/drive';
import { startApp, startAppOnTrip } from '../../test/startApp';

jest.useFakeTimers();

const getTripState = (app) => app.services.trips.store.getState();

test('a double tap queues one action', async () => {
  const app = await startApp({ trips: [{}] });
  await setNetworkConnected(app, false);
  const accept = () => app.services.trips.accept(app.trips[0].id);

  await Promise.all([accept(), accept()]);

  expect(getTripState(app).unsentCount).toBe(1);
});

test('Start is refused while another trip is in progress', async () => {
  const { app } = await startAppOnTrip({ trips: [{}, { status: 'accepted' }] });

  const start = app.services.trips.start(app.trips[1].id);

  await expect(start).rejects.toMatchObject({ code: 'trip_in_progress' });
});

test('Start is refused for a cancelled trip', async () => {
  const app = await startApp({ trips: [{ status: 'cancelled' }] });

  const start = app.services.trips.start(app.trips[0].id);

  await expect(start).rejects.toMatchObject({ code: 'invalid_transition' });
});

test('Complete works without the location permission', async () => {
  const { app, tripId } = await startAppOnTrip();
  app.controls.setLocationPermission('denied');

  await completeTrip(app, tripId);

  expect(app.server.trips.get(tripId).status).toBe('completed');
});

test('a Complete that cannot be stored rejects, and the trip goes on', async () => {
  const { app, tripId } = await startAppOnTrip();
  jest.spyOn(app.adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk failure'));

  await expect(app.services.trips.complete(tripId)).rejects.toThrow('Disk failure');

  expect(getTripState(app).activeTripId).toBe(tripId);
});

test('the path of a synced trip comes from the server', async () => {
  const { app, tripId } = await startAppOnTrip();
  await drive(app, { durationS: 10, speedMps: 30 });
  await completeTrip(app, tripId);

  expect(await app.services.trips.getPath(tripId)).toHaveLength(10);
  expect(app.server.getRequests('getTripPath')).toHaveLength(1);
});

test('the latest assignment is new until it is opened', async () => {
  const app = await startApp();
  await app.assignTrip();
  const latestTrip = await app.assignTrip();
  expect(getTripState(app).newTripId).toBe(latestTrip.id);

  await app.services.trips.markOpened(latestTrip.id);

  expect(getTripState(app).newTripId).toBeNull();
});

test('an accepted trip is no longer new', async () => {
  const app = await startApp();
  const trip = await app.assignTrip();

  await app.services.trips.accept(trip.id);

  expect(getTripState(app).newTripId).toBeNull();
});

test('fixes and fetches leave the identity of unchanged trips', async () => {
  const { app } = await startAppOnTrip();
  const { trips } = getTripState(app);

  await drive(app, { durationS: 30 });
  await app.services.trips.refresh();

  expect(getTripState(app).trips).toBe(trips);
});

test('a trip leaves the cache 48 hours after its end', async () => {
  const { app, tripId } = await startAppOnTrip();
  await completeTrip(app, tripId);
  advanceClock(49 * 60 * 60 * 1000);

  await app.services.trips.refresh();

  expect(getTripState(app).trips).toEqual([]);
});
