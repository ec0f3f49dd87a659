import { screen, within } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import {
  advanceTimers,
  finishTransition,
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import {
  buildCompletedTrip,
  buildStop,
  getTimestamp,
  openFirstTrip,
  renderAppWithFault,
  setNetworkConnected,
} from '../../test/tripScreens';

const getList = () => screen.getByTestId('trip-list');
const getCards = () => within(getList()).queryAllByTestId('trip-card');
const pullToRefresh = () => runAndSettle(getList().props.refreshControl.props.onRefresh);

async function renderTrips(trips) {
  const app = await renderApp({ trips });
  await openTab('Trips');
  return app;
}

test('says so when no trip is assigned', async () => {
  await renderTrips([buildCompletedTrip()]);

  expect(within(getList()).getByText('No trips assigned')).toBeOnTheScreen();
});

test('shows a skeleton during the first load', async () => {
  await renderAppWithFault('syncTrips', faults.noResponse);
  await openTab('Trips');

  expect(within(getList()).getByLabelText('Loading trips')).toBeOnTheScreen();
});

test('a failed first load does not look empty', async () => {
  await renderAppWithFault('syncTrips', faults.unreachable);
  await openTab('Trips');

  expect(screen.getByText('Couldn’t load your trips')).toBeOnTheScreen();
  expect(screen.queryByText('No trips assigned')).toBeNull();
});

test('Retry loads the trips after a failure', async () => {
  const { removeFault } = await renderAppWithFault('syncTrips', faults.unreachable, {
    trips: [{}],
  });
  await openTab('Trips');
  removeFault();

  await pressButton('Retry');

  expect(getCards()).toHaveLength(1);
});

test('a card shows the time, both addresses and the passenger count', async () => {
  await renderTrips([{ scheduledAt: getTimestamp('09:05') }]);

  const [card] = getCards();
  expect(card).toHaveTextContent(/9:05.*12 Harbor Street.*800 Terminal Road/);
  expect(within(card).getByLabelText('4 passengers')).toBeOnTheScreen();
});

test('sorts trips by pickup time under day headings', async () => {
  await renderTrips([
    { scheduledAt: getTimestamp('07:00', 13), pickup: buildStop('Third') },
    { scheduledAt: getTimestamp('14:15'), pickup: buildStop('Second') },
    { scheduledAt: getTimestamp('09:05'), pickup: buildStop('First') },
  ]);

  expect(getList()).toHaveTextContent(/Today.*First.*Second.*Tomorrow.*Third/);
});

describe('a newly assigned trip', () => {
  async function renderWithNewTrip() {
    const app = await renderTrips([{ scheduledAt: getTimestamp('09:05') }]);
    await runAndSettle(() =>
      app.assignTrip({ scheduledAt: getTimestamp('18:00'), pickup: buildStop('Late stop') }),
    );
  }

  test('is pinned above earlier trips', async () => {
    await renderWithNewTrip();

    expect(getCards()).toHaveLength(2);
    expect(getCards()[0]).toHaveTextContent(/New.*Late stop/);
  });

  test('joins its day once it is accepted from the card', async () => {
    await renderWithNewTrip();

    await pressButton('Accept');

    expect(getCards()[1]).toHaveTextContent(/Accepted.*Late stop/);
  });

  test('joins its day once it has been opened', async () => {
    await renderWithNewTrip();

    await openFirstTrip();
    await pressButton('Back');
    await finishTransition();

    expect(getCards()[1]).toHaveTextContent(/Assigned.*Late stop/);
  });
});

test('of several trips assigned while offline, the last assigned is pinned', async () => {
  const app = await renderTrips([]);
  await setNetworkConnected(app, false);
  await app.assignTrip({ updatedAt: getTimestamp('08:14'), pickup: buildStop('Assigned last') });
  await app.assignTrip({ updatedAt: getTimestamp('08:13'), pickup: buildStop('Assigned first') });

  await setNetworkConnected(app, true);

  expect(getCards()[0]).toHaveTextContent(/New.*Assigned last/);
});

test('a trip that dispatch takes away disappears', async () => {
  const { server, trips } = await renderTrips([{}]);

  await runAndSettle(() => server.unassignTrip(trips[0].id));

  expect(getCards()).toHaveLength(0);
});

test('pulling down fetches the trips', async () => {
  const { server } = await renderTrips([{}]);
  const requestCount = server.getRequests('syncTrips').length;

  await pullToRefresh();

  expect(server.getRequests('syncTrips')).toHaveLength(requestCount + 1);
});

test('a failed refresh keeps the saved trips and says so', async () => {
  const { server } = await renderTrips([{}]);
  server.intercept('syncTrips', faults.unreachable);

  await pullToRefresh();

  expect(screen.getByText('Couldn’t refresh. Showing saved trips.')).toBeOnTheScreen();
  expect(getCards()).toHaveLength(1);
});

test('a trip accepted offline is tagged as waiting to sync', async () => {
  const app = await renderTrips([{}]);
  await setNetworkConnected(app, false);

  await runAndSettle(() => app.services.trips.accept(app.trips[0].id));
  await advanceTimers(2000);

  expect(getCards()[0]).toHaveTextContent(/Accepted.*Waiting to sync/);
});

test('a day of 50 trips with long addresses mounts only the first cards', async () => {
  await renderTrips(Array.from({ length: 50 }, () => ({ pickup: buildStop(null) })));

  expect(getCards().length).toBeGreaterThan(3);
  expect(getCards().length).toBeLessThan(15);
});
