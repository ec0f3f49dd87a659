import polyline from '@mapbox/polyline';
import { screen, within } from '@testing-library/react-native';

import { drive } from './drive';
import { createInMemoryServer } from './inMemoryServer';
import { openTab, pressButton, pressElement, renderApp, runAndSettle } from './renderApp';

/** From the default trip's pickup, 2.2 km north to its drop-off. */
export const PLANNED_POLYLINE = polyline.encode([
  [37.78, -122.41],
  [37.8, -122.41],
]);

const LONG_ADDRESS =
  'International Arrivals Hall, Ground Transportation Level, Courtyard G, 780 South Airport Boulevard, South San Francisco';

// The time is local, so the screens show the same days and hours in every time zone.
beforeEach(() => jest.setSystemTime(new Date('2027-01-12T08:12')));

/** Converts a local time on a day of January 2027 to the API's format. */
export function getTimestamp(time, dayOfMonth = 12) {
  return new Date(`2027-01-${String(dayOfMonth).padStart(2, '0')}T${time}`).toISOString();
}

export function buildStop(label, address = LONG_ADDRESS) {
  return { lat: 37.8, lng: -122.41, label, address };
}

/** The overrides of a 13.7 km trip that took 23 minutes. */
export function buildCompletedTrip({ completedAt = getTimestamp('07:21'), ...overrides } = {}) {
  return {
    status: 'completed',
    startedAt: new Date(Date.parse(completedAt) - 1380_000).toISOString(),
    completedAt,
    updatedAt: completedAt,
    distanceM: 13_700,
    durationS: 1380,
    ...overrides,
  };
}

/** Renders the app against a server whose `operationId` has `fault` until `removeFault` is called. */
export async function renderAppWithFault(operationId, fault, options) {
  const server = createInMemoryServer();
  const removeFault = server.intercept(operationId, fault);
  return Object.assign(await renderApp({ ...options, server }), { removeFault });
}

export async function openFirstTrip() {
  await openTab('Trips');
  await pressElement(within(screen.getAllByTestId('trip-card')[0]).getAllByRole('button')[0]);
}

/** Starts the app's first trip and opens Active trip from the Dashboard. */
export async function openActiveTrip(app) {
  await runAndSettle(() => app.startTrip(app.trips[0].id));
  await pressButton('Open map');
}

/** Drives north at 10 m/s. */
export function driveDistance(app, distanceM) {
  return runAndSettle(() => drive(app, { durationS: distanceM / 10 }));
}

export function setNetworkConnected(app, isConnected) {
  return runAndSettle(() => app.controls.setNetworkConnected(isConnected));
}
