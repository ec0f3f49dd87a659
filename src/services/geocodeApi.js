/** @import { ReverseGeocodeResult } from './apiTypes' */

export function createGeocodeApi(sendRequest) {
  return {
    /** @returns {Promise<ReverseGeocodeResult>} */
    getAddress: ({ lat, lng }) =>
      sendRequest({ url: '/geocode/reverse', params: { lat, lng }, responseField: 'address' }),
  };
}
