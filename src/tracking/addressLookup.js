import { ignoreApiError } from '../services/apiError';
import { isDue } from '../utils/deadline';

const LOOKUP_INTERVAL_MS = 30_000;

/** Creates a throttled reverse geocoder. `onResult` receives the address, or null on a failure. */
export function createAddressLookup(geocodeApi) {
  let nextLookupAt = 0;

  return async function lookUpAddress(position, onResult) {
    if (!isDue(nextLookupAt, LOOKUP_INTERVAL_MS)) return;
    nextLookupAt = Date.now() + LOOKUP_INTERVAL_MS;
    const result = await geocodeApi.getAddress(position).catch(ignoreApiError);
    onResult(result?.address || null);
  };
}
