import { eraseActionQueue } from '../sync/actionQueue';
import { PreconditionError } from '../utils/preconditionError';

/** Creates the session operations that screens call, with the rules that involve trips. */
export function createAccountActions({
  session,
  lifecycle,
  tripStore,
  storage,
  settings,
  imagePicker,
}) {
  /** Makes `operation` resolve only after the driver's trips are opened or cleared. */
  function withReconciliation(operation) {
    return async (...parameters) => {
      await operation(...parameters);
      await lifecycle.reconcile();
    };
  }

  function assertNoActiveTrip() {
    const { activeTripId } = tripStore.getState();
    if (activeTripId) {
      throw new PreconditionError('trip_in_progress', `Trip ${activeTripId} is in progress`);
    }
  }

  async function signOut() {
    assertNoActiveTrip();
    await session.signOut();
  }

  async function deleteAccount() {
    assertNoActiveTrip();
    const { unsentCount } = tripStore.getState();
    if (unsentCount > 0) {
      throw new PreconditionError('unsent_items', `${unsentCount} actions are unsent`);
    }
    const { driver } = session.store.getState();
    await session.deleteAccount();
    await eraseActionQueue(storage, driver.id);
    await settings.reset();
    await imagePicker.erasePhotos();
  }

  return {
    store: session.store,
    requestCode: session.requestCode,
    verifyCode: withReconciliation(session.verifyCode),
    register: withReconciliation(session.register),
    setPin: session.setPin,
    verifyPin: session.verifyPin,
    unlock: session.unlock,
    forgetPin: withReconciliation(session.forgetPin),
    signOut: withReconciliation(signOut),
    deleteAccount: withReconciliation(deleteAccount),
  };
}
