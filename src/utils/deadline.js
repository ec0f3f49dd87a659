/**
 * Returns whether `dueAt` has passed. A deadline more than `maxDelayMs` ahead was computed before
 * the clock was set back, so it is due as well.
 */
export function isDue(dueAt, maxDelayMs, now = Date.now()) {
  return dueAt <= now || dueAt - now > maxDelayMs;
}

/**
 * Creates a one-shot timer that also fires from `check()`. Android stops JavaScript timers in the
 * background, where location callbacks call `check()` instead.
 */
export function createDeadline(timers, onDue) {
  let pending = null;

  function clear() {
    if (pending) timers.clearTimeout(pending.timerId);
    pending = null;
  }

  function fire() {
    clear();
    onDue();
  }

  function set(delayMs) {
    clear();
    pending = { delayMs, dueAt: Date.now() + delayMs, timerId: timers.setTimeout(fire, delayMs) };
  }

  function check() {
    if (pending && isDue(pending.dueAt, pending.delayMs)) fire();
  }

  return { set, clear, check };
}
