import { screen } from '@testing-library/react-native';

import { enterPin, mountApp, openTab, pressButton, renderApp } from '../../test/renderApp';

const NEW_PIN = '9753';

describe('ChangePinScreen', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await openTab('Profile');
    await pressButton('Change PIN');
  });

  test('refuses a wrong current PIN', async () => {
    await enterPin('1111');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
    expect(screen.queryByText('Choose a new PIN')).toBeNull();
  });

  test('confirms the change and returns to Profile', async () => {
    await enterPin();
    await enterPin(NEW_PIN.repeat(2));

    expect(screen.getByText('PIN changed')).toBeOnTheScreen();
    expect(screen.getByText('Vehicle plate')).toBeVisible();
  });

  test('unlocks with the new PIN after a restart', async () => {
    await enterPin();
    await enterPin(NEW_PIN.repeat(2));
    screen.unmount();
    await app.restart();
    await mountApp(app);
    await enterPin(NEW_PIN);

    expect(screen.getByText('Hi, Priya')).toBeVisible();
  });
});
