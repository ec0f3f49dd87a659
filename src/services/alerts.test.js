import { completeTrip, setForeground, setNetworkConnected } from '../../test/drive';
import { startApp, startAppOnTrip, waitUntilIdle } from '../../test/startApp';

jest.useFakeTimers({ now: new Date(2027, 0, 11, 8, 0) });

const getNotifications = (app) => app.controls.store.getState().notifications;
const toIso = (day, hour, minute) => new Date(2027, 0, day, hour, minute).toISOString();

test('the first fetch after sign-in alerts nothing', async () => {
  const app = await startApp({ trips: [{}] });

  expect(app.alerts).toEqual([]);
});

test('an assignment alerts once, although an event, a push and a refresh follow', async () => {
  const app = await startApp();

  const trip = await app.assignTrip({ scheduledAt: toIso(11, 14, 5) });
  await app.controls.emitPush({ tripId: trip.id });
  await app.services.trips.refresh();

  expect(app.alerts).toEqual([
    {
      kind: 'assigned',
      title: 'New trip assigned',
      body: '2:05 PM · Harbor Hotel to Terminal 2',
      tripId: trip.id,
    },
  ]);
});

test('a push alerts when the socket is dead', async () => {
  const app = await startApp();
  app.server.sockets.isSilent = true;
  const trip = await app.assignTrip();

  await app.controls.emitPush({ tripId: trip.id });

  expect(app.alerts).toMatchObject([{ kind: 'assigned' }]);
});

test.each([
  [{ scheduledAt: toIso(12, 6, 30) }, 'Pickup time is now Tue 12 Jan, 6:30 AM.'],
  [{ pickup: { lat: 1, lng: 2, address: '9 Mill Lane' } }, 'Pickup is now 9 Mill Lane.'],
  [{ passengerCount: 7, notes: 'Gate B' }, 'Passenger count is now 7. The notes have changed.'],
])('the change %j says what changed', async (changes, body) => {
  const app = await startApp({ trips: [{}] });

  app.server.editTrip(app.trips[0].id, changes);
  await waitUntilIdle();

  expect(app.alerts).toMatchObject([{ kind: 'changed', body }]);
});

test('a removed trip alerts and disappears', async () => {
  const app = await startApp({ trips: [{}] });

  app.server.unassignTrip(app.trips[0].id);
  await waitUntilIdle();

  expect(app.alerts).toMatchObject([{ kind: 'removed', tripId: null }]);
  expect(app.services.trips.store.getState().trips).toEqual([]);
});

test('a completion by dispatch alerts', async () => {
  const { app, tripId } = await startAppOnTrip();

  app.server.editTrip(tripId, { status: 'completed', completedAt: toIso(11, 8, 0) });
  await waitUntilIdle();

  expect(app.alerts).toMatchObject([{ kind: 'completedByDispatch', tripId }]);
});

test("the driver's own transitions alert nothing", async () => {
  const { app, tripId } = await startAppOnTrip();

  await completeTrip(app, tripId);
  await app.services.trips.refresh();

  expect(app.alerts).toEqual([]);
});

test('many assignments in one fetch make one alert', async () => {
  const app = await startApp();
  await setNetworkConnected(app, false);
  for (let index = 0; index < 12; index += 1) await app.assignTrip();

  await setNetworkConnected(app, true);

  expect(app.alerts).toMatchObject([{ title: '12 new trips assigned' }]);
});

test('an approval alerts and updates the driver', async () => {
  const app = await startApp({ driver: { status: 'pending' } });

  app.server.setDriverStatus(app.driver, 'active');
  await waitUntilIdle();

  expect(app.alerts).toMatchObject([{ kind: 'approved' }]);
  expect(app.services.session.store.getState().driver.status).toBe('active');
});

test('in the background an alert is a notification', async () => {
  const app = await startApp();
  await setForeground(app, false);

  const trip = await app.assignTrip();

  expect(getNotifications(app)).toMatchObject([{ title: 'New trip assigned', tripId: trip.id }]);
  expect(app.alerts).toEqual([]);
});

test('a pressed notification names the trip to open', async () => {
  const app = await startApp();
  await setForeground(app, false);
  const trip = await app.assignTrip();

  app.controls.pressNotification(getNotifications(app)[0].id);

  expect(app.services.alerts.store.getState().tripIdToOpen).toBe(trip.id);
});
