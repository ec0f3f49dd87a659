import { buildFix } from './builders';
import { waitUntilIdle } from './startApp';

// These helpers need `jest.useFakeTimers()`.

/** Advances the clock and the timers, and lets the app finish what they start. */
export async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

/** Advances the clock while no timer fires. */
export function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Changes the phone's clock by `changeMs`, and leaves the server's as it is. */
export function changePhoneClock(app, changeMs) {
  advanceClock(changeMs);
  app.server.clockOffsetMs -= changeMs;
}

/** Returns the fixes of the next `durationS` seconds of driving north, one a second. */
export function createFixes(app, { durationS, speedMps = 10 }) {
  return Array.from({ length: durationS }, () => {
    jest.advanceTimersByTime(1000);
    app.northM += speedMps;
    return buildFix({ northM: app.northM, speedMps });
  });
}

/** Drives north with a location callback every `callbackIntervalS`. */
export async function drive(app, { durationS, speedMps, callbackIntervalS = 5 }) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += callbackIntervalS) {
    await app.controls.emitFixes(createFixes(app, { durationS: callbackIntervalS, speedMps }));
  }
  await waitUntilIdle();
}

export async function setNetworkConnected(app, isConnected) {
  app.controls.setNetworkConnected(isConnected);
  await waitUntilIdle();
}

export async function setForeground(app, isForeground) {
  app.controls.setForeground(isForeground);
  await waitUntilIdle();
}

export async function completeTrip(app, tripId) {
  await app.services.trips.complete(tripId);
  await waitUntilIdle();
}

/** Returns the seconds between consecutive requests of `operationId`. */
export function getRequestGapsS(app, operationId) {
  const times = app.server.getRequests(operationId).map((request) => request.time);
  return times.slice(1).map((time, index) => (time - times[index]) / 1000);
}
