import { sortUniquePoints } from './distance';

const MIN_CLOCK_STEP_MS = 30_000;
const CLOCK_STEP_CALLBACK_COUNT = 3;
// The true time across a clock step is unknown. This is long enough not to look like a jump.
const GAP_ACROSS_CLOCK_STEP_MS = 10_000;

/**
 * Puts a trip's fixes on one increasing timeline. A fix that is not newer than the last one is
 * normally a repeated or late callback, and is dropped. When callbacks keep advancing far behind
 * the last fix, the clock was set back instead: from then on `clockShiftMs` is added to every
 * timestamp, so that no fix is lost and the server still orders the points as they were driven.
 */
export function createFixTimeline({ lastTimestamp = -Infinity, clockShiftMs = 0 } = {}) {
  let latestTimestamp = lastTimestamp;
  let shiftMs = clockShiftMs;
  let lateCallbacks = [];

  function takeNewFixes(fixes) {
    const newFixes = sortUniquePoints(fixes)
      .map((fix) => ({ ...fix, timestamp: fix.timestamp + shiftMs }))
      .filter((fix) => fix.timestamp > latestTimestamp);
    if (newFixes.length > 0) {
      latestTimestamp = newFixes.at(-1).timestamp;
      lateCallbacks = [];
    }
    return newFixes;
  }

  /** Returns the fixes of one callback that extend the timeline, in order and shifted. */
  function addCallback(fixes) {
    const newFixes = takeNewFixes(fixes);
    if (newFixes.length > 0 || fixes.length === 0) return newFixes;

    const lateFixes = sortUniquePoints(fixes);
    const lateTimestamp = lateFixes.at(-1).timestamp;
    if (latestTimestamp - (lateTimestamp + shiftMs) < MIN_CLOCK_STEP_MS) return [];
    const isAdvancing = lateTimestamp > lateCallbacks.at(-1)?.at(-1).timestamp;
    lateCallbacks = isAdvancing ? [...lateCallbacks, lateFixes] : [lateFixes];
    if (lateCallbacks.length < CLOCK_STEP_CALLBACK_COUNT) return [];

    shiftMs = latestTimestamp + GAP_ACROSS_CLOCK_STEP_MS - lateCallbacks[0][0].timestamp;
    return takeNewFixes(lateCallbacks.flat());
  }

  return { addCallback, getClockShiftMs: () => shiftMs };
}
