import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildDriver } from '../../test/builders';
import { advanceClock, completeTrip } from '../../test/drive';
import { faults } from '../../test/inMemoryServer';
import {
  advanceTimers,
  enterPin,
  mountApp,
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../test/renderApp';
import { PIN, startApp } from '../../test/startApp';

const LOCK_TIMEOUT_MS = 5 * 60_000;
const ALL_RETRIES_DURATION_MS = 20 * 60_000;

async function lockApp({ controls }) {
  await runAndSettle(() => controls.setForeground(false));
  advanceClock(LOCK_TIMEOUT_MS);
  await runAndSettle(() => controls.setForeground(true));
}

async function signInSecondDriver(app) {
  const driver = app.server.addDriver(buildDriver({ phone: '+14155550177' }));
  await runAndSettle(() => app.signIn(driver));
  await runAndSettle(() => app.services.session.setPin(PIN));
}

describe('the PIN lock', () => {
  afterEach(() => jest.restoreAllMocks());

  test('hides the screen, its dialog and toasts from screen readers', async () => {
    const app = await renderApp();
    await openTab('Profile');
    await pressButton('Sign out');
    await runAndSettle(() => app.assignTrip());
    await lockApp(app);

    expect(screen.getByText('Enter your PIN')).toBeVisible();
    for (const text of ['Priya Raman', 'Sign out?', 'New trip assigned']) {
      expect(screen.getByText(text, { includeHiddenElements: true })).not.toBeVisible();
    }
  });

  test('keeps the screen and its typed text', async () => {
    const app = await renderApp();
    await openTab('Profile');
    await pressButton('Contact support');
    await typeText('Subject', 'Side door');
    await lockApp(app);
    await enterPin();

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Side door');
  });

  test('exits the app on Android’s back button', async () => {
    const app = await renderApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await lockApp(app);
    const [, newestListener] = addListener.mock.lastCall;

    expect(newestListener()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('alerts', () => {
  test('open their trip', async () => {
    const app = await renderApp();
    await runAndSettle(() => app.assignTrip({ notes: 'Meet at the side entrance.' }));
    await pressButton(/New trip assigned/);

    expect(screen.getByText('Meet at the side entrance.')).toBeVisible();
  });

  test('can be dismissed', async () => {
    const app = await renderApp();
    await runAndSettle(() => app.assignTrip());
    await pressButton('Dismiss');

    expect(screen.queryByText('New trip assigned')).toBeNull();
  });

  test('wait for the screens to mount', async () => {
    const app = await startApp();
    await app.assignTrip();
    await mountApp(app);

    expect(screen.getByText('New trip assigned')).toBeOnTheScreen();
  });

  test('wait for the unlock', async () => {
    const { server, trips } = await renderApp({ status: 'locked', trips: [{}] });
    await runAndSettle(() => server.cancelTrip(trips[0].id));
    await advanceTimers(30_000);
    await enterPin();

    expect(screen.getByText('Trip cancelled')).toBeOnTheScreen();
  });

  test('open a pressed notification’s trip after the unlock', async () => {
    const app = await renderApp({ status: 'locked' });
    await runAndSettle(() => app.controls.setForeground(false));
    await runAndSettle(() => app.assignTrip({ notes: 'Meet at the side entrance.' }));
    const [notification] = app.controls.store.getState().notifications;
    await runAndSettle(() => app.controls.pressNotification(notification.id));
    await enterPin();

    expect(screen.getByText('Meet at the side entrance.')).toBeVisible();
  });

  test('retry a stalled completion when tapped', async () => {
    const app = await startApp({ trips: [{}] });
    const tripId = app.trips[0].id;
    await app.startTrip(tripId);
    const removeFault = app.server.intercept('completeTrip', faults.unreachable);
    await completeTrip(app, tripId);
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_DURATION_MS);
    await mountApp(app);
    removeFault();
    await pressButton('Completion not synced – tap to retry');

    expect(app.server.trips.get(tripId).status).toBe('completed');
  });
});

describe('the conflict dialog', () => {
  async function renderConflict(changeTrip) {
    const app = await renderApp({ trips: [{}] });
    await runAndSettle(() => app.controls.setNetworkConnected(false));
    await runAndSettle(() => app.startTrip(app.trips[0].id));
    changeTrip(app.server, app.trips[0].id);
    await runAndSettle(() => app.controls.setNetworkConnected(true));
    return app;
  }

  test('reports a trip that was reassigned while it was driven offline', async () => {
    await renderConflict((server, tripId) => server.unassignTrip(tripId));

    expect(screen.getByText('Dispatch reassigned this trip')).toBeVisible();
  });

  test('reports a cancelled trip until it is acknowledged', async () => {
    await renderConflict((server, tripId) => server.cancelTrip(tripId));
    expect(screen.getByText('Dispatch cancelled this trip')).toBeVisible();
    await pressButton('Got it');

    expect(screen.queryByText('Dispatch cancelled this trip')).toBeNull();
  });
});

describe('sign-out', () => {
  test('says that the session ended', async () => {
    const { server, driver } = await renderApp();
    await runAndSettle(() => server.revokeSessions(driver.phone));

    expect(screen.getByText('You were signed out')).toBeVisible();
  });

  test('says that the account is suspended', async () => {
    const { server, driver } = await renderApp();
    await runAndSettle(() => server.setDriverStatus(driver, 'suspended'));

    expect(screen.getByText('Your account is suspended')).toBeVisible();
  });

  test('removes the driver’s toasts', async () => {
    const app = await renderApp();
    await runAndSettle(() => app.assignTrip());
    await runAndSettle(() => app.services.session.signOut());

    expect(screen.queryByText('New trip assigned')).toBeNull();
  });

  test('leaves no deferred alert for the next driver', async () => {
    const app = await renderApp({ status: 'locked' });
    await runAndSettle(() => app.assignTrip());
    await runAndSettle(() => app.services.session.forgetPin());
    await signInSecondDriver(app);

    expect(screen.queryByText('New trip assigned')).toBeNull();
  });

  test('leaves no History for the next driver', async () => {
    const completedAt = new Date().toISOString();
    const app = await renderApp({
      trips: [{ status: 'completed', startedAt: completedAt, completedAt }],
    });
    await openTab('History');
    expect(screen.getByTestId('history-row')).toBeVisible();
    await runAndSettle(() => app.services.session.signOut());
    app.server.intercept('getHistory', faults.noResponse);
    await signInSecondDriver(app);
    await openTab('History');

    expect(screen.queryByTestId('history-row')).toBeNull();
  });
});
