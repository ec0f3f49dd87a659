import { Mutex } from 'async-mutex';

import { hasEnded } from '../utils/tripSelectors';
import { getTripChange } from './tripChanges';

const KEY_PREFIX = 'cache.';
const ENDED_TRIP_RETENTION_MS = 48 * 60 * 60 * 1000;

export function eraseTripCaches(storage) {
  return storage.removeByPrefix(KEY_PREFIX);
}

/**
 * Loads the driver's trips as the server last sent them. Each trip has its own key, because a
 * day's routes can exceed Android's limit for one value. Its record is `{ trip, phoneStartedAt,
 * conflictKind }`, so a conflict is committed together with the change that causes it.
 * The `apply` functions resolve to the changes that the driver should hear about.
 */
export async function loadTripCache({ storage, driverId, getLocalWork }) {
  const tripKeyPrefix = `${KEY_PREFIX}${driverId}.trip.`;
  const summaryKey = `${KEY_PREFIX}${driverId}.summary`;
  const mutex = new Mutex();
  const storedRecords = (await storage.getEntries(tripKeyPrefix)).map((entry) => entry.value);
  const records = new Map(storedRecords.filter(Boolean).map((record) => [record.trip.id, record]));
  let summary = (await storage.getValue(summaryKey)) ?? { updatedSince: null, newTripId: null };
  // Only a full fetch restores a trip whose record is unreadable.
  let needsFullFetch = storedRecords.includes(null);

  async function saveRecord(record) {
    await storage.setValue(tripKeyPrefix + record.trip.id, record);
    records.set(record.trip.id, record);
  }

  async function deleteRecord(tripId) {
    await storage.removeValues([tripKeyPrefix + tripId]);
    records.delete(tripId);
  }

  async function saveSummary(changes) {
    await storage.setValue(summaryKey, { ...summary, ...changes });
    summary = { ...summary, ...changes };
  }

  /** A reassigned trip keeps its record only until the driver acknowledges the conflict. */
  function getOwnRecords() {
    return [...records.values()].filter((record) => record.conflictKind !== 'reassigned');
  }

  function getOwnRecord(tripId) {
    const record = records.get(tripId);
    return record?.conflictKind === 'reassigned' ? undefined : record;
  }

  async function storeTrip(trip, recordChanges) {
    const record = getOwnRecord(trip.id);
    if (record && record.trip.version >= trip.version) {
      if (recordChanges) await saveRecord({ ...record, ...recordChanges });
      return null;
    }
    const change = getTripChange(record?.trip ?? null, trip, getLocalWork(trip.id));
    const conflictKind = change?.isConflict ? 'cancelled' : record?.conflictKind;
    await saveRecord({ ...record, ...recordChanges, trip, conflictKind });
    return change;
  }

  async function removeTrip(tripId) {
    const record = getOwnRecord(tripId);
    if (!record) return null;
    const change = getTripChange(record.trip, null, getLocalWork(tripId));
    if (change?.isConflict) await saveRecord({ ...record, conflictKind: 'reassigned' });
    else await deleteRecord(tripId);
    return change;
  }

  async function applySync({ trips, nonTerminalTripIds, nextUpdatedSince }) {
    const isFirstFetch = summary.updatedSince === null;
    const results = [];
    for (const trip of trips) results.push(await storeTrip(trip));

    const currentTripIds = new Set(nonTerminalTripIds);
    const expiryTime = Date.parse(nextUpdatedSince) - ENDED_TRIP_RETENTION_MS;
    for (const { trip, conflictKind } of getOwnRecords()) {
      const isGone = hasEnded(trip)
        ? Date.parse(trip.updatedAt) < expiryTime && !conflictKind
        : !currentTripIds.has(trip.id);
      if (isGone) results.push(await removeTrip(trip.id));
    }

    const changes = isFirstFetch ? [] : results.filter(Boolean);
    // One fetch can bring several assignments, in any order.
    const newTrip = changes
      .filter((change) => change.kind === 'assigned')
      .map((change) => change.trip)
      .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt))
      .at(-1);
    // Written last: after a crash before this line, the next fetch repeats the same changes.
    await saveSummary({
      updatedSince: nextUpdatedSince,
      newTripId: newTrip?.id ?? summary.newTripId,
    });
    needsFullFetch = false;
    return changes;
  }

  async function applyTrip(trip, recordChanges) {
    const change = await storeTrip(trip, recordChanges);
    // A response to the driver's own action is no new assignment.
    return change && change.kind !== 'assigned' ? [change] : [];
  }

  async function applyRemoval(tripId) {
    const change = await removeTrip(tripId);
    return change ? [change] : [];
  }

  async function acknowledgeConflict(tripId) {
    const record = records.get(tripId);
    if (record?.conflictKind === 'reassigned') await deleteRecord(tripId);
    else if (record) await saveRecord({ ...record, conflictKind: null });
  }

  async function markOpened(tripId) {
    if (summary.newTripId === tripId) await saveSummary({ newTripId: null });
  }

  function serialize(operation) {
    return (...parameters) => mutex.runExclusive(() => operation(...parameters));
  }

  return {
    applySync: serialize(applySync),
    applyTrip: serialize(applyTrip),
    applyRemoval: serialize(applyRemoval),
    acknowledgeConflict: serialize(acknowledgeConflict),
    markOpened: serialize(markOpened),
    waitForWrites: () => mutex.waitForUnlock(),
    getOwnRecords,
    getOwnRecord,
    hasRecord: (tripId) => records.has(tripId),
    getConflictRecords: () => [...records.values()].filter((record) => record.conflictKind),
    getUpdatedSince: () => (needsFullFetch ? null : summary.updatedSince),
    getNewTripId: () => summary.newTripId,
    hasLoaded: () => summary.updatedSince !== null,
  };
}
