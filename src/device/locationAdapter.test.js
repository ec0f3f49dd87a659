import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { locationAdapter } from './locationAdapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

/** Runs the task with `event`, and returns the fixes that it hands to the app. */
function runTask(event) {
  locationAdapter.defineTask((fixes) => fixes);
  return TaskManager.defineTask.mock.lastCall[1](event);
}

function normalizeLocation(coords, timestamp = 1000) {
  const location = { timestamp, coords: { latitude: 1, longitude: 2, ...coords } };
  return runTask({ data: { locations: [location] } })[0];
}

test("iOS's fractional time and unknown values are normalized", () => {
  expect(normalizeLocation({ accuracy: -1, speed: -1, heading: -1 }, 1000.6)).toEqual({
    timestamp: 1001,
    lat: 1,
    lng: 2,
    accuracyM: null,
    speedMps: null,
    heading: null,
  });
});

test.each([
  [0, null],
  [12, 0],
])('at %i m/s a heading of 0 is %s', (speed, heading) => {
  expect(normalizeLocation({ accuracy: 5, speed, heading: 0 }).heading).toBe(heading);
});

test('an error event is a callback without fixes', () => {
  expect(runTask({ data: null, error: { message: 'kCLErrorDomain 0' } })).toEqual([]);
});

test('updates are dense, never pause, and outlive the activity', async () => {
  await locationAdapter.startUpdates();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: 4,
    timeInterval: 2000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with started %s, stop is called %i times', async (hasStarted, callCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await locationAdapter.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('a permission with %j is precise: %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

  expect(await locationAdapter.getState()).toMatchObject({ isPrecise });
});

test('the background request waits until the app is active again', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  AppState.currentState = 'inactive';
  const request = locationAdapter.requestPermissions();
  await new Promise(setImmediate);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

  AppState.addEventListener.mock.lastCall[1]('active');
  await request;

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalled();
});

test('a refused foreground request ends the flow', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await locationAdapter.requestPermissions();

  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});
