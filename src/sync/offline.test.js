import { KEY_VALUE_PREFIX, listStoredKeys } from '../../dev/standIns/simulatedStorage';
import {
  advanceClock,
  advanceTime,
  changePhoneClock,
  completeTrip,
  drive,
  setForeground,
  setNetworkConnected,
} from '../../test/drive';
import { faults } from '../../test/inMemoryServer';
import { startApp, startAppOnTrip } from '../../test/startApp';

jest.useFakeTimers();

const MINUTE_MS = 60 * 1000;
const CLOCK_ERRORS = [
  ['fast', 10 * MINUTE_MS],
  ['slow', -10 * MINUTE_MS],
];

/** At 30 m/s every fix is kept, so the trip has `durationS` points. */
async function driveTrip(app, tripId, durationS) {
  await app.startTrip(tripId);
  await drive(app, { durationS, speedMps: 30 });
  await completeTrip(app, tripId);
}

function getServerSummary(app, tripId) {
  return { ...app.server.trips.get(tripId), pointCount: app.server.getPoints(tripId).length };
}

describe('the phone clock', () => {
  test.each([['right', 0], ...CLOCK_ERRORS])(
    'when %s, two offline trips synced an hour later keep their points and times',
    async (_, clockErrorMs) => {
      const app = await startApp({ trips: [{}, {}] });
      const [first, second] = app.trips;
      const startedAt = new Date(app.server.getTime()).toISOString();
      changePhoneClock(app, clockErrorMs);
      await setNetworkConnected(app, false);
      await driveTrip(app, first.id, 120);
      await driveTrip(app, second.id, 60);
      advanceClock(60 * MINUTE_MS);

      await setNetworkConnected(app, true);

      expect([getServerSummary(app, first.id), getServerSummary(app, second.id)]).toMatchObject([
        { status: 'completed', durationS: 120, pointCount: 120, distanceM: 119 * 30, startedAt },
        { status: 'completed', durationS: 60, pointCount: 60, distanceM: 59 * 30 },
      ]);
    },
  );

  test.each(CLOCK_ERRORS)(
    'when %s and corrected before the sync, no point or distance is lost',
    async (_, clockErrorMs) => {
      const app = await startApp({ trips: [{}] });
      const tripId = app.trips[0].id;
      changePhoneClock(app, clockErrorMs);
      await setNetworkConnected(app, false);
      await driveTrip(app, tripId, 60);
      changePhoneClock(app, -clockErrorMs);

      await setNetworkConnected(app, true);

      expect(getServerSummary(app, tripId)).toMatchObject({ pointCount: 60, distanceM: 59 * 30 });
    },
  );

  test.each(CLOCK_ERRORS)(
    'when %s and corrected during the trip, no point or distance is lost',
    async (_, clockErrorMs) => {
      const { app, tripId } = await startAppOnTrip();
      await drive(app, { durationS: 60, speedMps: 30 });
      changePhoneClock(app, -clockErrorMs);

      await drive(app, { durationS: 60, speedMps: 30 });
      await completeTrip(app, tripId);

      expect(getServerSummary(app, tripId)).toMatchObject({ pointCount: 120, distanceM: 119 * 30 });
    },
  );

  test('when wrong, an offline completion of a synced start shows its true duration', async () => {
    const app = await startApp({ trips: [{}] });
    const tripId = app.trips[0].id;
    changePhoneClock(app, 10 * MINUTE_MS);
    await app.startTrip(tripId);
    await setNetworkConnected(app, false);
    advanceClock(MINUTE_MS);

    await completeTrip(app, tripId);

    expect(app.getTrip(tripId).durationS).toBe(60);
  });
});

describe('an offline completion', () => {
  async function startWithOfflineCompletion() {
    const app = await startApp({ trips: [{}] });
    await setNetworkConnected(app, false);
    await driveTrip(app, app.trips[0].id, 20);
    return { app, tripId: app.trips[0].id };
  }

  test('it shows as completed and waiting, also after a cold start', async () => {
    const { app, tripId } = await startWithOfflineCompletion();

    await app.restart();

    expect(app.getTrip(tripId)).toMatchObject({
      status: 'completed',
      syncState: 'waiting',
      isCompletionPending: true,
      distanceM: 19 * 30,
      durationS: 20,
    });
  });

  test('its path comes from the phone', async () => {
    const { app, tripId } = await startWithOfflineCompletion();

    expect(await app.services.trips.getPath(tripId)).toHaveLength(20);
  });

  test('once synced, it leaves nothing in the queue', async () => {
    const { app } = await startWithOfflineCompletion();

    await setNetworkConnected(app, true);

    expect(listStoredKeys(app.storage, `${KEY_VALUE_PREFIX}queue.`)).toEqual([]);
  });

  test('a fetch does not revert it', async () => {
    const { app, tripId } = await startWithOfflineCompletion();
    app.server.intercept('completeTrip', faults.unreachable);

    await setNetworkConnected(app, true);
    await app.services.trips.refresh();

    expect(app.server.trips.get(tripId).status).toBe('in_progress');
    expect(app.getTrip(tripId).status).toBe('completed');
  });
});

describe('responses', () => {
  test('lost ones cause no duplicate', async () => {
    const app = await startApp({ trips: [{}] });
    const tripId = app.trips[0].id;
    for (const operationId of ['acceptTrip', 'startTrip', 'uploadLocations', 'completeTrip']) {
      app.server.intercept(operationId, faults.lostResponse, 1);
    }

    await driveTrip(app, tripId, 20);
    await advanceTime(MINUTE_MS);

    expect(getServerSummary(app, tripId)).toMatchObject({ version: 4, pointCount: 20 });
    expect(app.services.trips.store.getState().unsentCount).toBe(0);
    expect(app.alerts).toEqual([]);
  });

  test.each([
    ["a captive portal's 200", faults.captivePortal],
    ["a proxy's 404", faults.proxyError(404)],
    ["a proxy's 401", faults.proxyError(401)],
    ['a 429', faults.apiError(429, 'rate_limited')],
  ])('%s loses nothing', async (_, fault) => {
    const app = await startApp({ trips: [{}] });
    const tripId = app.trips[0].id;
    const removeFault = app.server.intercept('*', fault);
    await driveTrip(app, tripId, 20);

    removeFault();
    await advanceTime(MINUTE_MS);

    expect(getServerSummary(app, tripId)).toMatchObject({ status: 'completed', pointCount: 20 });
  });

  test('a rejected batch does not block the next', async () => {
    const app = await startApp({ trips: [{}] });
    await setNetworkConnected(app, false);
    await driveTrip(app, app.trips[0].id, 130);
    app.server.intercept('uploadLocations', faults.apiError(400, 'invalid_request'), 1);

    await setNetworkConnected(app, true);

    expect(app.server.getPoints(app.trips[0].id)).toHaveLength(30);
  });

  test('a rejected transition does not block the next', async () => {
    const app = await startApp({ trips: [{}, {}] });
    await setNetworkConnected(app, false);
    for (const trip of app.trips) await app.services.trips.accept(trip.id);
    app.server.intercept('acceptTrip', faults.apiError(409, 'invalid_transition'), 1);

    await setNetworkConnected(app, true);

    expect(app.trips.map(({ id }) => app.getTrip(id).status)).toEqual(['assigned', 'accepted']);
  });
});

describe('storage limits', () => {
  test('a 12-hour offline trip at 1 Hz fits, survives a restart and syncs whole', async () => {
    const durationS = 12 * 60 * 60;
    const { app, tripId } = await startAppOnTrip();
    await setNetworkConnected(app, false);
    await setForeground(app, false);
    await drive(app, { durationS, speedMps: 30, callbackIntervalS: 60 });
    expect(app.controls.store.getState().recordedErrors).toEqual([]);

    await app.restart();
    await completeTrip(app, tripId);
    await setNetworkConnected(app, true);

    expect(getServerSummary(app, tripId)).toMatchObject({
      status: 'completed',
      pointCount: durationS,
      distanceM: (durationS - 1) * 30,
    });
  }, 60000);

  async function startWithFullStorage() {
    const { app, tripId } = await startAppOnTrip({ storageCapacity: 280 * 1024 });
    await setNetworkConnected(app, false);
    await drive(app, { durationS: 600, speedMps: 30, callbackIntervalS: 1 });
    expect(app.controls.store.getState().recordedErrors).not.toEqual([]);
    return { app, tripId };
  }

  test('Complete is stored although points have filled the storage', async () => {
    const { app, tripId } = await startWithFullStorage();

    await completeTrip(app, tripId);
    await app.restart();

    expect(app.getTrip(tripId).status).toBe('completed');
  });

  test('points that did not fit are still uploaded', async () => {
    const { app, tripId } = await startWithFullStorage();

    await setNetworkConnected(app, true);

    expect(app.server.getPoints(tripId)).toHaveLength(600);
  });

  test('trips whose routes exceed 2 MB together survive an offline restart', async () => {
    const trips = Array.from({ length: 25 }, () => ({ plannedPolyline: '?'.repeat(100000) }));
    const app = await startApp({ trips });

    await app.restart({ isNetworkConnected: false });

    expect(app.services.trips.store.getState().trips).toHaveLength(25);
  });
});
