/**
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Called each time a driver's session opens.
 * @property {(listener: (message: { tripId: string }) => Promise<void>) => void} onMessage
 *   A message makes the app fetch its trips, and the fetch raises the alert.
 */

/**
 * Amberline uses no push vendor, so this implementation emits nothing.
 * @returns {PushService}
 */
export function createPushService() {
  return { async register() {}, onMessage() {} };
}
