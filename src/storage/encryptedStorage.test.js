import {
  KEY_VALUE_PREFIX,
  KEYCHAIN_PREFIX,
  listStoredKeys,
} from '../../dev/standIns/simulatedStorage';
import { advanceTime, completeTrip, drive, setNetworkConnected } from '../../test/drive';
import { nodeCipher } from '../../test/nodeCipher';
import { PIN, startApp, startAppOnTrip } from '../../test/startApp';
import { ENCRYPTION_KEY } from './keychain';

jest.useFakeTimers();

const getStatus = (app) => app.services.session.store.getState().status;

function listFullKeys({ storage }, prefix) {
  return listStoredKeys(storage, prefix).map((key) => prefix + key);
}

function readValues(app, prefix) {
  return listFullKeys(app, prefix)
    .map((key) => app.storage.getItem(key))
    .join('\n');
}

test('storage holds no readable token, PIN, address or coordinate', async () => {
  const { app } = await startAppOnTrip();
  await setNetworkConnected(app, false);
  await drive(app, { durationS: 20 });
  const [token] = app.server.sessions.keys();

  for (const secret of [token, `"${PIN}"`, 'Harbor Street', '37.78', '-122.41']) {
    expect(readValues(app, KEY_VALUE_PREFIX)).not.toContain(secret);
  }
  expect(readValues(app, KEYCHAIN_PREFIX)).not.toContain(`"${PIN}"`);
});

describe('a locked keychain', () => {
  test('it does not affect a running trip', async () => {
    const { app, tripId } = await startAppOnTrip();
    app.controls.setKeychainLocked(true);

    await drive(app, { durationS: 5, speedMps: 30 });

    expect(app.server.getPoints(tripId)).toHaveLength(5);
  });

  test('at a cold start it does not sign out', async () => {
    const app = await startApp();
    await app.restart({ isKeychainLocked: true });
    expect(getStatus(app)).toBe('loading');

    app.controls.setKeychainLocked(false);
    await advanceTime(2000);

    expect(getStatus(app)).toBe('locked');
  });

  test('at a headless start it drops no points', async () => {
    const { app, tripId } = await startAppOnTrip();
    await drive(app, { durationS: 10, speedMps: 30 });
    await app.restart({ isKeychainLocked: true, isForeground: false, isTracking: true });
    await drive(app, { durationS: 20, speedMps: 30 });

    app.controls.setKeychainLocked(false);
    await drive(app, { durationS: 10, speedMps: 30 });
    await completeTrip(app, tripId);

    expect(app.server.getPoints(tripId)).toHaveLength(40);
  });
});

test('a reinstall does not inherit the session from the keychain', async () => {
  const app = await startApp();
  listFullKeys(app, KEY_VALUE_PREFIX).forEach(app.storage.removeItem);

  await app.restart();

  expect(getStatus(app)).toBe('signedOut');
});

test('a corrupt batch does not block the rest of the queue', async () => {
  const { app, tripId } = await startAppOnTrip();
  await setNetworkConnected(app, false);
  await drive(app, { durationS: 130, speedMps: 30 });
  app.storage.setItem(listFullKeys(app, `${KEY_VALUE_PREFIX}queue.`)[0], 'corrupt');

  await app.restart({ isNetworkConnected: true });

  expect(app.server.getPoints(tripId)).toHaveLength(30);
});

test('a corrupt trip is fetched again', async () => {
  const app = await startApp({ trips: [{ updatedAt: new Date(0).toISOString() }] });
  const tripKey = listFullKeys(app, KEY_VALUE_PREFIX).find((key) => key.includes('.trip.'));
  app.storage.setItem(tripKey, 'corrupt');

  await app.restart();

  expect(app.getTrip(app.trips[0].id)).toBeDefined();
});

test('a value of another format version is not used', async () => {
  const app = await startApp();
  const key = app.storage.getItem(KEYCHAIN_PREFIX + ENCRYPTION_KEY);
  const plaintext = JSON.stringify({ version: 2, value: { distanceUnit: 'mi' } });
  app.storage.setItem(`${KEY_VALUE_PREFIX}settings`, nodeCipher.encrypt(key, plaintext));

  await app.restart();

  expect(app.services.settings.store.getState().distanceUnit).toBe('km');
});

test('the settings and the configuration are available after an offline restart', async () => {
  const app = await startApp();
  await app.services.settings.setDistanceUnit('mi');

  await app.restart({ isNetworkConnected: false });

  expect(app.services.settings.store.getState().distanceUnit).toBe('mi');
  expect(app.services.config.store.getState().config).toEqual(app.server.config);
});
