import { screen } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import { enterPin, mountApp, pressButton, renderApp } from '../../test/renderApp';
import { startApp } from '../../test/startApp';

const WRONG_PIN = '1111';

async function renderLockDuringTrip() {
  const app = await startApp({ trips: [{}] });
  await app.startTrip(app.trips[0].id);
  await app.restart();
  return mountApp(app);
}

describe('PinUnlockScreen', () => {
  test('unlocks with the correct PIN', async () => {
    await renderApp({ status: 'locked' });
    await enterPin();

    expect(screen.getByText('Hi, Priya')).toBeVisible();
  });

  test('counts the tries that are left', async () => {
    await renderApp({ status: 'locked' });
    await enterPin(WRONG_PIN.repeat(2));

    expect(screen.getByText('Wrong PIN. 3 tries left.')).toBeVisible();
  });

  test('signs out after five wrong tries, and says why', async () => {
    await renderApp({ status: 'locked' });
    await enterPin(WRONG_PIN.repeat(5));

    expect(screen.getByLabelText('Phone number')).toBeVisible();
    expect(screen.getByText('Too many wrong PINs')).toBeVisible();
  });

  test('says that tracking continues during a trip', async () => {
    await renderLockDuringTrip();

    expect(screen.getByText('Trip tracking is still on')).toBeVisible();
  });

  test('warns before the last try that tracking would stop', async () => {
    await renderLockDuringTrip();
    await enterPin(WRONG_PIN.repeat(4));

    expect(screen.getByText(/signs you out and stops trip tracking/)).toBeVisible();
  });

  test('signs out through Forgot PIN after a confirmation', async () => {
    await renderApp({ status: 'locked' });
    await pressButton('Forgot PIN?');
    await pressButton('Sign out');

    expect(screen.getByLabelText('Phone number')).toBeVisible();
  });

  test('refuses Forgot PIN without a connection', async () => {
    const { server, services } = await renderApp({ status: 'locked' });
    server.intercept('logoutDriver', faults.unreachable);
    await pressButton('Forgot PIN?');
    await pressButton('Sign out');

    expect(screen.getByText(/^Can’t reach the server/)).toBeVisible();
    expect(services.session.store.getState().status).toBe('locked');
  });
});
