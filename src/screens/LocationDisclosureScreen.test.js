import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../test/renderApp';

describe('LocationDisclosureScreen', () => {
  let controls;

  beforeEach(async () => {
    ({ controls } = await renderApp({ phoneState: { locationPermission: 'undetermined' } }));
    await pressButton('Set up location');
  });

  test('discloses background use before the system prompt', () => {
    expect(screen.getByText(/even when the app is closed or not in use/)).toBeVisible();
    expect(controls.store.getState().locationPermission).toBe('undetermined');
  });

  test('requests the permission when the driver agrees', async () => {
    await pressButton('Agree and continue');

    expect(controls.store.getState().locationPermission).toBe('always');
    expect(screen.getByText('Hi, Priya')).toBeVisible();
  });

  test('requests nothing when the driver declines', async () => {
    await pressButton('Not now');

    expect(controls.store.getState().locationPermission).toBe('undetermined');
    expect(screen.getByText('Hi, Priya')).toBeVisible();
  });
});
