import { fireEvent, screen } from '@testing-library/react-native';
import { Calendar } from 'react-native-paper-dates';

import { faults } from '../../test/inMemoryServer';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import {
  buildCompletedTrip,
  buildStop,
  getTimestamp,
  renderAppWithFault,
  setNetworkConnected,
} from '../../test/tripScreens';

const getList = () => screen.getByTestId('history-list');
const getRows = () => screen.queryAllByTestId('history-row');
const getSummary = () => screen.getByTestId('history-summary');
const selectRange = (name) => pressElement(screen.getByRole('radio', { name }));
const reachEndOfList = () => runAndSettle(() => fireEvent(getList(), 'endReached'));

const buildTripOnDay = (dayOfMonth) =>
  buildCompletedTrip({
    completedAt: getTimestamp('07:21', dayOfMonth),
    dropoff: buildStop(`Stop ${dayOfMonth}`),
  });

async function renderHistory(trips, pageSize = 50) {
  const app = await renderApp({ trips });
  app.server.historyPageSize = pageSize;
  await openTab('History');
  return app;
}

test('says so when there are no trips', async () => {
  await renderHistory([]);

  expect(screen.getByText('No trips in this period')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  await renderAppWithFault('getHistory', faults.noResponse);
  await openTab('History');

  expect(screen.getByLabelText('Loading history')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  const { removeFault } = await renderAppWithFault('getHistory', faults.unreachable, {
    trips: [buildTripOnDay(7)],
  });
  await openTab('History');
  expect(screen.getByText('Couldn’t load your history')).toBeOnTheScreen();
  removeFault();

  await pressButton('Retry');

  expect(getRows()).toHaveLength(1);
});

test('without a network, lists the saved trips but no totals', async () => {
  const app = await renderApp({ trips: [buildTripOnDay(12), buildTripOnDay(7)] });
  await setNetworkConnected(app, false);
  await openTab('History');

  expect(screen.getByText('No network. Showing saved trips.')).toBeOnTheScreen();
  expect(getRows()).toHaveLength(1);
  expect(screen.queryByTestId('history-summary')).toBeNull();
});

test('lists trips by day, newest first, with distance and duration', async () => {
  await renderHistory([buildTripOnDay(7), buildTripOnDay(12)]);

  expect(getList()).toHaveTextContent(/TodayStop 12.*13\.7 km · 23 min.*Thursday 7 JanuaryStop 7/);
});

test('sums the range and describes the chart', async () => {
  await renderHistory([buildTripOnDay(7), buildTripOnDay(12)]);

  expect(getSummary()).toHaveTextContent(/2Trips27\.4 kmDistance46 minDriving/);
  expect(
    screen.getByLabelText('Distance per day. 7 January: 13.7 km. 12 January: 13.7 km'),
  ).toBeOnTheScreen();
});

test.each([
  ['Today', 1],
  ['7 days', 2],
  ['30 days', 3],
])('the preset “%s” lists %i of the trips', async (presetName, expectedCount) => {
  await renderHistory([buildTripOnDay(5), buildTripOnDay(6), buildTripOnDay(12)]);

  await selectRange(presetName);

  expect(getRows()).toHaveLength(expectedCount);
});

describe('date picker', () => {
  test('filters by the selected days, both included', async () => {
    await renderHistory([2, 3, 4, 5].map(buildTripOnDay));
    await selectRange('Dates');

    await runAndSettle(() =>
      fireEvent(screen.UNSAFE_getByType(Calendar.type), 'change', {
        startDate: new Date(2027, 0, 3),
        endDate: new Date(2027, 0, 4),
      }),
    );
    await pressButton('Show trips');

    expect(screen.getByText('3 Jan – 4 Jan')).toBeOnTheScreen();
    expect(getSummary()).toHaveTextContent(/^2Trips/);
  });

  test('closes while the app is locked', async () => {
    const { controls } = await renderHistory([]);
    await selectRange('Dates');
    expect(screen.getByText('Show trips')).toBeOnTheScreen();

    await runAndSettle(() => controls.setForeground(false));
    jest.setSystemTime(Date.now() + 6 * 60_000);
    await runAndSettle(() => controls.setForeground(true));

    expect(screen.queryByText('Show trips', { includeHiddenElements: true })).toBeNull();
  });
});

test('a trip that dispatch cancels appears at once', async () => {
  const app = await renderHistory([{}]);

  await runAndSettle(() => app.server.cancelTrip(app.trips[0].id));

  expect(getRows()[0]).toHaveTextContent(/Not started.*Cancelled/);
});

test('an offline completion is counted once, before and after it syncs', async () => {
  const app = await renderHistory([{}, buildTripOnDay(7)]);
  await runAndSettle(() => app.startTrip(app.trips[0].id));
  await setNetworkConnected(app, false);

  await runAndSettle(() => app.services.trips.complete(app.trips[0].id));
  await advanceTimers(2000);
  expect(getRows()[0]).toHaveTextContent(/Waiting to sync/);
  expect(getSummary()).toHaveTextContent(/^2Trips/);

  await setNetworkConnected(app, true);
  expect(getRows()[0]).toHaveTextContent(/Completed/);
  expect(getSummary()).toHaveTextContent(/^2Trips/);
});

describe('paging', () => {
  const trips = () => [6, 7, 8].map(buildTripOnDay);

  test('loads the next page at the end of the list', async () => {
    await renderHistory(trips(), 2);
    expect(getRows()).toHaveLength(2);

    await reachEndOfList();

    expect(getRows()).toHaveLength(3);
  });

  test('a failed page keeps the list and offers Retry', async () => {
    const { server } = await renderHistory(trips(), 2);
    server.intercept('getHistory', faults.unreachable, 1);
    await reachEndOfList();
    expect(screen.getByText('Couldn’t load older trips.')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getRows()).toHaveLength(3);
  });

  test('2,000 loaded trips mount only the first rows', async () => {
    await renderHistory(
      Array.from({ length: 2000 }, (_, index) => buildTripOnDay(6 + (index % 4))),
      2000,
    );

    expect(getSummary()).toHaveTextContent(/^2,000Trips/);
    expect(getRows().length).toBeLessThan(15);
  });
});
