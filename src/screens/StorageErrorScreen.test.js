import { screen } from '@testing-library/react-native';

import { mountApp, pressButton } from '../../test/renderApp';
import { startApp } from '../../test/startApp';

async function launchWithLockedKeychain() {
  const app = await startApp();
  await app.restart({ isKeychainLocked: true });
  jest.spyOn(app.adapters.splashScreen, 'hide');
  return mountApp(app);
}

describe('StorageErrorScreen', () => {
  test('replaces the splash screen when the stored data cannot be read', async () => {
    const app = await launchWithLockedKeychain();

    expect(app.adapters.splashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText('Couldn’t open your saved data')).toBeVisible();
  });

  test('leads to the PIN lock once Retry succeeds', async () => {
    const app = await launchWithLockedKeychain();
    app.controls.setKeychainLocked(false);
    await pressButton('Retry');

    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });
});
