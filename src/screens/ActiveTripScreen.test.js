import { fireEvent, screen } from '@testing-library/react-native';

import GridMapView from '../../dev/map/GridMapView';
import { faults } from '../../test/inMemoryServer';
import {
  advanceTimers,
  mountApp,
  pressButton,
  pressElement,
  runAndSettle,
} from '../../test/renderApp';
import { startApp } from '../../test/startApp';
import {
  driveDistance,
  openActiveTrip,
  PLANNED_POLYLINE,
  setNetworkConnected,
} from '../../test/tripScreens';
import * as MapScreenLayoutModule from '../components/map/MapScreenLayout';
import * as StopListModule from '../components/trips/StopList';

const MapView = jest.fn((props) => <GridMapView {...props} />);

const getMapProps = () => MapView.mock.lastCall[0];
const getServerStatus = (app) => app.server.trips.get(app.trips[0].id).status;
const isScreenKeptAwake = (app) => app.controls.store.getState().isScreenKeptAwake;

async function renderActiveTrip(trip = { plannedPolyline: PLANNED_POLYLINE }) {
  const app = await mountApp(await startApp({ trips: [trip] }), MapView);
  await openActiveTrip(app);
  return app;
}

function dragMap() {
  const map = screen.getByTestId('map');
  fireEvent(map, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 100 } });
  fireEvent(map, 'responderMove', { nativeEvent: { pageX: 160, pageY: 100 } });
}

describe('figures', () => {
  test('the elapsed time ticks', async () => {
    await renderActiveTrip();

    await advanceTimers(8000);

    expect(screen.getByText('0:08')).toBeOnTheScreen();
  });

  test('driving raises the driven distance and lowers the remaining one', async () => {
    const app = await renderActiveTrip();

    await driveDistance(app, 800);

    expect(screen.getByText('790 m')).toBeOnTheScreen();
    expect(screen.getByText('1.4 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route progress')).toHaveAccessibilityValue({ now: 36 });
  });

  test('no remaining distance is shown without a planned route', async () => {
    await renderActiveTrip({});

    expect(screen.queryByText('To go')).toBeNull();
  });
});

describe('position', () => {
  test('shows the street address', async () => {
    const app = await renderActiveTrip();

    await driveDistance(app, 50);

    expect(screen.getByText('500 Market Street')).toBeOnTheScreen();
  });

  test('shows coordinates to 5 decimals when geocoding fails', async () => {
    const app = await renderActiveTrip();
    app.server.intercept('reverseGeocode', faults.unreachable);

    await driveDistance(app, 50);

    expect(screen.getByText('37.78045, -122.41000')).toBeOnTheScreen();
  });

  test('warns after 60 s without a fix, until one arrives', async () => {
    const app = await renderActiveTrip();

    await advanceTimers(55_000);
    expect(screen.queryByText('No GPS signal')).toBeNull();

    await advanceTimers(5000);
    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();

    await driveDistance(app, 50);
    expect(screen.queryByText('No GPS signal')).toBeNull();
  });

  test('the connection dot becomes a labelled badge when the connection is lost', async () => {
    const app = await renderActiveTrip();
    expect(screen.getByLabelText('Connected')).toBeOnTheScreen();

    await setNetworkConnected(app, false);

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('draws the driven path in gold over the planned route in grey', async () => {
    await driveDistance(await renderActiveTrip(), 100);

    expect(getMapProps().lines).toMatchObject([
      { id: 'planned', kind: 'secondary' },
      { id: 'driven', kind: 'primary' },
    ]);
  });

  test('follows the vehicle', async () => {
    const app = await renderActiveTrip();

    await driveDistance(app, 100);

    const { position } = app.services.tracking.store.getState();
    expect(getMapProps().camera).toEqual({ mode: 'follow', point: position });
  });

  test('stays where it was dragged while fixes arrive', async () => {
    const app = await renderActiveTrip();

    dragMap();
    await driveDistance(app, 100);

    expect(getMapProps().camera).toBeNull();
  });

  test('Recenter follows the vehicle again', async () => {
    await driveDistance(await renderActiveTrip(), 100);
    dragMap();

    await pressButton('Recenter');

    expect(getMapProps().camera.mode).toBe('follow');
  });

  test('can show the whole route', async () => {
    await driveDistance(await renderActiveTrip(), 100);

    await pressButton('Show whole route');

    expect(getMapProps().camera.mode).toBe('fit');
  });
});

test('Navigate goes to the drop-off', async () => {
  const app = await renderActiveTrip();

  await pressButton('Navigate');

  expect(app.controls.store.getState().openedUrls).toEqual([
    'geo:37.800000,-122.410000?q=37.800000,-122.410000',
  ]);
});

describe('Complete', () => {
  test('does nothing until it is confirmed', async () => {
    const app = await renderActiveTrip();

    await pressButton('Complete trip');
    await pressButton('Keep driving');

    expect(getServerStatus(app)).toBe('in_progress');
  });

  test('says how far away the drop-off still is', async () => {
    await driveDistance(await renderActiveTrip(), 200);

    await pressButton('Complete trip');

    expect(screen.getByText(/You’re still 2\.0 km from Terminal 2/)).toBeOnTheScreen();
  });

  test('gives no distance within 500 m of the drop-off', async () => {
    await driveDistance(await renderActiveTrip(), 1800);

    await pressButton('Complete trip');

    expect(
      screen.getByText('Tracking will stop, and the trip can’t be reopened.'),
    ).toBeOnTheScreen();
  });

  test('turns the screen into the summary', async () => {
    const app = await renderActiveTrip();

    await pressButton('Complete trip');
    await pressButton('Complete');

    expect(getServerStatus(app)).toBe('completed');
    expect(screen.getByRole('heading', { name: 'Trip completed' })).toBeOnTheScreen();
  });
});

test('a cancellation by dispatch turns the screen into the summary', async () => {
  const app = await renderActiveTrip();

  await runAndSettle(() => app.server.cancelTrip(app.trips[0].id));

  expect(screen.getByRole('heading', { name: 'Trip cancelled' })).toBeOnTheScreen();
});

describe('keep-awake', () => {
  test('is held while the screen is visible', async () => {
    expect(isScreenKeptAwake(await renderActiveTrip())).toBe(true);
  });

  test('is released while another screen covers it', async () => {
    const app = await renderActiveTrip();

    await pressElement(screen.getByText('Drop-off'));

    expect(isScreenKeptAwake(app)).toBe(false);
  });

  test('is released while the app is locked', async () => {
    const app = await renderActiveTrip();

    await runAndSettle(() => app.controls.setForeground(false));
    jest.setSystemTime(Date.now() + 6 * 60_000);
    await runAndSettle(() => app.controls.setForeground(true));

    expect(isScreenKeptAwake(app)).toBe(false);
  });

  test('is released when the trip ends', async () => {
    const app = await renderActiveTrip();

    await runAndSettle(() => app.services.trips.complete(app.trips[0].id));

    expect(isScreenKeptAwake(app)).toBe(false);
  });
});

describe('re-rendering', () => {
  // The layout renders with the screen, and the stop list with the Dashboard below it.
  const spies = {
    map: MapView,
    layout: jest.spyOn(MapScreenLayoutModule, 'default'),
    stopList: jest.spyOn(StopListModule, 'default'),
  };

  async function listRenderedParts(action) {
    Object.values(spies).forEach((spy) => spy.mockClear());
    await action();
    return Object.keys(spies).filter((name) => spies[name].mock.calls.length > 0);
  }

  test('opening the screen renders every observed part', async () => {
    expect(await listRenderedParts(renderActiveTrip)).toEqual(['map', 'layout', 'stopList']);
  });

  test('the ticking clock renders neither the map nor the screens', async () => {
    await renderActiveTrip();

    expect(await listRenderedParts(() => advanceTimers(30_000))).toEqual([]);
  });

  test('new fixes render the map but not the screens', async () => {
    const app = await renderActiveTrip();

    expect(await listRenderedParts(() => driveDistance(app, 300))).toEqual(['map']);
  });
});
