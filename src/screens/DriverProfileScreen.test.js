import { screen } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import { openTab, pressButton, pressElement, renderApp, runAndSettle } from '../../test/renderApp';

async function renderProfile(options) {
  const app = await renderApp({ trips: [{}], ...options });
  await openTab('Profile');
  return app;
}

function queueUnsentAction({ server, services, trips }) {
  server.intercept('acceptTrip', faults.unreachable);
  return runAndSettle(() => services.trips.accept(trips[0].id));
}

describe('DriverProfileScreen', () => {
  test('shows the driver and the vehicle', async () => {
    await renderProfile();

    for (const text of ['Priya Raman', '+1 415 555 0100', 'Active', '7ABC123', '12']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('marks a driver who is awaiting approval', async () => {
    await renderProfile({ driver: { status: 'pending' }, trips: [] });

    expect(screen.getByText('Pending')).toBeVisible();
  });

  test.each([
    ['Ready', {}],
    ['Review', { isBatteryOptimized: true }],
    ['Not ready', { isGpsEnabled: false }],
  ])('summarizes the tracking check as "%s"', async (label, phoneState) => {
    await renderProfile({ phoneState });

    expect(screen.getByText(label)).toBeVisible();
  });

  test('changes the distance unit', async () => {
    const { services } = await renderProfile();
    await pressButton(/Distance units/);
    await pressElement(screen.getByRole('radio', { name: 'Miles' }));

    expect(services.settings.store.getState().distanceUnit).toBe('mi');
  });

  test('signs out after a confirmation', async () => {
    await renderProfile();
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByLabelText('Phone number')).toBeVisible();
  });

  test('warns of unsent items before signing out', async () => {
    await queueUnsentAction(await renderProfile());
    await pressButton('Sign out');

    expect(screen.getByText(/^This phone has 1 unsent item\./)).toBeVisible();
  });

  test.each(['Sign out', 'Delete account'])('refuses %s during a trip', async (label) => {
    const app = await renderProfile();
    await runAndSettle(() => app.startTrip(app.trips[0].id));
    await pressButton(label);

    expect(screen.getByText('Finish your current trip first')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open trip' })).toBeEnabled();
  });

  test('deletes the account after a confirmation', async () => {
    const { server } = await renderProfile();
    await pressButton('Delete account');
    await pressButton('Delete account');

    expect(server.drivers.size).toBe(0);
    expect(screen.getByText('Your account was deleted')).toBeVisible();
  });

  test('refuses deletion with unsent items', async () => {
    await queueUnsentAction(await renderProfile());
    await pressButton('Delete account');

    expect(screen.getByText('Send your trip data first')).toBeVisible();
  });

  test('stays signed in when deletion fails', async () => {
    const { server, services } = await renderProfile();
    server.intercept('deleteCurrentDriver', faults.unreachable);
    await pressButton('Delete account');
    await pressButton('Delete account');

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
    expect(services.session.store.getState().status).toBe('unlocked');
  });
});
