import { create } from 'axios';

import { createResponseError, toApiError } from '../../../src/services/apiError';

const TIMEOUT_MS = 20_000;

/** Requests to the /dispatch routes resolve with the response body, and reject with an ApiError. */
export const apiClient = create({
  baseURL: '/dispatch',
  timeout: TIMEOUT_MS,
  // Arrays repeat their parameter: status=a&status=b.
  paramsSerializer: { indexes: null },
});

const getContentType = (response) => response?.headers['content-type'] ?? '';

function unwrapResponse(response) {
  // A proxy's own page can arrive with status 200.
  if (getContentType(response).startsWith('text/html')) throw createResponseError(response);
  return response.data;
}

async function convertError(error) {
  const { response } = error;
  if (response?.data instanceof Blob && getContentType(response).startsWith('application/json')) {
    response.data = JSON.parse(await response.data.text());
  }
  throw toApiError(error);
}

apiClient.interceptors.response.use(unwrapResponse, convertError);
