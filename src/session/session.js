import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ignoreApiError, isSessionError } from '../services/apiError';
import { isDue } from '../utils/deadline';
import { PreconditionError } from '../utils/preconditionError';
import { reuseIfEqual, updateStore } from '../utils/updateStore';
import { startLockTimeout } from './lockTimeout';
import { createPinHash, isMatchingPin } from './pinHash';
import { createSessionRecord } from './sessionRecord';

const MAX_PIN_TRIES = 5;
const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

function getStatus({ token, driver, pin }, isUnlocked) {
  if (!token) return 'signedOut';
  if (!driver) return 'registering';
  if (!pin) return 'pinSetup';
  return isUnlocked ? 'unlocked' : 'locked';
}

/** Owns sign-in, the PIN and the lock. */
export function createSession({ api, secureStore, random, crashReporter }) {
  const store = createStore(() => ({
    status: 'loading',
    driver: null,
    pinTriesLeft: MAX_PIN_TRIES,
    signOutReason: null,
  }));
  const record = createSessionRecord(secureStore);
  const pinMutex = new Mutex();
  let isUnlocked = false;
  let isRevoking = false;
  let lockTimeout = null;

  function publishState(changes) {
    const { driver, pin } = record.read();
    updateStore(store, {
      status: getStatus(record.read(), isUnlocked),
      driver: reuseIfEqual(store.getState().driver, driver),
      pinTriesLeft: MAX_PIN_TRIES - (pin?.failedTryCount ?? 0),
      ...changes,
    });
  }

  /** Publishes `changes` even if the keychain refuses them; the next write includes them. */
  async function commitChanges(changes, stateChanges) {
    const write = record.update(changes).catch(crashReporter.recordError);
    publishState(stateChanges);
    await write;
  }

  function getToken() {
    return record.read().token;
  }

  function createTokenFields(token) {
    return { token, renewAt: Date.now() + TOKEN_RENEWAL_INTERVAL_MS };
  }

  function endSession(signOutReason, { keepsPin = false } = {}) {
    isUnlocked = false;
    const pin = keepsPin ? record.read().pin : null;
    return commitChanges({ token: null, renewAt: null, driver: null, pin }, { signOutReason });
  }

  /** Signs out at once. The server revokes the token if it can be reached. */
  function signOut(signOutReason = null) {
    api.auth.revokeToken().catch(ignoreApiError);
    return endSession(signOutReason);
  }

  /** Signs out only if `sendRevocation` succeeds. */
  async function revokeSession(sendRevocation, signOutReason) {
    // The revocation closes the socket, and that must not be reported as an expired session.
    isRevoking = true;
    try {
      await sendRevocation();
      await endSession(signOutReason);
    } finally {
      isRevoking = false;
    }
  }

  /** A session that the server has already ended, as after a lost response, counts as revoked. */
  async function revokeToken() {
    try {
      await api.auth.revokeToken();
    } catch (error) {
      if (!isSessionError(error)) throw error;
    }
  }

  async function handleSessionError(error, requestToken) {
    if (requestToken !== getToken() || isRevoking) return;
    const signOutReason = error.code === 'driver_suspended' ? 'suspended' : 'expired';
    await endSession(signOutReason, { keepsPin: true });
  }

  async function load() {
    await record.load();
    // The process may have ended between the last wrong try and its sign-out.
    if (record.read().pin?.failedTryCount >= MAX_PIN_TRIES) await signOut('pinLockout');
    publishState();
  }

  async function verifyCode(phone, code) {
    const { token, driver } = await api.auth.verifyCode(phone, code);
    const { pin } = record.read();
    const ownPin = driver && pin?.driverId === driver.id ? pin : null;
    await commitChanges(
      { ...createTokenFields(token), driver, pin: ownPin },
      { signOutReason: null },
    );
  }

  /** Stores the result of `fetchChanges`, unless the session ended or changed meanwhile. */
  async function updateFromServer(fetchChanges) {
    const token = getToken();
    const changes = await fetchChanges();
    if (token === getToken()) await commitChanges(changes);
  }

  function register(registration) {
    return updateFromServer(async () => ({
      driver: await api.drivers.registerDriver(registration),
    }));
  }

  function refreshDriver() {
    return updateFromServer(async () => ({ driver: await api.drivers.getCurrentDriver() }));
  }

  async function renewTokenIfDue() {
    if (!getToken() || !isDue(record.read().renewAt, TOKEN_RENEWAL_INTERVAL_MS)) return;
    await updateFromServer(async () => createTokenFields((await api.auth.refreshToken()).token));
  }

  async function setPin(pin) {
    const pinHash = await createPinHash(pin, random);
    const { status, driver } = store.getState();
    if (status !== 'pinSetup' && status !== 'unlocked') {
      throw new PreconditionError('locked', `Cannot set a PIN while the status is ${status}`);
    }
    await record.save({ pin: { ...pinHash, driverId: driver.id, failedTryCount: 0 } });
    // The app may have locked or signed out during the write.
    if (store.getState().status === 'pinSetup') isUnlocked = true;
    publishState();
  }

  function verifyPin(pin) {
    return pinMutex.runExclusive(async () => {
      const { token, pin: storedPin } = record.read();
      if (!token || !storedPin) return false;

      // The try is stored first, so that ending the process cannot undo it.
      const failedTryCount = storedPin.failedTryCount + 1;
      await record.save({ pin: { ...storedPin, failedTryCount } });
      const isMatch = isMatchingPin(pin, storedPin);
      if (isMatch) await commitChanges({ pin: { ...storedPin, failedTryCount: 0 } });
      else if (failedTryCount >= MAX_PIN_TRIES) await signOut('pinLockout');
      else publishState();
      return isMatch;
    });
  }

  async function unlock(pin) {
    const isMatch = await verifyPin(pin);
    if (isMatch && getToken()) {
      isUnlocked = true;
      publishState();
    }
    return isMatch;
  }

  function handleForegroundChange(isForeground) {
    if (!isForeground) {
      lockTimeout = startLockTimeout();
    } else if (isUnlocked && lockTimeout?.hasExpired()) {
      isUnlocked = false;
      publishState();
    }
  }

  return {
    store,
    load,
    getToken,
    requestCode: api.auth.requestCode,
    verifyCode,
    register,
    refreshDriver,
    renewTokenIfDue,
    setPin,
    verifyPin,
    unlock,
    signOut,
    forgetPin: () => revokeSession(revokeToken, null),
    deleteAccount: () => revokeSession(api.drivers.deleteCurrentDriver, 'accountDeleted'),
    handleSessionError,
    handleForegroundChange,
  };
}
