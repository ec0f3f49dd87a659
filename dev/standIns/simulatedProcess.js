/**
 * Simulates the life of the app's process. Timers stop while `areTimersFrozen()`, as in the
 * Android background. After `kill()` nothing that the app awaits ever settles.
 */
export function createSimulatedProcess(areTimersFrozen) {
  const overdueCallbacks = new Map();
  const runningTimerIds = new Set();
  let isAlive = true;

  const timers = {
    setTimeout(callback, delayMs) {
      if (!isAlive) return null;
      const timerId = setTimeout(() => {
        runningTimerIds.delete(timerId);
        if (areTimersFrozen()) overdueCallbacks.set(timerId, callback);
        else callback();
      }, delayMs);
      runningTimerIds.add(timerId);
      return timerId;
    },
    clearTimeout(timerId) {
      clearTimeout(timerId);
      runningTimerIds.delete(timerId);
      overdueCallbacks.delete(timerId);
    },
  };

  function runOverdueTimers() {
    for (const [timerId, callback] of overdueCallbacks) {
      overdueCallbacks.delete(timerId);
      callback();
    }
  }

  function kill() {
    isAlive = false;
    runningTimerIds.forEach(timers.clearTimeout);
    overdueCallbacks.clear();
  }

  async function blockIfKilled() {
    if (!isAlive) await new Promise(() => {});
  }

  /** Makes `operation` an asynchronous native call, which a killed process cannot complete. */
  function toNativeCall(operation) {
    return async (...parameters) => {
      await blockIfKilled();
      try {
        return await operation(...parameters);
      } finally {
        await blockIfKilled();
      }
    };
  }

  function toNativeModule(operations) {
    return Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [name, toNativeCall(operation)]),
    );
  }

  return { timers, runOverdueTimers, kill, toNativeCall, toNativeModule, isAlive: () => isAlive };
}
