import { isDue } from '../utils/deadline';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export const MAX_COMPLETION_ATTEMPTS = 20;
export const NO_ATTEMPTS = { attempts: 0, nextAttemptAt: 0, lastError: null };

/** Returns the delay after `attempts` failed attempts: 2, 4, 8, 16, 32, then 60 s. */
function getRetryDelayMs(attempts) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attempts - 1), MAX_RETRY_DELAY_MS);
}

/** Returns the retry fields that follow one more failed attempt. */
export function countFailedAttempt({ attempts }, error) {
  return {
    attempts: attempts + 1,
    nextAttemptAt: Date.now() + getRetryDelayMs(attempts + 1),
    lastError: error.message,
  };
}

/** Returns the time left until the next attempt, which is 0 if it is due. */
export function getRetryWaitMs({ attempts, nextAttemptAt }) {
  const now = Date.now();
  return isDue(nextAttemptAt, getRetryDelayMs(attempts), now) ? 0 : nextAttemptAt - now;
}

/** A stalled completion stays queued, but no longer schedules attempts of its own. */
export function isStalled(action) {
  return action.type === 'complete' && action.attempts >= MAX_COMPLETION_ATTEMPTS;
}
