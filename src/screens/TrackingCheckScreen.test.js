import { screen } from '@testing-library/react-native';

import { buildFix } from '../../test/builders';
import { faults } from '../../test/inMemoryServer';
import { advanceTimers, openTab, pressButton, renderApp, runAndSettle } from '../../test/renderApp';

async function renderTrackingCheck(phoneState) {
  const app = await renderApp({ phoneState, trips: [{}] });
  await openTab('Profile');
  await pressButton(/Tracking check/);
  return app;
}

describe('TrackingCheckScreen', () => {
  test('says when the phone is ready', async () => {
    await renderTrackingCheck();

    expect(screen.getByText('Ready to track')).toBeVisible();
  });

  test.each([
    ['Location permission: Needs fixing', { locationPermission: 'denied' }, 'settings:app'],
    ['Location permission: Needs fixing', { locationPermission: 'foregroundOnly' }, 'settings:app'],
    ['Precise location: Needs fixing', { locationPermission: 'approximate' }, 'settings:app'],
    ['GPS: Needs fixing', { isGpsEnabled: false }, 'settings:location'],
    ['Battery optimization: Warning', { isBatteryOptimized: true }, 'settings:battery'],
    ['Notifications: Warning', { notificationPermission: 'denied' }, 'settings:app'],
  ])('shows "%s" for %j, and links to its setting', async (label, phoneState, expectedUrl) => {
    const { controls } = await renderTrackingCheck(phoneState);
    await pressButton(/^Open .*settings/);

    expect(screen.getByLabelText(label)).toBeVisible();
    expect(controls.store.getState().openedUrls).toEqual([expectedUrl]);
  });

  test('requests a notification permission that was never asked for', async () => {
    await renderTrackingCheck({ notificationPermission: 'undetermined' });
    await pressButton('Allow notifications');

    expect(screen.getByLabelText('Notifications: OK')).toBeVisible();
  });

  test('warns of a lost connection', async () => {
    const { controls } = await renderTrackingCheck();
    await runAndSettle(() => controls.setNetworkConnected(false));

    expect(screen.getByLabelText('Connection: Warning')).toBeVisible();
  });

  test('warns when the last fix is a minute old', async () => {
    const app = await renderTrackingCheck();
    await runAndSettle(() => app.startTrip(app.trips[0].id));
    await runAndSettle(() => app.controls.emitFixes([buildFix()]));
    await advanceTimers(60_000);

    expect(screen.getByText(/^1 min ago\. Keep the phone/)).toBeVisible();
  });

  test('sends unsent items on request', async () => {
    const { server, services, trips } = await renderTrackingCheck();
    server.intercept('acceptTrip', faults.unreachable, 1);
    await runAndSettle(() => services.trips.accept(trips[0].id));
    await pressButton('Send now');

    expect(screen.getByText('Everything is sent')).toBeVisible();
  });
});
