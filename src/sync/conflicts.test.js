import { completeTrip, drive, setNetworkConnected } from '../../test/drive';
import { startApp, startAppOnTrip, waitUntilIdle } from '../../test/startApp';

jest.useFakeTimers();

const getTripState = (app) => app.services.trips.store.getState();

async function startWithOfflineDrive() {
  const app = await startApp({ trips: [{}] });
  const tripId = app.trips[0].id;
  await setNetworkConnected(app, false);
  await app.startTrip(tripId);
  await drive(app, { durationS: 20, speedMps: 30 });
  return { app, tripId };
}

describe.each([
  { kind: 'cancelled', dispatchAction: 'cancelTrip', status: 'cancelled' },
  { kind: 'reassigned', dispatchAction: 'unassignTrip', status: undefined },
])('a trip that is $kind while the phone drives it offline', ({ kind, dispatchAction, status }) => {
  async function startWithConflict() {
    const { app, tripId } = await startWithOfflineDrive();
    app.server[dispatchAction](tripId);
    await setNetworkConnected(app, true);
    return { app, tripId };
  }

  test('it is gone after the reconnection, and tracking stops', async () => {
    const { app, tripId } = await startWithConflict();

    expect(app.getTrip(tripId)?.status).toBe(status);
    expect(app.controls.store.getState().isTracking).toBe(false);
  });

  test('its points reach the server', async () => {
    const { app, tripId } = await startWithConflict();

    expect(app.server.getPoints(tripId)).toHaveLength(20);
    expect(getTripState(app).unsentCount).toBe(0);
  });

  test('the driver is told once, even after a restart', async () => {
    const { app, tripId } = await startWithConflict();

    await app.restart();

    expect(getTripState(app).conflicts).toMatchObject([{ id: tripId, kind }]);
    expect(app.alerts).toEqual([]);
  });

  test('an acknowledged conflict does not return', async () => {
    const { app, tripId } = await startWithConflict();

    await app.services.trips.acknowledgeConflict(tripId);
    await app.restart();

    expect(getTripState(app).conflicts).toEqual([]);
  });

  test('the response to Start reveals it when no fetch gets through', async () => {
    const { app, tripId } = await startWithOfflineDrive();
    app.server[dispatchAction](tripId);
    app.server.intercept('syncTrips', () => ({ status: 502 }));

    await setNetworkConnected(app, true);

    expect(getTripState(app).conflicts).toMatchObject([{ id: tripId, kind }]);
  });
});

test('a suspension that took away a trip driven offline is reported after the next sign-in', async () => {
  const { app } = await startWithOfflineDrive();
  app.server.setDriverStatus(app.driver, 'suspended');
  await setNetworkConnected(app, true);
  app.server.setDriverStatus(app.driver, 'active');

  await app.signIn();

  expect(app.alerts).toMatchObject([{ title: 'Dispatch reassigned a trip you drove' }]);
});

test('a cancellation while online is an alert and no conflict', async () => {
  const { app, tripId } = await startAppOnTrip();
  await drive(app, { durationS: 10 });

  app.server.cancelTrip(tripId);
  await waitUntilIdle();

  expect(app.alerts).toMatchObject([{ kind: 'cancelled', tripId }]);
  expect(getTripState(app)).toMatchObject({ conflicts: [], activeTripId: null });
});

test('a trip that was assigned again is accepted again before its Start', async () => {
  const app = await startApp({ trips: [{ status: 'accepted' }] });
  const tripId = app.trips[0].id;
  await setNetworkConnected(app, false);
  await app.startTrip(tripId);
  await completeTrip(app, tripId);
  app.server.editTrip(tripId, { status: 'assigned' });

  await setNetworkConnected(app, true);

  expect(app.server.trips.get(tripId).status).toBe('completed');
});

test('a refused Start is reported to the driver', async () => {
  const { app, tripId } = await startWithOfflineDrive();
  app.server.assignTrip(app.driver, { status: 'in_progress' });

  await setNetworkConnected(app, true);

  expect(app.alerts).toContainEqual(expect.objectContaining({ kind: 'rejected', tripId }));
});

test('a late event cannot move a status backwards', async () => {
  const { app, tripId } = await startAppOnTrip();

  app.server.sockets.emitEvent(app.driver.id, { type: 'trip.updated', trip: app.trips[0] });
  await waitUntilIdle();

  expect(app.getTrip(tripId).status).toBe('in_progress');
});

test('a response with an older version cannot move a status backwards', async () => {
  const { app, tripId } = await startAppOnTrip();
  app.server.intercept('syncTrips', (respond) => ({
    status: 200,
    data: { ...respond().data, trips: app.trips },
  }));

  await app.services.trips.refresh();

  expect(app.getTrip(tripId).status).toBe('in_progress');
});
