/** @import { Driver, RegistrationRequest } from './apiTypes' */

export function createDriverApi(sendRequest) {
  return {
    /** @type {(registration: RegistrationRequest) => Promise<Driver>} */
    registerDriver: (registration) =>
      sendRequest({
        method: 'post',
        url: '/drivers',
        data: registration,
        responseField: 'authUid',
      }),

    /** @returns {Promise<Driver>} */
    getCurrentDriver: () => sendRequest({ url: '/drivers/me', responseField: 'authUid' }),

    /** @returns {Promise<void>} */
    deleteCurrentDriver: () => sendRequest({ method: 'delete', url: '/drivers/me' }),
  };
}
