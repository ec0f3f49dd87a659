/** @import { HistoryPage } from './apiTypes' */

export function createHistoryApi(sendRequest) {
  return {
    /**
     * `from` and `to` are Dates or RFC 3339 strings.
     * @returns {Promise<HistoryPage>}
     */
    getHistory: ({ from, to, cursor, timeZone }) =>
      sendRequest({
        url: '/history',
        params: { from, to, cursor, timeZone },
        responseField: 'totals',
      }),
  };
}
