import { countFailedAttempt } from './backoff';

/** Holds the unsent Accept, Start and Complete actions, in order. */
export function createTransitionQueue(
  storedActions,
  { storage, crashReporter, createAction, getKey },
) {
  let actions = storedActions;

  /** Rejects, and changes nothing, if the action cannot be stored. */
  async function add(type, tripId, payload) {
    const action = createAction(type, tripId, { occurredAt: Date.now(), ...payload });
    await storage.setValue(getKey(action), action);
    actions = [...actions, action];
  }

  async function remove(action) {
    await storage.removeValues([getKey(action)]);
    actions = actions.filter(({ id }) => id !== action.id);
  }

  /** Counts the failed attempt for every action, because the first holds back the others. */
  async function recordFailure(error) {
    actions = actions.map((action) => ({ ...action, ...countFailedAttempt(action, error) }));
    await Promise.all(actions.map((action) => storage.setValue(getKey(action), action))).catch(
      crashReporter.recordError,
    );
  }

  return {
    add,
    remove,
    recordFailure,
    getAll: () => actions,
    getForTrip: (tripId) => actions.filter((action) => action.tripId === tripId),
  };
}
