import { screen } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import {
  advanceTimers,
  finishTransition,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import {
  buildCompletedTrip,
  driveDistance,
  getTimestamp,
  renderAppWithFault,
  setNetworkConnected,
} from '../../test/tripScreens';

async function openLatestTrip() {
  await openTab('History');
  await pressElement(screen.getAllByTestId('history-row')[0]);
}

async function driveAndComplete(app) {
  await runAndSettle(() => app.startTrip(app.trips[0].id));
  await driveDistance(app, 300);
  await runAndSettle(() => app.services.trips.complete(app.trips[0].id));
}

test('shows the times, distance and duration', async () => {
  await renderApp({ trips: [buildCompletedTrip()], phoneState: { uses24HourClock: false } });
  await openLatestTrip();

  for (const text of ['Trip completed', 'Today, 6:58 AM – 7:21 AM', '13.7 km', '23 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('opens a trip that is too old for the phone’s cache', async () => {
  await renderApp({ trips: [buildCompletedTrip({ completedAt: getTimestamp('10:00', 7) })] });
  await openLatestTrip();

  expect(screen.getByText(/^Thursday 7 January, /)).toBeOnTheScreen();
});

test('a cancelled trip gives the reason', async () => {
  const app = await renderApp({ trips: [{}] });
  await runAndSettle(() => app.server.cancelTrip(app.trips[0].id, 'Flight diverted'));
  await openLatestTrip();

  expect(screen.getByRole('heading', { name: 'Trip cancelled' })).toBeOnTheScreen();
  expect(screen.getByText('Flight diverted')).toBeOnTheScreen();
});

describe('driven path', () => {
  test('is drawn from the server’s points', async () => {
    await driveAndComplete(await renderApp({ trips: [{}] }));
    await openLatestTrip();

    expect(screen.getByTestId('driven-line')).toBeOnTheScreen();
  });

  test('is drawn from the phone’s points while the completion waits to sync', async () => {
    const app = await renderApp({ trips: [{}] });
    await setNetworkConnected(app, false);
    await driveAndComplete(app);
    await advanceTimers(2000);
    await openLatestTrip();

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.getByTestId('driven-line')).toBeOnTheScreen();
  });

  test('is announced while it loads', async () => {
    await renderAppWithFault('getTripPath', faults.noResponse, { trips: [buildCompletedTrip()] });
    await openLatestTrip();

    expect(screen.getByLabelText('Loading the driven route')).toBeOnTheScreen();
  });

  test('can be loaded again after a failure', async () => {
    const app = await renderAppWithFault('getTripPath', faults.unreachable, { trips: [{}] });
    await driveAndComplete(app);
    await openLatestTrip();
    expect(screen.getByText('Couldn’t load the driven route.')).toBeOnTheScreen();
    app.removeFault();

    await pressButton('Retry');

    expect(screen.getByTestId('driven-line')).toBeOnTheScreen();
  });

  test('is reported as missing when no point was recorded', async () => {
    await renderApp({ trips: [buildCompletedTrip()] });
    await openLatestTrip();

    expect(screen.getByText('No route was recorded.')).toBeOnTheScreen();
  });
});

test('a stalled completion can be retried', async () => {
  const app = await renderAppWithFault('completeTrip', faults.unreachable, { trips: [{}] });
  await driveAndComplete(app);
  await advanceTimers(20 * 60_000);
  await openLatestTrip();
  app.removeFault();

  await pressButton('Retry now');

  expect(app.server.trips.get(app.trips[0].id).status).toBe('completed');
});

test('leads on to today’s next trip', async () => {
  await renderApp({ trips: [buildCompletedTrip(), { scheduledAt: getTimestamp('10:05') }] });
  await openLatestTrip();

  await pressButton(/^Next trip at 10:05/);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('Done returns to History', async () => {
  await renderApp({ trips: [buildCompletedTrip()] });
  await openLatestTrip();

  await pressButton('Done');
  await finishTransition();

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});
