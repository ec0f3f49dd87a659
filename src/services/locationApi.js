/** @import { LocationBatch, LocationBatchResult } from './apiTypes' */

export function createLocationApi(sendRequest) {
  return {
    /** @type {(batch: LocationBatch) => Promise<LocationBatchResult>} */
    uploadBatch: (batch) =>
      sendRequest({ method: 'post', url: '/locations', data: batch, responseField: 'storedCount' }),
  };
}
