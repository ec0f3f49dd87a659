/** @import { PushService } from '../../src/services/pushService' */

/** Creates a PushService whose `emitMessage` delivers a message once the app has registered. */
export function createFakePushService() {
  let isRegistered = false;
  let messageListener = null;

  /** @type {PushService} */
  const pushService = {
    async register() {
      isRegistered = true;
    },
    onMessage(listener) {
      messageListener = listener;
    },
  };

  async function emitMessage(message) {
    if (isRegistered) await messageListener(message);
  }

  return { pushService, emitMessage };
}
