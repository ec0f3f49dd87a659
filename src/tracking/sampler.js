import { getHaversineDistanceM } from './distance';

const MAX_ACCURACY_M = 50;
const PARKED_SPEED_MPS = 0.5;
const PARKED_RADIUS_M = 50;
const DEFAULT_BACKGROUND_INTERVAL_S = 15;

/** The rule that keeps any newer fix. */
export const KEEP_EVERY_FIX = { intervalMs: 0, displacementM: 0 };

/** Returns the sampling rule. Its interval is also the time between uploads. */
export function getSamplingRule(isForeground, backgroundIntervalS = DEFAULT_BACKGROUND_INTERVAL_S) {
  return isForeground
    ? { intervalMs: 10000, displacementM: 20 }
    : { intervalMs: backgroundIntervalS * 1000, displacementM: 25 };
}

export function isUsableFix({ accuracyM }) {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

/** Returns the point to keep for `fix`, or null. `lastPoint` is the last kept point, if any. */
export function sampleFix(lastPoint, fix, { intervalMs, displacementM }) {
  if (!isUsableFix(fix)) return null;
  if (!lastPoint) return fix;
  const elapsedMs = fix.timestamp - lastPoint.timestamp;
  if (elapsedMs <= 0) return null;

  const movedM = getHaversineDistanceM(lastPoint, fix);
  const isSlow = fix.speedMps !== null && fix.speedMps < PARKED_SPEED_MPS;
  if (isSlow && movedM < PARKED_RADIUS_M) {
    // Drift while parked would otherwise add hundreds of metres.
    return elapsedMs >= intervalMs ? { ...fix, lat: lastPoint.lat, lng: lastPoint.lng } : null;
  }
  return elapsedMs >= intervalMs || movedM >= displacementM ? fix : null;
}
