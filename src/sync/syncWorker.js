import { createDeadline, isDue } from '../utils/deadline';
import { countFailedAttempt, getRetryWaitMs, isStalled, NO_ATTEMPTS } from './backoff';

const DELAY_AFTER_ERROR_MS = 10_000;

/**
 * Creates the one serial worker that fetches trips and sends the queue. The queue is a set of
 * groups, each sent in order and held back by its own failure only: all transitions are one group,
 * and each trip's batches another.
 */
export function createSyncWorker({
  operations,
  queue,
  timers,
  signal,
  crashReporter,
  getUploadIntervalMs,
  isTrackedOnServer,
  onProgress,
  onFetchStateChange,
}) {
  const nextRunDeadline = createDeadline(timers, run);
  let activeRun = null;
  let isPassRequested = false;
  let isFlushRequested = false;
  let pendingFetch = null;
  let nextUploadAt = 0;

  signal.addEventListener('abort', nextRunDeadline.clear);

  function getUploadWaitMs() {
    const now = Date.now();
    return isDue(nextUploadAt, getUploadIntervalMs(), now) ? 0 : nextUploadAt - now;
  }

  /** Counts from the previous deadline, so that late callbacks do not lower the upload rate. */
  function advanceUploadDeadline() {
    const intervalMs = getUploadIntervalMs();
    nextUploadAt += intervalMs;
    if (getUploadWaitMs() === 0) nextUploadAt = Date.now() + intervalMs;
  }

  /** Returns `{ actions, waitMs }` for each group that has something to send. */
  function getGroups() {
    const transitions = queue.transitions.getAll();
    const transitionWaits = transitions.filter((action) => !isStalled(action)).map(getRetryWaitMs);
    const batchGroups = queue.points
      .getTripIds()
      .map(queue.points.getUnsentBatches)
      .filter((batches) => batches.length > 0)
      .map((batches) => ({
        actions: batches,
        waitMs: batches[0].attempts > 0 ? getRetryWaitMs(batches[0]) : getUploadWaitMs(),
      }));
    return [{ actions: transitions, waitMs: Math.min(...transitionWaits) }, ...batchGroups];
  }

  async function fetchIfDue() {
    if (!pendingFetch || getRetryWaitMs(pendingFetch) > 0) return;
    const attempt = pendingFetch;
    onFetchStateChange({ isFetching: true });
    const fetchError = await operations.fetchTrips().catch((error) => {
      // A cache that cannot be written must not hold back the queue.
      if (!signal.aborted) crashReporter.recordError(error);
      return error;
    });
    // A request that arrived meanwhile may concern a change that this response does not have.
    if (pendingFetch === attempt) {
      pendingFetch = fetchError && countFailedAttempt(attempt, fetchError);
    }
    onFetchStateChange({ isFetching: false, fetchError });
  }

  async function sendAction(action) {
    if (action.type !== 'location_batch') return operations.sendTransition(action);
    if (getUploadWaitMs() === 0) advanceUploadDeadline();
    const { isSent, isTripInProgress } = await operations.sendBatch(action);
    // In the background this may be the only sign that dispatch has ended the trip.
    if (isSent && !isTripInProgress && isTrackedOnServer(action.tripId)) markFetchNeeded();
    return isSent;
  }

  async function runPass() {
    const isFlush = isFlushRequested;
    isFlushRequested = false;
    const unsentGroups = getGroups()
      .filter(({ actions, waitMs }) => actions.length > 0 && (isFlush || waitMs === 0))
      .map(({ actions }) => [...actions]);

    await fetchIfDue();
    while (unsentGroups.length > 0 && !signal.aborted) {
      unsentGroups.sort((first, second) => first[0].id - second[0].id);
      const [group] = unsentGroups;
      const isSent = await sendAction(group.shift());
      if (!isSent || group.length === 0) unsentGroups.shift();
      await onProgress();
      await fetchIfDue();
    }
    await onProgress();
  }

  function getNextWaitMs() {
    const fetchWaitMs = pendingFetch ? getRetryWaitMs(pendingFetch) : Infinity;
    return Math.min(fetchWaitMs, ...getGroups().map((group) => group.waitMs));
  }

  async function runRequestedPasses() {
    let waitMs = DELAY_AFTER_ERROR_MS;
    try {
      while (isPassRequested && !signal.aborted) {
        isPassRequested = false;
        await runPass();
      }
      waitMs = getNextWaitMs();
    } catch (error) {
      if (!signal.aborted) crashReporter.recordError(error);
    }
    activeRun = null;
    if (waitMs === Infinity || signal.aborted) nextRunDeadline.clear();
    else nextRunDeadline.set(waitMs);
  }

  /** Does the work that is due. Resolves when the worker is idle, and never rejects. */
  async function run() {
    if (signal.aborted) return;
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
    await activeRun;
  }

  function markFetchNeeded() {
    pendingFetch = { ...NO_ATTEMPTS };
  }

  function fetchTrips() {
    markFetchNeeded();
    return run();
  }

  /** Sends everything, whatever its deadline. */
  function flushQueue() {
    isFlushRequested = true;
    return run();
  }

  function resync() {
    markFetchNeeded();
    return flushQueue();
  }

  return { run, fetchTrips, flushQueue, resync };
}
