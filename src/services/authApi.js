/** @import { TokenResponse, VerifyResponse } from './apiTypes' */

// The server waits for its SMS gateway before it responds.
const CODE_REQUEST_TIMEOUT_MS = 20_000;

export function createAuthApi(sendRequest) {
  return {
    /** @returns {Promise<void>} */
    requestCode: (phone) =>
      sendRequest({
        method: 'post',
        url: '/auth/code',
        data: { phone },
        timeout: CODE_REQUEST_TIMEOUT_MS,
        isPublic: true,
      }),

    /** @returns {Promise<VerifyResponse>} */
    verifyCode: (phone, code) =>
      sendRequest({
        method: 'post',
        url: '/auth/verify',
        data: { phone, code },
        responseField: 'token',
        isPublic: true,
      }),

    /** @returns {Promise<TokenResponse>} */
    refreshToken: () =>
      sendRequest({ method: 'post', url: '/auth/refresh', responseField: 'token' }),

    /** @returns {Promise<void>} */
    revokeToken: () => sendRequest({ method: 'post', url: '/auth/logout' }),
  };
}
