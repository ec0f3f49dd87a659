const REJECTION_STATUSES = [400, 404, 409];
const SESSION_ERROR_CODES = ['unauthorized', 'driver_suspended'];

/**
 * A failed API call. `code` is the API's error code, or `network` for a timeout, no connection,
 * or a response that is not in the API's format.
 */
export class ApiError extends Error {
  constructor({
    status = 0,
    code,
    message,
    fields = {},
    rows = [],
    retryAfterS = null,
    trip = null,
  }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.rows = rows;
    this.retryAfterS = retryAfterS;
    this.trip = trip;
  }
}

/** Converts an unexpected axios `response`, which may come from a proxy or a captive portal. */
export function createResponseError({ status, data, headers }) {
  if (status < 400 || typeof data?.error?.code !== 'string') {
    const message = `The response with status ${status} is not in the API's format`;
    return new ApiError({ status, code: 'network', message });
  }
  const { code, message, fields, rows } = data.error;
  const retryAfterS = Number(headers['retry-after']) || null;
  return new ApiError({ status, code, message, fields, rows, retryAfterS, trip: data.trip });
}

/** Converts the error with which an axios request rejects. */
export function toApiError({ response, message }) {
  return response ? createResponseError(response) : new ApiError({ code: 'network', message });
}

/** Returns whether the API itself refused the request, so that repeating it cannot succeed. */
export function isRejection(error) {
  return error.code !== 'network' && REJECTION_STATUSES.includes(error.status);
}

/** Returns whether the API no longer accepts the request's token. */
export function isSessionError(error) {
  return SESSION_ERROR_CODES.includes(error.code);
}

/** Drops an ApiError and rethrows any other, for a call that a later event repeats anyway. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error;
}
