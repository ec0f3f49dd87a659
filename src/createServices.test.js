import { completeTrip, drive } from '../test/drive';
import { startApp } from '../test/startApp';

jest.useFakeTimers();

test('a trip that is assigned, accepted, driven and completed reaches the server', async () => {
  const app = await startApp();
  const trip = await app.assignTrip();

  await app.startTrip(trip.id);
  await drive(app, { durationS: 60, speedMps: 10 });
  await completeTrip(app, trip.id);

  const expected = { status: 'completed', distanceM: 590, durationS: 60 };
  expect(app.server.trips.get(trip.id)).toMatchObject(expected);
  expect(app.getTrip(trip.id)).toMatchObject({ ...expected, syncState: 'synced' });
  expect(app.controls.store.getState().recordedErrors).toEqual([]);
});
