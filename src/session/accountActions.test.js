import { KEY_VALUE_PREFIX, listStoredKeys } from '../../dev/standIns/simulatedStorage';
import { buildDriver } from '../../test/builders';
import { completeTrip, drive, setForeground, setNetworkConnected } from '../../test/drive';
import { startApp, startAppOnTrip, waitUntilIdle } from '../../test/startApp';

jest.useFakeTimers();

const getSession = (app) => app.services.session.store.getState();

async function startWithUnsentTrip() {
  const { app, tripId } = await startAppOnTrip();
  await setNetworkConnected(app, false);
  await drive(app, { durationS: 20, speedMps: 30 });
  await completeTrip(app, tripId);
  return { app, tripId };
}

describe.each([
  { reason: 'expired', endSession: ({ server, driver }) => server.revokeSessions(driver.phone) },
  {
    reason: 'suspended',
    endSession: ({ server, driver }) => server.setDriverStatus(driver, 'suspended'),
  },
])('a session that is $reason', ({ reason, endSession }) => {
  test('it signs out with that reason, stops tracking and clears the trips', async () => {
    const { app } = await startAppOnTrip();

    endSession(app);
    await waitUntilIdle();

    expect(getSession(app)).toMatchObject({ status: 'signedOut', signOutReason: reason });
    expect(app.controls.store.getState().isTracking).toBe(false);
    expect(listStoredKeys(app.storage, `${KEY_VALUE_PREFIX}cache.`)).toEqual([]);
  });

  test('it keeps the queue, which is sent when the driver returns', async () => {
    const { app, tripId } = await startWithUnsentTrip();
    endSession(app);
    await setNetworkConnected(app, true);
    await app.restart();
    expect(getSession(app).status).toBe('signedOut');

    app.server.setDriverStatus(app.driver, 'active');
    await app.signIn();

    expect(app.server.trips.get(tripId).status).toBe('completed');
    expect(app.server.getPoints(tripId)).toHaveLength(20);
  });
});

describe('after a 401', () => {
  async function startAfterExpiry() {
    const { app, tripId } = await startWithUnsentTrip();
    app.server.revokeSessions(app.driver.phone);
    await setNetworkConnected(app, true);
    const secondDriver = app.server.addDriver(buildDriver({ phone: '+14155550122' }));
    return { app, tripId, secondDriver };
  }

  test('the same driver keeps the PIN', async () => {
    const { app } = await startAfterExpiry();

    await app.signIn();

    expect(getSession(app).status).toBe('locked');
  });

  test('a second driver sets a new PIN', async () => {
    const { app, secondDriver } = await startAfterExpiry();

    await app.signIn(secondDriver);

    expect(getSession(app).status).toBe('pinSetup');
  });

  test("a second driver sees and sends nothing of the first's", async () => {
    const { app, tripId, secondDriver } = await startAfterExpiry();
    app.server.requests.length = 0;

    await app.signIn(secondDriver);
    await app.restart();

    expect(app.services.trips.store.getState()).toMatchObject({ trips: [], unsentCount: 0 });
    expect(JSON.stringify(app.server.requests)).not.toContain(tripId);
  });

  test("a second driver's account deletion keeps the first's queue", async () => {
    const { app, tripId, secondDriver } = await startAfterExpiry();
    await app.signIn(secondDriver);
    await app.services.session.deleteAccount();

    await app.signIn();

    expect(app.server.trips.get(tripId).status).toBe('completed');
  });
});

test("a request that outlives its session is not continued with the next driver's token", async () => {
  const app = await startApp({ trips: [{ status: 'accepted' }] });
  const secondDriver = app.server.addDriver(buildDriver({ phone: '+14155550122' }));
  // The response to Start asks for an Accept, and arrives after the change of driver.
  app.server.saveTrip(app.trips[0].id, { status: 'assigned' });
  app.server.intercept('startTrip', async (respond) => {
    const response = respond();
    await app.services.session.forgetPin();
    await app.signIn(secondDriver);
    return response;
  });

  await app.services.trips.start(app.trips[0].id);
  await waitUntilIdle();
  await waitUntilIdle();

  expect(getSession(app).driver.id).toBe(secondDriver.id);
  expect(app.server.getRequests('acceptTrip')).toEqual([]);
});

test('a session that ends in the background during a trip raises a notification', async () => {
  const { app } = await startAppOnTrip();
  await setForeground(app, false);

  app.server.revokeSessions(app.driver.phone);
  await waitUntilIdle();

  expect(app.controls.store.getState().notifications).toMatchObject([
    { title: 'Trip tracking has stopped' },
  ]);
});

test('a response that arrives after a sign-out is not stored', async () => {
  const app = await startApp({ trips: [{}] });
  app.server.intercept('syncTrips', async (respond) => {
    const response = respond();
    await app.services.session.signOut();
    return response;
  });

  await app.assignTrip();

  expect(listStoredKeys(app.storage, `${KEY_VALUE_PREFIX}cache.`)).toEqual([]);
  expect(app.alerts).toEqual([]);
});

test.each(['signOut', 'deleteAccount'])('%s is refused during a trip', async (operation) => {
  const { app } = await startAppOnTrip();

  await expect(app.services.session[operation]()).rejects.toMatchObject({
    code: 'trip_in_progress',
  });
});

test('Sign out revokes the token', async () => {
  const app = await startApp();

  await app.services.session.signOut();
  await waitUntilIdle();

  expect(app.server.sessions.size).toBe(0);
  expect(getSession(app)).toMatchObject({ status: 'signedOut', signOutReason: null });
});

test('Sign out removes the notifications', async () => {
  const app = await startApp();
  await setForeground(app, false);
  await app.assignTrip();
  await setForeground(app, true);

  await app.services.session.signOut();

  expect(app.controls.store.getState().notifications).toEqual([]);
});

test('Delete account is refused with unsent items', async () => {
  const { app } = await startWithUnsentTrip();

  await expect(app.services.session.deleteAccount()).rejects.toMatchObject({
    code: 'unsent_items',
  });
});

test('Delete account leaves nothing of the driver on the phone', async () => {
  const { app, tripId } = await startAppOnTrip();
  await drive(app, { durationS: 10 });
  await completeTrip(app, tripId);
  await app.services.settings.setDistanceUnit('mi');

  await app.services.session.deleteAccount();

  expect(getSession(app).signOutReason).toBe('accountDeleted');
  expect(listStoredKeys(app.storage, KEY_VALUE_PREFIX).sort()).toEqual([
    'config',
    'installation',
    'reserve',
  ]);
});

test('Delete account erases the copies of support photos', async () => {
  const app = await startApp();
  const erasePhotos = jest.spyOn(app.adapters.imagePicker, 'erasePhotos');

  await app.services.session.deleteAccount();

  expect(erasePhotos).toHaveBeenCalledTimes(1);
});
