import { screen } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import { advanceTimers, pressButton, renderApp, runAndSettle } from '../../test/renderApp';
import {
  buildCompletedTrip,
  buildStop,
  driveDistance,
  getTimestamp,
  PLANNED_POLYLINE,
  renderAppWithFault,
  setNetworkConnected,
} from '../../test/tripScreens';

const getCounts = () => screen.getByTestId('today-counts');

test('greets the driver with the date and the connection state', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Hi, Priya' })).toBeOnTheScreen();
  expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('tells a pending driver that approval is awaited', async () => {
  await renderApp({ driver: { status: 'pending' } });

  expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
  expect(screen.getByText('No trips assigned')).toBeOnTheScreen();
});

test('warns when location permission is missing', async () => {
  await renderApp({ phoneState: { locationPermission: 'denied' } });

  expect(screen.getByText('Location is needed to start trips')).toBeOnTheScreen();
});

test('shows no counts while the first load is pending', async () => {
  await renderAppWithFault('syncTrips', faults.noResponse);

  expect(screen.getByLabelText('Loading trips')).toBeOnTheScreen();
  expect(screen.queryByTestId('today-counts')).toBeNull();
});

test('counts today’s trips and distance', async () => {
  await renderApp({
    trips: [
      {},
      { status: 'accepted' },
      { scheduledAt: getTimestamp('09:00', 13) },
      buildCompletedTrip(),
    ],
  });

  expect(getCounts()).toHaveTextContent('2Assigned0In progress1Completed13.7km driven');
});

test('shows the distance in miles when the driver chose them', async () => {
  const { services } = await renderApp({ trips: [buildCompletedTrip()] });

  await runAndSettle(() => services.settings.setDistanceUnit('mi'));

  expect(getCounts()).toHaveTextContent(/8\.5mi driven/);
});

test('starts the counts again at midnight', async () => {
  await renderApp({ trips: [buildCompletedTrip()] });

  jest.setSystemTime(new Date(getTimestamp('00:00', 13)));
  await advanceTimers(30_000);

  expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
  expect(getCounts()).toHaveTextContent(/0Completed0km driven/);
});

test('shows the earliest upcoming trip as the next one', async () => {
  await renderApp({
    trips: [
      { scheduledAt: getTimestamp('14:15'), pickup: buildStop('Later stop') },
      { scheduledAt: getTimestamp('09:05'), pickup: buildStop('Earlier stop') },
    ],
  });

  expect(screen.getByTestId('trip-card')).toHaveTextContent(/in 53 min.*Earlier stop/);
});

test('shows the progress of the active trip', async () => {
  const app = await renderApp({ trips: [{ plannedPolyline: PLANNED_POLYLINE }] });
  await runAndSettle(() => app.startTrip(app.trips[0].id));

  await driveDistance(app, 1100);

  expect(screen.getByText('Trip in progress')).toBeOnTheScreen();
  expect(screen.getByText('1.1 km to go')).toBeOnTheScreen();
  expect(getCounts()).toHaveTextContent(/1In progress0Completed1\.1km driven/);
});

describe('a completion that has not synced', () => {
  async function completeTripDuringFault() {
    const app = await renderAppWithFault('completeTrip', faults.unreachable, { trips: [{}] });
    await runAndSettle(() => app.startTrip(app.trips[0].id));
    await runAndSettle(() => app.services.trips.complete(app.trips[0].id));
    return app;
  }

  test('is reported as waiting', async () => {
    await completeTripDuringFault();

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('can be retried once it has stalled', async () => {
    const app = await completeTripDuringFault();
    await advanceTimers(20 * 60_000);
    app.removeFault();

    await pressButton('Retry now');

    expect(app.server.trips.get(app.trips[0].id).status).toBe('completed');
    expect(screen.queryByText('Completion not synced')).toBeNull();
  });
});

test('keeps showing saved trips without a network', async () => {
  const app = await renderApp({ trips: [{}] });

  await setNetworkConnected(app, false);

  expect(screen.getByText('No network. Showing saved trips.')).toBeOnTheScreen();
  expect(screen.getByText('Harbor Hotel')).toBeOnTheScreen();
});
