import { screen } from '@testing-library/react-native';

import { mountApp, pressButton } from '../../test/renderApp';
import { startApp } from '../../test/startApp';

const renderError = new Error('The map failed to render');

function FailingMapView() {
  throw renderError;
}

describe('RecoveryScreen', () => {
  let controls;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
    const app = await startApp({ trips: [{}] });
    await app.startTrip(app.trips[0].id);
    ({ controls } = await mountApp(app, FailingMapView));
    await pressButton('Open map');
  });

  test('appears after a render error, while tracking continues', () => {
    expect(screen.getByText(/^Your trip is still being tracked/)).toBeVisible();
    expect(controls.store.getState().isTracking).toBe(true);
  });

  test('reports the error', () => {
    expect(controls.store.getState().recordedErrors).toEqual([renderError]);
  });

  test('reloads to the Dashboard', async () => {
    await pressButton('Reload');

    expect(screen.getByText('Hi, Priya')).toBeVisible();
  });
});
