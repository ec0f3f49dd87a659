import { KEYCHAIN_PREFIX } from '../../dev/standIns/simulatedStorage';
import {
  advanceClock,
  advanceTime,
  drive,
  setForeground,
  setNetworkConnected,
} from '../../test/drive';
import { faults } from '../../test/inMemoryServer';
import { PIN, startApp, startAppOnTrip, waitUntilIdle } from '../../test/startApp';
import { SESSION_KEY } from '../storage/keychain';

jest.useFakeTimers();

const WRONG_PIN = '0000';
const MINUTE_MS = 60 * 1000;
const REGISTRATION = { name: 'Lee Park', plate: '5XYZ900', seats: 8, termsAccepted: true };

const getSession = (app) => app.services.session.store.getState();

async function enterWrongPin(app, count) {
  for (let index = 0; index < count; index += 1) await app.services.session.unlock(WRONG_PIN);
  await waitUntilIdle();
}

describe('sign-in', () => {
  test('an unknown number leads to registration, and then to PIN setup', async () => {
    const app = await startApp({ status: 'signedOut' });
    await app.signIn({ phone: '+14155550111' });
    expect(getSession(app).status).toBe('registering');

    await app.services.session.register(REGISTRATION);

    expect(getSession(app)).toMatchObject({ status: 'pinSetup', driver: { status: 'pending' } });
  });

  test('a cold start is locked, and unlocks offline', async () => {
    const app = await startApp();
    await app.restart({ isNetworkConnected: false });
    expect(getSession(app).status).toBe('locked');

    await app.services.session.unlock(PIN);

    expect(getSession(app)).toMatchObject({ status: 'unlocked', driver: app.driver });
  });

  test.each([
    [23, 0],
    [25, 1],
  ])('after %i hours the token is renewed %i times', async (hourCount, renewalCount) => {
    const app = await startApp();
    await setForeground(app, false);
    advanceClock(hourCount * 60 * MINUTE_MS);

    await setForeground(app, true);
    await app.services.trips.refresh();

    const tokens = new Set(app.server.getRequests('syncTrips').map((request) => request.token));
    expect(tokens.size).toBe(1 + renewalCount);
  });

  test('a 401 for a session that was already replaced is ignored', async () => {
    const app = await startApp();
    let releaseResponse;
    const delayResponse = (respond) =>
      new Promise((resolve) => {
        releaseResponse = () => resolve(respond());
      });
    app.server.intercept('getAppConfig', delayResponse, 1);
    const request = app.services.config.refresh();
    await app.services.session.signOut();
    await app.signIn();

    releaseResponse();

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(getSession(app).status).toBe('pinSetup');
  });
});

describe('the PIN', () => {
  test('each hash has its own salt', async () => {
    const app = await startApp();
    const getHash = () => JSON.parse(app.storage.getItem(KEYCHAIN_PREFIX + SESSION_KEY)).pin.hash;
    const firstHash = getHash();

    await app.services.session.setPin(PIN);

    expect(getHash()).not.toBe(firstHash);
  });

  test('a restart does not reset the failed tries', async () => {
    const app = await startApp({ status: 'locked' });
    await enterWrongPin(app, 2);

    await app.restart();

    expect(getSession(app).pinTriesLeft).toBe(3);
  });

  test('the right PIN resets them, even on the last try', async () => {
    const app = await startApp({ status: 'locked' });
    await enterWrongPin(app, 4);

    await app.services.session.unlock(PIN);

    expect(getSession(app)).toMatchObject({ status: 'unlocked', pinTriesLeft: 5 });
  });

  test('the fifth wrong try signs out and erases the PIN', async () => {
    const app = await startApp({ status: 'locked' });

    await enterWrongPin(app, 5);
    expect(getSession(app)).toMatchObject({ status: 'signedOut', signOutReason: 'pinLockout' });

    await app.signIn();
    expect(getSession(app).status).toBe('pinSetup');
  });

  test('ending the process during the fifth try does not avoid the lockout', async () => {
    const app = await startApp({ status: 'locked' });
    await enterWrongPin(app, 4);
    app.controls.killProcessAfterWrites(1);
    app.services.session.unlock(WRONG_PIN);
    await waitUntilIdle();

    await app.restart();

    expect(getSession(app).signOutReason).toBe('pinLockout');
  });

  test('concurrent tries cannot exceed the limit', async () => {
    const app = await startApp({ status: 'locked' });

    const results = await Promise.all(
      [...Array(5).fill(WRONG_PIN), PIN].map(app.services.session.unlock),
    );

    expect(results).not.toContain(true);
  });

  test('a try that cannot be counted is not checked', async () => {
    const app = await startApp({ status: 'locked' });
    app.controls.setKeychainLocked(true);

    await expect(app.services.session.unlock(PIN)).rejects.toThrow();

    expect(getSession(app).status).toBe('locked');
  });

  test('it cannot be replaced while the app is locked', async () => {
    const app = await startApp({ status: 'locked' });

    await expect(app.services.session.setPin('1357')).rejects.toMatchObject({ code: 'locked' });
  });

  test('"Forgot PIN" needs a connection', async () => {
    const app = await startApp({ status: 'locked' });
    await setNetworkConnected(app, false);

    await expect(app.services.session.forgetPin()).rejects.toMatchObject({ code: 'network' });

    expect(getSession(app).status).toBe('locked');
  });

  test('"Forgot PIN" can be repeated after its response was lost', async () => {
    const app = await startApp({ status: 'locked' });
    app.server.intercept('logoutDriver', faults.lostResponse, 1);
    app.server.intercept('getCurrentDriver', faults.unreachable);
    await expect(app.services.session.forgetPin()).rejects.toMatchObject({ code: 'network' });

    await app.services.session.forgetPin();

    expect(getSession(app).status).toBe('signedOut');
  });

  test('"Forgot PIN" leads through a new code to PIN setup', async () => {
    const app = await startApp({ status: 'locked' });

    await app.services.session.forgetPin();
    await app.signIn();

    expect(getSession(app).status).toBe('pinSetup');
  });
});

describe('the lock', () => {
  test.each([
    [5 * MINUTE_MS - 1, 'unlocked'],
    [5 * MINUTE_MS, 'locked'],
    [-MINUTE_MS, 'locked'],
  ])('after a clock change of %i ms in the background the app is %s', async (changeMs, status) => {
    const app = await startApp();
    await setForeground(app, false);
    advanceClock(changeMs);

    await setForeground(app, true);

    expect(getSession(app).status).toBe(status);
  });

  test('setting the clock back to the time of leaving does not avoid it', async () => {
    const app = await startApp();
    await setForeground(app, false);
    await advanceTime(10 * MINUTE_MS);
    advanceClock(-9 * MINUTE_MS);

    await setForeground(app, true);

    expect(getSession(app).status).toBe('locked');
  });

  test('a PIN change that is stored after the timeout does not unlock it', async () => {
    const app = await startApp();
    const { setItem } = app.adapters.secureStore;
    jest.spyOn(app.adapters.secureStore, 'setItem').mockImplementationOnce(async (key, value) => {
      await setForeground(app, false);
      advanceClock(5 * MINUTE_MS);
      await setForeground(app, true);
      await setItem(key, value);
    });

    await app.services.session.setPin('1357');

    expect(getSession(app).status).toBe('locked');
  });

  test('it does not stop tracking or uploads', async () => {
    const { app, tripId } = await startAppOnTrip();
    await app.restart();

    await drive(app, { durationS: 5 });

    expect(getSession(app).status).toBe('locked');
    expect(app.server.getPoints(tripId)).not.toEqual([]);
  });
});

test('a failed socket handshake does not sign out unless the API confirms it', async () => {
  const app = await startApp();
  app.server.intercept('*', faults.unreachable);

  app.server.sockets.closeSockets(app.driver.id, 4401);
  await waitUntilIdle();

  expect(getSession(app).status).toBe('unlocked');
});
