import { formatCount } from './formatCount';

const MESSAGES_BY_CODE = {
  network: 'Can’t reach the server. Check your connection and try again.',
  invalid_phone: 'Invalid number. Check it and try again.',
  invalid_code: 'That code is wrong or has expired.',
  unauthorized: 'Your session has ended. Sign in again.',
  driver_suspended: 'Your account is suspended. Contact dispatch.',
  trip_in_progress: 'Finish your current trip first.',
  unsent_items: 'Some trip data hasn’t been sent yet. Reconnect and try again.',
  body_too_large: 'That file is too large to send.',
  unavailable: 'The service is unavailable right now. Try again in a moment.',
};

function formatRetryDelay(retryAfterS) {
  if (!retryAfterS) return 'a moment';
  if (retryAfterS <= 60) return formatCount(retryAfterS, 'second');
  return formatCount(Math.ceil(retryAfterS / 60), 'minute');
}

/** Returns the text that a driver sees for `error`; `error.message` is for developers. */
export function getErrorMessage(error) {
  if (error.code === 'rate_limited') {
    return `Too many requests. Try again in ${formatRetryDelay(error.retryAfterS)}.`;
  }
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Try again.';
}
