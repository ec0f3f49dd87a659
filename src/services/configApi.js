/** @import { AppConfig } from './apiTypes' */

export function createConfigApi(sendRequest) {
  return {
    /** @returns {Promise<AppConfig>} */
    getConfig: () => sendRequest({ url: '/config', responseField: 'locationIntervalS' }),
  };
}
