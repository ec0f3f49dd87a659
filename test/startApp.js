import { createSimulatedPhone } from '../dev/standIns/createSimulatedPhone';
import { createMemoryStorage } from '../dev/standIns/memoryStorage';
import { createServices } from '../src/createServices';
import { buildDriver, buildFix } from './builders';
import { createInMemoryServer } from './inMemoryServer';
import { nodeCipher } from './nodeCipher';
import { SIGN_IN_CODE } from './serverRoutes';

export { SIGN_IN_CODE };
export const PIN = '2468';

const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');
const runningApps = [];

afterEach(() => {
  const apps = runningApps.splice(0);
  apps.forEach((app) => app.controls.killProcess());
  expect(apps.flatMap((app) => app.server.contractViolations)).toEqual([]);
});

/** Resolves when the app is idle. The stand-ins use no timers, so this works with fake ones. */
export function waitUntilIdle() {
  return new Promise((resolve) => setRealImmediate(resolve));
}

/**
 * Starts the real services on a simulated phone and an in-memory server.
 *
 * @param {object} options
 * @param {'signedOut' | 'pinSetup' | 'locked' | 'unlocked'} options.status
 * @param {object} options.driver Overrides of the registered driver.
 * @param {object[]} options.trips Overrides of each trip that the driver has before sign-in.
 * @param {object} options.phoneState Overrides of `controls.store`.
 */
export async function startApp({
  status = 'unlocked',
  driver: driverOverrides,
  trips = [],
  phoneState,
  server = createInMemoryServer(),
  storage = createMemoryStorage(),
  ...phoneOptions
} = {}) {
  const driver = server.addDriver(buildDriver(driverOverrides));
  const app = {
    server,
    storage,
    driver,
    trips: trips.map((overrides) => server.assignTrip(driver, overrides)),
    alerts: [],
    northM: 0,

    /** Ends the process and starts a new one, which replaces `services` and `controls`. */
    async restart(initialState) {
      app.controls?.killProcess();
      const { adapters, controls } = createSimulatedPhone({
        ...phoneOptions,
        storage,
        transport: server.transport,
        cipher: nodeCipher,
        initialState,
      });
      app.adapters = adapters;
      app.controls = controls;
      app.services = createServices({ adapters, apiUrl: 'https://api.example.com' });
      app.services.alerts.store.subscribe(({ pendingAlerts }, previous) =>
        app.alerts.push(...pendingAlerts.slice(previous.pendingAlerts.length)),
      );
      await waitUntilIdle();
    },

    async signIn({ phone } = driver) {
      await app.services.session.verifyCode(phone, SIGN_IN_CODE);
      await waitUntilIdle();
    },

    async assignTrip(overrides) {
      const trip = server.assignTrip(driver, overrides);
      await waitUntilIdle();
      return trip;
    },

    /** Accepts and starts a trip, and emits the first fix, which the tracker drops. */
    async startTrip(tripId) {
      await app.services.trips.accept(tripId);
      await app.services.trips.start(tripId);
      await app.controls.emitFixes([buildFix({ northM: app.northM, timestamp: Date.now() - 1 })]);
      await waitUntilIdle();
    },

    getTrip: (tripId) => app.services.trips.store.getState().trips.find(({ id }) => id === tripId),
  };
  runningApps.push(app);

  await app.restart({ locationPermission: 'always', ...phoneState });
  if (status !== 'signedOut') await app.signIn();
  if (status === 'locked' || status === 'unlocked') await app.services.session.setPin(PIN);
  if (status === 'locked') await app.restart();
  return app;
}

/** Starts the app with one trip in progress, which is `app.trips[0]`. */
export async function startAppOnTrip(options) {
  const app = await startApp({ trips: [{}], ...options });
  await app.startTrip(app.trips[0].id);
  return { app, tripId: app.trips[0].id };
}
