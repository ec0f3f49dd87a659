import { isDue } from '../utils/deadline';

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Starts the timeout after which a backgrounded app locks. Either clock can end it: the wall clock
 * can be set back, and the monotonic one stops while the phone sleeps.
 */
export function startLockTimeout() {
  const dueAt = Date.now() + LOCK_TIMEOUT_MS;
  const monotonicDueAt = performance.now() + LOCK_TIMEOUT_MS;

  return {
    hasExpired: () => isDue(dueAt, LOCK_TIMEOUT_MS) || performance.now() >= monotonicDueAt,
  };
}
