import { createDrivenPath } from './drivenPath';
import { createFixTimeline } from './fixTimeline';
import { isUsableFix, KEEP_EVERY_FIX, sampleFix } from './sampler';

function roundTo(value, factor) {
  return value === null ? null : Math.round(value * factor) / factor;
}

/** Drops digits below the precision of GPS, which would double the size of a stored point. */
function roundFix({ timestamp, lat, lng, accuracyM, speedMps, heading }) {
  return {
    timestamp,
    lat: roundTo(lat, 1e7),
    lng: roundTo(lng, 1e7),
    accuracyM: Math.ceil(accuracyM),
    speedMps: roundTo(speedMps, 100),
    heading: heading === null ? null : Math.round(heading) % 360,
  };
}

/** Turns one trip's fixes into stored points. It continues from the points already stored. */
export function createTripRecorder(tripId, pointQueue, { mayReceiveCachedFix }) {
  const storedPoints = pointQueue.getPoints(tripId);
  const path = createDrivenPath();
  storedPoints.forEach(path.addPoint);
  let lastPoint = storedPoints.at(-1) ?? null;
  let lastFix = lastPoint;
  // The first fix after a start may be a cached one from another location.
  let isAwaitingFirstFix = mayReceiveCachedFix && lastPoint === null;
  const timeline = createFixTimeline({
    lastTimestamp: lastPoint?.timestamp,
    clockShiftMs: pointQueue.getClockShiftMs(tripId),
  });

  async function storeFixes(fixes, samplingRule) {
    const points = [];
    for (const fix of fixes) {
      const point = sampleFix(lastPoint, fix, samplingRule);
      if (point) {
        lastPoint = point;
        path.addPoint(point);
        points.push(point);
      }
    }
    if (points.length > 0) await pointQueue.add(tripId, points, timeline.getClockShiftMs());
  }

  /** Resolves, once the kept points are stored, to whether `fixes` had a new usable fix. */
  async function recordFixes(fixes, samplingRule) {
    const newFixes = timeline.addCallback(fixes);
    if (isAwaitingFirstFix && newFixes.length > 0) {
      isAwaitingFirstFix = false;
      newFixes.shift();
    }
    const usableFixes = newFixes.filter(isUsableFix).map(roundFix);
    lastFix = usableFixes.at(-1) ?? lastFix;
    await storeFixes(usableFixes, samplingRule);
    return usableFixes.length > 0;
  }

  return {
    tripId,
    path,
    recordFixes,
    keepLastFix: () => storeFixes(lastFix ? [lastFix] : [], KEEP_EVERY_FIX),
    getLastFix: () => lastFix,
  };
}
