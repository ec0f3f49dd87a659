/** @import { TransitionRequest, Trip, TripPath, TripSync } from './apiTypes' */

export function createTripApi(sendRequest) {
  return {
    /** @type {(updatedSince: string | null, timeoutMs?: number) => Promise<TripSync>} */
    getChangedTrips: (updatedSince, timeoutMs) =>
      sendRequest({
        url: '/trips',
        params: { updatedSince },
        responseField: 'nonTerminalTripIds',
        timeout: timeoutMs,
      }),

    /** @returns {Promise<Trip>} */
    getTrip: (tripId) => sendRequest({ url: `/trips/${tripId}`, responseField: 'scheduledAt' }),

    /** @returns {Promise<TripPath>} */
    getTripPath: (tripId) =>
      sendRequest({ url: `/trips/${tripId}/path`, responseField: 'polyline' }),

    /**
     * @param {string} tripId
     * @param {'accept' | 'start' | 'complete'} transition
     * @param {TransitionRequest} times
     * @returns {Promise<Trip>}
     */
    sendTransition: (tripId, transition, times) =>
      sendRequest({
        method: 'post',
        url: `/trips/${tripId}/${transition}`,
        data: times,
        responseField: 'scheduledAt',
      }),
  };
}
