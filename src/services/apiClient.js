import { create as createAxios } from 'axios';

import { ApiError, createResponseError, isSessionError, toApiError } from './apiError';

// Android ends a background task after 15 s.
const DEFAULT_TIMEOUT_MS = 8000;

function isExpectedResponse({ status, data }, responseField) {
  if (!responseField) return status === 204;
  return (status === 200 || status === 201) && data?.[responseField] !== undefined;
}

/**
 * Creates the function that sends every request. It takes an axios configuration, plus `isPublic`
 * and `responseField`: a field that the API's response always has, omitted for a 204. A captive
 * portal also answers 200, so the status alone proves nothing.
 */
export function createApiClient({ apiUrl, httpAdapter, getToken, onSessionError }) {
  const http = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  return async function sendRequest({ responseField, isPublic = false, ...config }) {
    const token = isPublic ? null : getToken();
    if (!isPublic && !token) {
      throw new ApiError({ status: 401, code: 'unauthorized', message: 'No session is open' });
    }

    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await http.request({ ...config, headers }).catch((cause) => {
      throw toApiError(cause);
    });
    if (isExpectedResponse(response, responseField)) return response.data;

    const error = createResponseError(response);
    if (token && isSessionError(error)) await onSessionError(error, token);
    throw error;
  };
}
