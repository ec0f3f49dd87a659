import { createRouteFixes, FIX_INTERVAL_MS } from '../../dev/simulation/routeFixes';
import { sampleTrips } from '../../dev/simulation/sampleTrips';
import { getRouteLengthM } from '../../src/utils/routeProgress';
import { expect, test } from '../fixtures';

async function signInAndStartTrip({ phone, dispatch }, tripFields) {
  const trip = await dispatch.createTrip(tripFields);
  await phone.signIn();
  await phone.startTrip(trip);
  return trip;
}

async function getTripStatus(dispatch, trip) {
  return (await dispatch.getTrip(trip.id)).status;
}

test('a new driver registers, sets a PIN and awaits approval without trips', async ({ phone }) => {
  await phone.launch();
  await phone.enterPhoneAndCode('+14155550177');

  await phone.fillRegistration({ name: 'Priya Nair', plate: '7BQD902', seats: 16 });
  await phone.getButton('Register').click();
  await phone.createPin();

  await expect(phone.getText('Awaiting approval')).toBeVisible();
  await expect(phone.getText('No trips assigned')).toBeVisible();
});

test('five wrong PINs after a relaunch sign the driver out', async ({ phone }) => {
  await phone.signIn();
  await phone.launch();

  for (const triesLeft of ['4 tries', '3 tries', '2 tries', /last try|1 try/i]) {
    await phone.enterPin('0000');
    await expect(phone.getText(triesLeft)).toBeVisible();
  }
  await phone.enterPin('0000');

  await expect(phone.getButton('Send code')).toBeVisible();
});

test('an assigned trip alerts within 5 s and tops the Trips list', async ({ phone, dispatch }) => {
  await dispatch.createTrip({ ...sampleTrips.short, scheduledAt: new Date().toISOString() });
  await phone.signIn();
  await expect(phone.page.getByTestId('trip-card')).toBeVisible();

  await dispatch.createTrip(sampleTrips.medium);

  await expect(phone.getText('New trip assigned')).toBeVisible({ timeout: 5000 });
  await phone.openTab('Trips');
  const cards = phone.page.getByTestId('trip-list').getByTestId('trip-card');
  await expect(cards.first()).toContainText(sampleTrips.medium.dropoff.label);
});

test('Start puts the trip in progress, posts the tracking notification and moves the marker', async ({
  phone,
  dispatch,
}) => {
  const trip = await signInAndStartTrip({ phone, dispatch });

  await expect.poll(() => getTripStatus(dispatch, trip)).toBe('in_progress');
  expect((await phone.getDeviceState()).notifications).toContainEqual(
    expect.objectContaining({ isOngoing: true }),
  );

  // The map follows the vehicle, so its movement shows as a change of offset from the pickup.
  const getMarkerBox = (kind) =>
    phone.page.getByTestId(`${kind}-marker`).filter({ visible: true }).boundingBox();
  async function getOffsetFromPickup() {
    const [vehicle, pickup] = await Promise.all(['vehicle', 'pickup'].map(getMarkerBox));
    return Math.hypot(vehicle.x - pickup.x, vehicle.y - pickup.y);
  }
  await phone.driveRoute(trip, { toFraction: 0.2 });
  const initialOffset = await getOffsetFromPickup();
  await phone.driveRoute(trip, { fromFraction: 0.2, toFraction: 0.8 });
  await expect.poll(getOffsetFromPickup).toBeGreaterThan(initialOffset + 20);
});

test('a locked phone sends points about every 15 s for 2 minutes', async ({
  phone,
  dispatch,
  server,
}) => {
  let isLocked = false;
  await phone.page.routeWebSocket('**/ws', (socket) =>
    isLocked ? socket.close() : socket.connectToServer(),
  );
  await phone.page.clock.install();
  const trip = await signInAndStartTrip({ phone, dispatch }, sampleTrips.long);
  await expect.poll(() => getTripStatus(dispatch, trip)).toBe('in_progress');
  const uploadTimes = [];
  phone.page.on('request', (request) => {
    const isUpload = request.method() === 'POST' && request.url().endsWith('/locations');
    if (isUpload) uploadTimes.push(Date.parse(request.postDataJSON().sentAt));
  });

  // As on a locked Android phone, the clock advances, no timer fires and the socket stays down.
  isLocked = true;
  await phone.callControl('setForeground', false);
  const lockedAt = (await phone.page.evaluate(() => Date.now())) + 2000;
  await phone.page.clock.pauseAt(lockedAt);
  for (const [index, fix] of createRouteFixes(trip).slice(0, 120).entries()) {
    const timestamp = lockedAt + index * FIX_INTERVAL_MS;
    await phone.page.clock.setSystemTime(timestamp);
    await phone.callControl('emitFixes', [{ ...fix, timestamp }]);
  }

  const intervalsS = uploadTimes.slice(1).map((time, index) => (time - uploadTimes[index]) / 1000);
  expect(intervalsS.length).toBeGreaterThanOrEqual(6);
  expect(Math.min(...intervalsS)).toBeGreaterThanOrEqual(12);
  expect(Math.max(...intervalsS)).toBeLessThanOrEqual(18);
  const [{ newest }] = await server.runQuery(
    'SELECT max(recorded_at) AS newest FROM location_points',
  );
  expect(newest - lockedAt).toBeGreaterThan(100_000);
});

test('Start with location denied changes nothing and shows the settings banner', async ({
  phone,
  dispatch,
}) => {
  const trip = await dispatch.createTrip();
  await phone.signIn({ locationPermission: 'denied' });
  await phone.page.getByTestId('trip-card').click();
  await phone.getButton('Accept').click();
  await expect.poll(() => getTripStatus(dispatch, trip)).toBe('accepted');

  await phone.getButton('Start trip').click();

  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(phone.getButton('Start trip')).toBeVisible();
  expect((await phone.getDeviceState()).isTracking).toBe(false);
  expect(await getTripStatus(dispatch, trip)).toBe('accepted');
});

test('a completion in airplane mode waits to sync, then reaches the server with its distance', async ({
  phone,
  dispatch,
}) => {
  const trip = await signInAndStartTrip({ phone, dispatch });
  await expect.poll(() => getTripStatus(dispatch, trip)).toBe('in_progress');
  await phone.callControl('setNetworkConnected', false);
  const fixes = await phone.driveRoute(trip);

  await phone.getButton('Complete trip').click();
  await phone.getButton('Complete').click();

  await expect(phone.getText('Trip completed')).toBeVisible();
  await expect(phone.getText('Waiting to sync')).toBeVisible();
  expect(await getTripStatus(dispatch, trip)).toBe('in_progress');

  await phone.callControl('setNetworkConnected', true);

  await expect(phone.getText('Waiting to sync')).toBeHidden();
  const { status, distanceM } = await dispatch.getTrip(trip.id);
  expect(status).toBe('completed');
  // Sampling cuts the corners of the route.
  expect(distanceM / getRouteLengthM(fixes)).toBeCloseTo(1, 1);
});

test('after 20 s without network the badge returns to Connected and trips refresh', async ({
  phone,
  dispatch,
}) => {
  await phone.page.clock.install();
  await phone.signIn();
  const badge = phone.page.getByRole('status').filter({ hasText: /connect|offline/i });

  await phone.callControl('setNetworkConnected', false);
  const trip = await dispatch.createTrip();
  await phone.page.clock.fastForward(20_000);
  await expect(badge).toHaveText('Reconnecting');
  await phone.callControl('setNetworkConnected', true);

  await expect(badge).toHaveText('Connected');
  await expect(phone.page.getByTestId('trip-card')).toContainText(trip.dropoff.label);
});

test('a cancellation by dispatch stops tracking, shows a toast and appears in History', async ({
  phone,
  dispatch,
}) => {
  const trip = await signInAndStartTrip({ phone, dispatch });
  await expect.poll(() => getTripStatus(dispatch, trip)).toBe('in_progress');

  await dispatch.cancelTrip(trip.id, 'Flight diverted.');

  await expect(phone.page.getByRole('alert').filter({ hasText: 'Trip cancelled' })).toBeVisible();
  await expect.poll(async () => (await phone.getDeviceState()).isTracking).toBe(false);
  await phone.launch();
  await phone.enterPin();
  await phone.openTab('History');
  await expect(
    phone.page.getByTestId('history-list').getByRole('button', { name: trip.dropoff.label }),
  ).toContainText('Cancelled');
});

test('Active trip shows coordinates when reverse geocoding is unreachable', async ({
  phone,
  dispatch,
}) => {
  await phone.page.route('**/geocode/reverse*', (route) => route.abort());
  const trip = await signInAndStartTrip({ phone, dispatch });

  await phone.driveRoute(trip);

  await expect(phone.getText('37.78300, -122.40800')).toBeVisible();
});

test('a support message shows a success toast and opens a ticket', async ({ phone, dispatch }) => {
  const message = 'The side door sticks';
  await phone.signIn();
  await phone.openTab('Profile');
  await phone.getButton('Contact support').click();

  await phone.page.getByRole('textbox', { name: 'Subject' }).fill('Side door');
  await phone.page.getByRole('textbox', { name: 'Message' }).fill(message);
  await phone.getButton('Send message').click();

  await expect(phone.getText('Message sent')).toBeVisible();
  const { tickets } = await dispatch.get('/dispatch/tickets');
  expect(tickets).toMatchObject([{ message, status: 'open' }]);
});

test('History shows its empty state to a driver without trips', async ({ phone }) => {
  await phone.signIn();

  await phone.openTab('History');

  await expect(phone.getText('No trips in this period')).toBeVisible();
});
