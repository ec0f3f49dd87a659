import { createStore } from 'zustand/vanilla';

import { createFakePushService } from './fakePushService';
import { createMemoryStorage } from './memoryStorage';
import { simulatedCipher, simulatedRandom } from './simulatedCrypto';
import { createSimulatedLocation } from './simulatedLocation';
import { browserTransport, createSimulatedNetwork } from './simulatedNetwork';
import { createSimulatedNotifications } from './simulatedNotifications';
import { createSimulatedPeripherals } from './simulatedPeripherals';
import { createSimulatedProcess } from './simulatedProcess';
import { createSimulatedKeyValueStore, createSimulatedSecureStore } from './simulatedStorage';

const SETTINGS_KEY = 'phoneSettings';

// These belong to the phone, so they outlast the app's process.
const DEFAULT_SETTINGS = {
  isNetworkConnected: true,
  locationPermission: 'undetermined',
  notificationPermission: 'granted',
  isCameraPermitted: true,
  isGpsEnabled: true,
  isKeychainLocked: false,
  isBatteryOptimized: false,
  canOpenLinks: true,
  uses24HourClock: false,
};

const INITIAL_PROCESS_STATE = {
  isForeground: true,
  isTracking: false,
  isBackgroundTaskRegistered: false,
  isScreenKeptAwake: false,
  notifications: [],
  openedUrls: [],
  recordedErrors: [],
};

function createPhoneStore(storage, initialState) {
  const store = createStore(() => ({
    ...DEFAULT_SETTINGS,
    ...JSON.parse(storage.getItem(SETTINGS_KEY)),
    ...INITIAL_PROCESS_STATE,
  }));
  store.subscribe((state) =>
    storage.setItem(SETTINGS_KEY, JSON.stringify(state, Object.keys(DEFAULT_SETTINGS))),
  );
  store.setState({ ...initialState });
  return store;
}

/**
 * Creates the `adapters` of one process of the app, and the `controls` that operate the phone.
 * A second call with the same localStorage-like `storage` is a cold start.
 */
export function createSimulatedPhone({
  storage = createMemoryStorage(),
  storageCapacity,
  platform = 'android',
  transport = browserTransport,
  cipher = simulatedCipher,
  initialState,
} = {}) {
  const store = createPhoneStore(storage, initialState);
  const simulatedProcess = createSimulatedProcess(
    () => platform === 'android' && !store.getState().isForeground,
  );
  const { toNativeCall, toNativeModule } = simulatedProcess;
  const context = { store, simulatedProcess, platform };
  const { dropSockets, ...networkAdapters } = createSimulatedNetwork({ ...context, transport });
  const location = createSimulatedLocation(context);
  const notifications = createSimulatedNotifications({
    ...context,
    onOpenApp: () => setForeground(true),
  });
  const { pushService, emitMessage } = createFakePushService();
  let appStateListener = null;
  let backgroundTaskHandler = null;
  let writesUntilKill = Infinity;

  function killProcess() {
    simulatedProcess.kill();
    dropSockets();
  }

  function countWrite() {
    writesUntilKill -= 1;
    if (writesUntilKill === 0) killProcess();
  }

  function setForeground(isForeground) {
    store.setState({ isForeground });
    if (!simulatedProcess.isAlive()) return;
    appStateListener?.(isForeground);
    if (isForeground) simulatedProcess.runOverdueTimers();
  }

  /** A driver changes such a setting outside the app, which then regains focus. */
  function createSettingSetter(name) {
    return (value) => {
      store.setState({ [name]: value });
      if (store.getState().isForeground) setForeground(true);
    };
  }

  async function runBackgroundTask() {
    if (store.getState().isBackgroundTaskRegistered) await backgroundTaskHandler();
  }

  const adapters = {
    platform,
    timers: simulatedProcess.timers,
    keyValueStore: toNativeModule(
      createSimulatedKeyValueStore({ storage, capacity: storageCapacity, onWrite: countWrite }),
    ),
    secureStore: toNativeModule(
      createSimulatedSecureStore({
        storage,
        isLocked: () => store.getState().isKeychainLocked,
        onWrite: countWrite,
      }),
    ),
    cipher: toNativeModule(cipher),
    random: simulatedRandom,
    location: location.adapter,
    notifications: notifications.adapter,
    pushService,
    appState: {
      isForeground: () => store.getState().isForeground,
      subscribe(listener) {
        appStateListener = listener;
      },
    },
    backgroundTask: {
      defineTask(handler) {
        backgroundTaskHandler = handler;
      },
      setRegistered: toNativeCall((isBackgroundTaskRegistered) =>
        store.setState({ isBackgroundTaskRegistered }),
      ),
    },
    ...networkAdapters,
    ...createSimulatedPeripherals(context),
  };

  const controls = {
    store,
    setForeground,
    setNetworkConnected: (isNetworkConnected) => store.setState({ isNetworkConnected }),
    setKeychainLocked: (isKeychainLocked) => store.setState({ isKeychainLocked }),
    setLocationPermission: createSettingSetter('locationPermission'),
    setNotificationPermission: createSettingSetter('notificationPermission'),
    setGpsEnabled: createSettingSetter('isGpsEnabled'),
    setBatteryOptimized: createSettingSetter('isBatteryOptimized'),
    emitFixes: location.emitFixes,
    emitPush: emitMessage,
    pressNotification: notifications.pressNotification,
    runBackgroundTask,
    killProcess,
    killProcessAfterWrites(writeCount) {
      writesUntilKill = writeCount;
    },
    isProcessAlive: simulatedProcess.isAlive,
  };

  return { adapters, controls };
}
