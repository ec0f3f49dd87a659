import { screen } from '@testing-library/react-native';

import { enterPin, pressButton, renderApp, runAndSettle } from '../../test/renderApp';

describe('PinSetupScreen', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      status: 'pinSetup',
      phoneState: { notificationPermission: 'undetermined' },
    });
  });

  test('opens the Dashboard after two matching entries', async () => {
    await enterPin('1357');
    await enterPin('1357');

    expect(screen.getByText('Hi, Priya')).toBeVisible();
  });

  test('asks for notification permission once the PIN is set', async () => {
    await enterPin('13571357');

    expect(app.controls.store.getState().notificationPermission).toBe('granted');
  });

  test('starts again after a mismatch', async () => {
    await enterPin('1357');
    await enterPin('1358');

    expect(screen.getByText('Create a PIN')).toBeVisible();
    expect(screen.getByText(/^The PINs didn’t match/)).toBeVisible();
  });

  test('deletes the last digit', async () => {
    await enterPin('135');
    await pressButton('Delete last digit');

    expect(screen.getByLabelText('2 of 4 digits entered')).toBeVisible();
  });

  test('reports a PIN that could not be stored', async () => {
    await runAndSettle(() => app.controls.setKeychainLocked(true));
    await enterPin('13571357');

    expect(screen.getByText('Something went wrong. Try again.')).toBeVisible();
  });
});
