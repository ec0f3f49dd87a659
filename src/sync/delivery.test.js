import * as fc from 'fast-check';

import { advanceTime, createFixes } from '../../test/drive';
import { faults } from '../../test/inMemoryServer';
import { startApp, waitUntilIdle } from '../../test/startApp';

jest.useFakeTimers();

const NEXT_TRANSITION = { assigned: 'accept', accepted: 'start', in_progress: 'complete' };
const STATUS_ORDER = ['assigned', 'accepted', 'in_progress', 'completed'];
const FAULTS = {
  unreachable: faults.unreachable,
  lostResponse: faults.lostResponse,
  captivePortal: faults.captivePortal,
  serverError: faults.apiError(503, 'unavailable'),
};

/** Runs `operation` until the app is idle. Returns false if the process was killed meanwhile. */
async function runOperation(app, operation) {
  operation();
  await waitUntilIdle();
  if (app.controls.isProcessAlive()) return true;
  await app.restart();
  return false;
}

/** Each step records in `expected` what the app has acknowledged, and so must deliver. */
const steps = {
  async transition(app, expected) {
    const trip = app.trips
      .map(({ id }) => app.getTrip(id))
      .find(({ status }) => status !== 'completed');
    if (!trip) return;
    const isAcknowledged = await runOperation(app, () =>
      app.services.trips[NEXT_TRANSITION[trip.status]](trip.id),
    );
    if (isAcknowledged) expected.statusIndexes.set(trip.id, STATUS_ORDER.indexOf(trip.status) + 1);
  },
  async drive(app, expected, size) {
    const { tripId, position } = app.services.tracking.store.getState();
    if (!tripId) return;
    const fixes = createFixes(app, { durationS: size, speedMps: 30 });
    fixes.forEach((fix) => expected.tripIdByEmittedTime.set(fix.timestamp, tripId));
    const isAcknowledged = await runOperation(app, () => app.controls.emitFixes(fixes));
    // Until a trip has a position, its next fix may be the first one, which is dropped.
    const keptFixes = position ? fixes : fixes.slice(1);
    if (isAcknowledged) expected.keptTimes.push(...keptFixes.map((fix) => fix.timestamp));
  },
  toggleNetwork: (app) =>
    runOperation(app, () =>
      app.controls.setNetworkConnected(!app.controls.store.getState().isNetworkConnected),
    ),
  injectFault(app, expected, size) {
    const fault = Object.values(FAULTS)[size % Object.keys(FAULTS).length];
    expected.faultRemovers.push(app.server.intercept('*', fault, 1 + (size % 5)));
  },
  async wait(app, expected, size) {
    await advanceTime(size * 1000);
    if (!app.controls.isProcessAlive()) await app.restart();
  },
  restart: (app) => app.restart(),
  crashSoon: (app, expected, size) => app.controls.killProcessAfterWrites(1 + (size % 4)),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(steps), 'transition', 'drive', 'drive'),
  size: fc.integer({ min: 1, max: 130 }),
});

async function checkScenario(scenario) {
  const app = await startApp({ status: 'pinSetup', trips: [{}, {}] });
  const expected = {
    statusIndexes: new Map(),
    tripIdByEmittedTime: new Map(),
    keptTimes: [],
    faultRemovers: [],
  };
  for (const { name, size } of scenario) await steps[name](app, expected, size);

  expected.faultRemovers.forEach((removeFault) => removeFault());
  await app.restart({ isNetworkConnected: true });
  app.controls.killProcess();

  const storedTimes = new Set();
  for (const { id } of app.trips) {
    const { status } = app.server.trips.get(id);
    expect(STATUS_ORDER.indexOf(status)).toBeGreaterThanOrEqual(
      expected.statusIndexes.get(id) ?? 0,
    );
    expect(app.getTrip(id)).toMatchObject({ status, syncState: 'synced' });

    const times = app.server.getPoints(id).map((point) => point.timestamp);
    expect(times.filter((time) => expected.tripIdByEmittedTime.get(time) !== id)).toEqual([]);
    times.forEach((time) => storedTimes.add(time));
  }
  expect(expected.keptTimes.filter((time) => !storedTimes.has(time))).toEqual([]);
  expect(app.services.trips.store.getState().unsentCount).toBe(0);
  expect(app.alerts.filter(({ kind }) => kind !== 'completionStalled')).toEqual([]);
}

test(
  'through faults and crashes, the server gets each transition and each kept point once',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 50 }), checkScenario),
      { seed: 20270111, numRuns: 60 },
    ),
  120000,
);
