import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  finishTransition,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import { getTimestamp, openFirstTrip, PLANNED_POLYLINE } from '../../test/tripScreens';

const ACTION_LABELS = ['Navigate', 'Accept', 'Start trip', 'Complete trip', 'Done'];

const getActionLabels = () =>
  ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }));
const getServerStatus = (app) => app.server.trips.get(app.trips[0].id).status;
const getOpenedUrls = (app) => app.controls.store.getState().openedUrls;

async function renderTripDetail(trip, phoneState) {
  const app = await renderApp({ trips: [trip], phoneState });
  await openFirstTrip();
  return app;
}

describe('buttons', () => {
  const startTrip = (app) => app.startTrip(app.trips[0].id);
  const transitions = {
    assigned: () => {},
    accepted: (app) => app.services.trips.accept(app.trips[0].id),
    in_progress: startTrip,
    completed: (app) => startTrip(app).then(() => app.services.trips.complete(app.trips[0].id)),
    cancelled: (app) => app.server.cancelTrip(app.trips[0].id),
  };

  test.each([
    ['assigned', ['Navigate', 'Accept']],
    ['accepted', ['Navigate', 'Start trip']],
    ['in_progress', ['Navigate', 'Complete trip']],
    ['completed', ['Done']],
    ['cancelled', ['Done']],
  ])('a trip that is %s offers %j', async (status, expectedLabels) => {
    const app = await renderTripDetail({});

    await runAndSettle(() => transitions[status](app));

    expect(getActionLabels()).toEqual(expectedLabels);
  });
});

test('shows the pickup time, route length, notes and reference', async () => {
  await renderTripDetail({
    scheduledAt: getTimestamp('08:20'),
    plannedPolyline: PLANNED_POLYLINE,
    notes: 'Flight crew, 8 bags.',
    reference: 'BK-4471',
  });

  for (const text of [
    'Pickup today · in 8 min',
    '2.2 km',
    'Flight crew, 8 bags.',
    'Booking BK-4471',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId('planned-line')).toBeOnTheScreen();
});

test('without a planned route, draws a straight line and states no length', async () => {
  await renderTripDetail({});

  expect(screen.getByTestId('straight-line')).toBeOnTheScreen();
  expect(screen.queryByText('Planned route')).toBeNull();
});

test('Accept leads to Start', async () => {
  const app = await renderTripDetail({});

  await pressButton('Accept');
  await advanceTimers(400);

  expect(getServerStatus(app)).toBe('accepted');
  expect(screen.getByRole('button', { name: 'Start trip' })).toBeEnabled();
});

test('a double tap on Accept cannot reach Start', async () => {
  await renderTripDetail({});

  await pressButton('Accept');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeBusy();
  expect(screen.queryByRole('button', { name: 'Start trip' })).toBeNull();
});

describe('Start', () => {
  test('starts the trip and opens the live map', async () => {
    const app = await renderTripDetail({ status: 'accepted' });

    await pressButton('Start trip');

    expect(getServerStatus(app)).toBe('in_progress');
    expect(screen.getByText('Elapsed')).toBeOnTheScreen();
  });

  test.each([
    [{ locationPermission: 'denied' }, 'Location is needed to start trips'],
    [{ locationPermission: 'foregroundOnly' }, 'Background location is needed'],
    [{ locationPermission: 'approximate' }, 'Precise location is needed'],
    [{ isGpsEnabled: false }, 'GPS is off'],
  ])('with %j changes nothing and says “%s”', async (phoneState, expectedTitle) => {
    const app = await renderTripDetail({ status: 'accepted' }, phoneState);

    await pressButton('Start trip');

    expect(getServerStatus(app)).toBe('accepted');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test.each([
    ['Agree and continue', 'in_progress'],
    ['Not now', 'accepted'],
  ])('asks for permission first, and after “%s” the trip is %s', async (choice, expectedStatus) => {
    const app = await renderTripDetail(
      { status: 'accepted' },
      { locationPermission: 'undetermined' },
    );

    await pressButton('Start trip');
    await pressButton(choice);

    expect(getServerStatus(app)).toBe(expectedStatus);
  });

  describe('during another trip', () => {
    async function renderDuringAnotherTrip() {
      const app = await renderApp({ trips: [{ status: 'accepted' }, {}] });
      await runAndSettle(() => app.startTrip(app.trips[1].id));
      await openFirstTrip();
    }

    test('is disabled and says why', async () => {
      await renderDuringAnotherTrip();

      expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
      expect(screen.getByText('Finish your current trip first')).toBeOnTheScreen();
    });

    test('links to that trip', async () => {
      await renderDuringAnotherTrip();

      await pressButton('Open trip');

      expect(screen.getByText('Elapsed')).toBeOnTheScreen();
    });
  });
});

describe('navigation', () => {
  test.each([
    ['Navigate', 'geo:37.780000,-122.410000?q=37.780000,-122.410000'],
    ['Navigate to drop-off', 'geo:37.800000,-122.410000?q=37.800000,-122.410000'],
  ])('before Start, “%s” opens %s', async (buttonName, expectedUrl) => {
    const app = await renderTripDetail({});

    await pressButton(buttonName);

    expect(getOpenedUrls(app)).toEqual([expectedUrl]);
  });

  test('says so when the phone has no map app', async () => {
    await renderTripDetail({}, { canOpenLinks: false });

    await pressButton('Navigate');

    expect(screen.getByText('Couldn’t open a map app')).toBeOnTheScreen();
  });
});

test('a trip that was reassigned says so and leads back to the list', async () => {
  const app = await renderTripDetail({});

  await runAndSettle(() => app.server.unassignTrip(app.trips[0].id));
  expect(screen.getByText('This trip is no longer yours')).toBeOnTheScreen();

  await pressButton('See your trips');
  await finishTransition();
  expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});
