import NetInfo from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { createSimulatedPhone } from '../../dev/standIns/createSimulatedPhone';
import { createCrashReporterAdapter } from './crashReporterAdapter';
import { createDeviceAdapters } from './createDeviceAdapters';

jest.mock('@notifee/react-native', () => ({ AndroidImportance: {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID() {}, getRandomBytesAsync() {} }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

const adapters = createDeviceAdapters('https://api.example.com');

beforeEach(jest.clearAllMocks);

test('the phone has every adapter and function that the stand-ins have', () => {
  const standInPaths = Object.entries(createSimulatedPhone().adapters).flatMap(([name, adapter]) =>
    typeof adapter === 'object' ? Object.keys(adapter).map((key) => `${name}.${key}`) : name,
  );

  standInPaths.forEach((path) => expect(adapters).toHaveProperty(path, expect.anything()));
});

test('keychain items stay readable while the phone is locked', () => {
  adapters.secureStore.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test("NetInfo checks the API's own address", () => {
  adapters.network.subscribe(() => {});

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/healthz',
  });
});

test('only a definite "not connected" is offline', () => {
  const listener = jest.fn();
  adapters.network.subscribe(listener);

  [null, false, true].forEach((isConnected) =>
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false }),
  );

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('the network state is read again on return to the foreground', () => {
  adapters.network.subscribe(() => {});

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('a system prompt over the app is not the background', () => {
  const listener = jest.fn();
  adapters.appState.subscribe(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("the socket's token is in a header", () => {
  globalThis.WebSocket = jest.fn();

  adapters.createSocket('wss://api.example.com/ws', 'token');

  expect(WebSocket.mock.lastCall[2]).toEqual({ headers: { Authorization: 'Bearer token' } });
});

test.each([
  { isDevBuild: false, firebaseApps: [{}], reportCount: 1 },
  { isDevBuild: true, firebaseApps: [{}], reportCount: 0 },
  { isDevBuild: false, firebaseApps: [], reportCount: 0 },
])(
  'dev build $isDevBuild with Firebase apps $firebaseApps sends $reportCount reports',
  ({ isDevBuild, firebaseApps, reportCount }) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    getApps.mockReturnValue(firebaseApps);

    createCrashReporterAdapter({ isDevBuild }).recordError(new Error('Failure'));

    expect(recordError).toHaveBeenCalledTimes(reportCount);
  },
);
