import { buildFix } from '../../test/builders';
import {
  advanceClock,
  completeTrip,
  createFixes,
  drive,
  getRequestGapsS,
  setForeground,
  setNetworkConnected,
} from '../../test/drive';
import { faults } from '../../test/inMemoryServer';
import { startApp, startAppOnTrip, waitUntilIdle } from '../../test/startApp';

jest.useFakeTimers();

const getTracking = (app) => app.services.tracking.store.getState();
const isTracking = (app) => app.controls.store.getState().isTracking;

describe('location updates', () => {
  test('an idle app requests none', async () => {
    const app = await startApp({ trips: [{ status: 'accepted' }] });

    expect(isTracking(app)).toBe(false);
  });

  test('they start before the request for Start is sent', async () => {
    const app = await startApp({ trips: [{ status: 'accepted' }] });
    const trackingAtRequest = [];
    app.server.intercept('startTrip', (respond) => {
      trackingAtRequest.push(isTracking(app));
      return respond();
    });

    await app.startTrip(app.trips[0].id);

    expect(trackingAtRequest).toEqual([true]);
  });

  test('Complete stops them and removes their notification', async () => {
    const { app, tripId } = await startAppOnTrip();
    expect(app.controls.store.getState().notifications).toMatchObject([{ isOngoing: true }]);

    await completeTrip(app, tripId);

    expect(app.controls.store.getState()).toMatchObject({ isTracking: false, notifications: [] });
  });

  test('they start again when GPS is switched back on', async () => {
    const { app } = await startAppOnTrip();
    app.controls.setGpsEnabled(false);
    await waitUntilIdle();

    app.controls.setGpsEnabled(true);
    await waitUntilIdle();

    expect(isTracking(app)).toBe(true);
  });

  describe('when the driver locks the phone right after Start', () => {
    async function startTripAndLockPhone(platform) {
      const app = await startApp({ platform, trips: [{ status: 'accepted' }] });
      const start = app.services.trips.start(app.trips[0].id);
      app.controls.setForeground(false);
      await start;
      return app;
    }

    test('iOS starts them in the background', async () => {
      const app = await startTripAndLockPhone('ios');

      expect(isTracking(app)).toBe(true);
    });

    test('Android refuses them, and a notification asks the driver to return', async () => {
      const app = await startTripAndLockPhone('android');

      expect(app.controls.store.getState().notifications).toMatchObject([
        { title: 'Your trip isn’t being tracked', tripId: app.trips[0].id },
      ]);
    });
  });

  test('a task that outlived its trip is stopped', async () => {
    const app = await startApp();

    await app.restart({ isForeground: false, isTracking: true });

    expect(isTracking(app)).toBe(false);
  });
});

describe('in the background, with no timers', () => {
  test.each([
    ['moving', 25],
    ['parked', 0],
  ])('callbacks alone upload every 15 s while %s', async (_, speedMps) => {
    const { app } = await startAppOnTrip();
    await setForeground(app, false);

    await drive(app, { durationS: 300, speedMps });

    const gapsS = getRequestGapsS(app, 'uploadLocations');
    expect(gapsS.length).toBeGreaterThanOrEqual(19);
    expect(gapsS.slice(1).every((gapS) => gapS === 15)).toBe(true);
  });

  test('callbacks that miss the deadline do not lower the upload rate', async () => {
    const { app } = await startAppOnTrip();
    await setForeground(app, false);

    await drive(app, { durationS: 600, speedMps: 25, callbackIntervalS: 6 });

    expect(app.server.getRequests('uploadLocations')).toHaveLength(40);
  });

  test('a cancellation stops tracking although the socket is dead', async () => {
    const { app, tripId } = await startAppOnTrip();
    await setForeground(app, false);
    app.server.sockets.isSilent = true;
    app.server.cancelTrip(tripId);

    await drive(app, { durationS: 15 });

    expect(isTracking(app)).toBe(false);
  });

  test('a headless start for each fix drops none of them', async () => {
    const { app, tripId } = await startAppOnTrip();

    for (let index = 0; index < 3; index += 1) {
      await app.restart({ isForeground: false, isTracking: true });
      await drive(app, { durationS: 1, speedMps: 30, callbackIntervalS: 1 });
    }

    expect(app.server.getPoints(tripId)).toHaveLength(3);
  });

  test('a headless start stores and uploads fixes', async () => {
    const { app, tripId } = await startAppOnTrip();
    await app.restart({ isForeground: false, isTracking: true });

    await drive(app, { durationS: 5, speedMps: 30 });

    expect(app.server.getPoints(tripId)).toHaveLength(5);
    expect(app.controls.store.getState().recordedErrors).toEqual([]);
  });
});

describe('recording', () => {
  test('the first fix of a trip is dropped', async () => {
    const app = await startApp({ trips: [{ status: 'in_progress' }] });

    await app.controls.emitFixes([buildFix({ northM: 400 })]);

    expect(getTracking(app)).toMatchObject({ position: null, path: [] });
  });

  test('an inaccurate fix does not count as a fix', async () => {
    const { app } = await startAppOnTrip();
    advanceClock(1000);

    await app.controls.emitFixes([buildFix({ accuracyM: 80 })]);

    expect(getTracking(app).lastFixAt).toBeNull();
  });

  test('Complete keeps the last fix, which the sampler had skipped', async () => {
    const { app, tripId } = await startAppOnTrip();
    await drive(app, { durationS: 5, speedMps: 2 });

    await completeTrip(app, tripId);

    expect(app.server.trips.get(tripId).distanceM).toBe(8);
  });

  test('overlapping and repeated callbacks store each point once', async () => {
    const { app, tripId } = await startAppOnTrip();
    const fixes = createFixes(app, { durationS: 10, speedMps: 30 });
    const callbacks = [fixes.slice(0, 6).reverse(), fixes.slice(3), fixes.slice(3)];

    await Promise.all(callbacks.map(app.controls.emitFixes));
    await completeTrip(app, tripId);

    const sentPoints = app.server.getRequests('uploadLocations').flatMap(({ body }) => body.points);
    expect(sentPoints).toHaveLength(10);
  });

  test('fixes that arrive during an upload are stored and sent with the next one', async () => {
    const { app, tripId } = await startAppOnTrip();
    let releaseResponse;
    const delayResponse = (respond) =>
      new Promise((resolve) => {
        releaseResponse = () => resolve(respond());
      });
    app.server.intercept('uploadLocations', delayResponse, 1);

    for (let index = 0; index < 2; index += 1) {
      app.controls.emitFixes(createFixes(app, { durationS: 3, speedMps: 30 }));
      await waitUntilIdle();
    }
    releaseResponse();
    await completeTrip(app, tripId);

    expect(app.server.getPoints(tripId)).toHaveLength(6);
  });

  test('an offline restart continues with the same path and distance', async () => {
    const { app, tripId } = await startAppOnTrip();
    await drive(app, { durationS: 60, speedMps: 30 });
    const { path, distanceM } = getTracking(app);
    await setNetworkConnected(app, false);

    await app.restart();

    expect(getTracking(app)).toMatchObject({ tripId, path, distanceM });
    expect(isTracking(app)).toBe(true);
  });

  test('a new phone resumes the trip with the path of the old one', async () => {
    const { app: oldApp, tripId } = await startAppOnTrip();
    await drive(oldApp, { durationS: 25, speedMps: 30 });
    await oldApp.services.trips.retryNow();

    const app = await startApp({ server: oldApp.server, driver: oldApp.driver });

    expect(getTracking(app).tripId).toBe(tripId);
    expect(getTracking(app).path).toHaveLength(25);
    expect(getTracking(app).distanceM).toBeCloseTo(720, -1);
  });
});

describe('the address', () => {
  test('it is looked up once in 30 s', async () => {
    const { app } = await startAppOnTrip();

    await drive(app, { durationS: 100 });

    expect(getRequestGapsS(app, 'reverseGeocode')).toEqual([30, 30, 30]);
    expect(getTracking(app).address).toBe(app.server.address);
  });

  test('a failed lookup clears it', async () => {
    const { app } = await startAppOnTrip();
    await drive(app, { durationS: 5 });
    app.server.intercept('reverseGeocode', faults.apiError(503, 'unavailable'));

    await drive(app, { durationS: 30 });

    expect(getTracking(app).address).toBeNull();
  });

  test('it is not looked up in the background', async () => {
    const { app } = await startAppOnTrip();
    await setForeground(app, false);

    await drive(app, { durationS: 60 });

    expect(app.server.getRequests('reverseGeocode')).toEqual([]);
  });
});
