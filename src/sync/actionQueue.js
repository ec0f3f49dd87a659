import { NO_ATTEMPTS } from './backoff';
import { createPointQueue } from './pointQueue';
import { createTransitionQueue } from './transitionQueue';

/**
 * @typedef {object} PendingAction
 * @property {number} id Increases in the order of creation.
 * @property {'accept' | 'start' | 'complete' | 'location_batch'} type
 * @property {string} tripId
 * @property {object} payload
 * @property {number} attempts
 * @property {number} nextAttemptAt
 * @property {string | null} lastError
 */

function getKeyPrefix(driverId) {
  return `queue.${driverId}.`;
}

export function eraseActionQueue(storage, driverId) {
  return storage.removeByPrefix(getKeyPrefix(driverId));
}

/** Loads a driver's PendingActions. Each has its own key, so one write commits one change. */
export async function loadActionQueue({ storage, driverId, crashReporter }) {
  const prefix = getKeyPrefix(driverId);
  const entries = await storage.getEntries(prefix);
  const actions = entries
    .map((entry) => entry.value)
    .filter(Boolean)
    .sort((first, second) => first.id - second.id);
  // Unreadable entries count too, so that a new action never overwrites one.
  let lastId = entries.reduce((id, { key }) => Math.max(id, Number(key.slice(prefix.length))), 0);

  function createAction(type, tripId, payload) {
    lastId += 1;
    return { id: lastId, type, tripId, payload, ...NO_ATTEMPTS };
  }

  const options = { storage, crashReporter, createAction, getKey: ({ id }) => `${prefix}${id}` };
  const isBatch = (action) => action.type === 'location_batch';
  return {
    points: createPointQueue(actions.filter(isBatch), options),
    transitions: createTransitionQueue(
      actions.filter((action) => !isBatch(action)),
      options,
    ),
  };
}
