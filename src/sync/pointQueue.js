import apiConstraints from '../services/apiConstraints.json';
import { countFailedAttempt, NO_ATTEMPTS } from './backoff';

const MAX_BATCH_SIZE = apiConstraints.LocationBatch.points.maxItems;
// An uploaded batch of this size takes no more points, or the next upload would span two batches.
const CLOSING_BATCH_SIZE = MAX_BATCH_SIZE - 30;

// Tuples take less than half the storage of objects.
function encodePoint({ timestamp, lat, lng, accuracyM, speedMps, heading }) {
  return [timestamp, lat, lng, accuracyM, speedMps, heading];
}

function decodePoint(tuple) {
  return {
    timestamp: tuple[0],
    lat: tuple[1],
    lng: tuple[2],
    accuracyM: tuple[3],
    speedMps: tuple[4],
    heading: tuple[5],
  };
}

function hasUnsentPoints({ payload }) {
  return payload.sentCount < payload.points.length;
}

function canExtend(batch, clockShiftMs) {
  const sizeLimit = hasUnsentPoints(batch) ? MAX_BATCH_SIZE : CLOSING_BATCH_SIZE;
  return batch.payload.points.length < sizeLimit && batch.payload.clockShiftMs === clockShiftMs;
}

function appendBatch(batchesByTripId, batch) {
  if (!batchesByTripId.has(batch.tripId)) batchesByTripId.set(batch.tripId, []);
  batchesByTripId.get(batch.tripId).push(batch);
}

export function getUnsentPoints({ payload }) {
  return payload.points.slice(payload.sentCount).map(decodePoint);
}

/**
 * Holds each trip's points in `location_batch` actions. An upload only advances a batch's
 * `sentCount`, so the batches are also the trip's path, and a point that joins a batch during its
 * upload stays unsent. Storing a point rewrites one batch, however long the trip is.
 */
export function createPointQueue(storedBatches, { storage, crashReporter, createAction, getKey }) {
  const batchesByTripId = new Map();
  const unsentBatchesByTripId = new Map();
  const unsavedBatches = new Set();

  function getBatches(tripId) {
    return batchesByTripId.get(tripId) ?? [];
  }

  function getUnsentBatches(tripId) {
    return unsentBatchesByTripId.get(tripId) ?? [];
  }

  /** A batch that cannot be written stays in memory, is still uploaded, and is written later. */
  async function saveBatches() {
    for (const batch of unsavedBatches) {
      unsavedBatches.delete(batch);
      try {
        await storage.setBulkValue(getKey(batch), batch);
      } catch (error) {
        unsavedBatches.add(batch);
        crashReporter.recordError(error);
        return;
      }
    }
  }

  function add(tripId, points, clockShiftMs) {
    for (const point of points) {
      let batch = getBatches(tripId).at(-1);
      if (!batch || !canExtend(batch, clockShiftMs)) {
        const payload = { points: [], sentCount: 0, clockShiftMs };
        batch = createAction('location_batch', tripId, payload);
        appendBatch(batchesByTripId, batch);
      }
      if (!hasUnsentPoints(batch)) appendBatch(unsentBatchesByTripId, batch);
      batch.payload.points.push(encodePoint(point));
      unsavedBatches.add(batch);
    }
    return saveBatches();
  }

  /** `batch` is its trip's oldest unsent one, because a trip's batches are sent in order. */
  function markSent(batch, pointCount) {
    batch.payload.sentCount += pointCount;
    if (!hasUnsentPoints(batch)) getUnsentBatches(batch.tripId).shift();
    return saveRetryFields(batch, NO_ATTEMPTS);
  }

  function saveRetryFields(batch, retryFields) {
    unsavedBatches.add(Object.assign(batch, retryFields));
    return saveBatches();
  }

  async function removeTrip(tripId) {
    const batches = getBatches(tripId);
    batchesByTripId.delete(tripId);
    unsentBatchesByTripId.delete(tripId);
    batches.forEach((batch) => unsavedBatches.delete(batch));
    await storage.removeValues(batches.map(getKey));
  }

  for (const batch of storedBatches) {
    appendBatch(batchesByTripId, batch);
    if (hasUnsentPoints(batch)) appendBatch(unsentBatchesByTripId, batch);
  }

  return {
    add,
    markSent,
    removeTrip,
    getUnsentBatches,
    recordFailure: (batch, error) => saveRetryFields(batch, countFailedAttempt(batch, error)),
    hasFailedUpload: (tripId) => getUnsentBatches(tripId)[0]?.attempts > 0,
    getTripIds: () => [...batchesByTripId.keys()],
    getPoints: (tripId) =>
      getBatches(tripId).flatMap((batch) => batch.payload.points.map(decodePoint)),
    getClockShiftMs: (tripId) => getBatches(tripId).at(-1)?.payload.clockShiftMs ?? 0,
  };
}
