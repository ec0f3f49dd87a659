import { sampleStops, sampleTrips } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { capturePhoneScreen } from '../support/captureScreen';
import { holdRequests } from '../support/requests';
import { getMorningTimeZone, getTimeFromNow } from '../support/time';
import { captureState, openTrip } from './phoneSteps';

const MINUTE_MS = 60_000;
const TRIP_SYNC_URL = /\/trips(\?|$)/;

const longTextTrip = {
  pickup: {
    ...sampleStops.hotel,
    label: 'The Grand Metropolitan Waterfront Hotel and Conference Centre',
    address: 'East Tower loading bay, 1250 North Embarcadero Promenade, San Francisco, CA 94111',
  },
  dropoff: {
    ...sampleStops.airport,
    label: null,
    address:
      'International Arrivals Hall, Ground Transportation Level, Courtyard G, 780 South Airport Boulevard',
  },
  passengerCount: 48,
  reference: 'BK-2027-004471',
  notes: 'Two wheelchair users and a guide dog. Call the concierge five minutes before you arrive.',
};

/** Makes the trip in progress `minutes` older, on the phone and on the server. */
async function skipDrivingTime(phone, minutes) {
  const phoneTime = await phone.page.evaluate(() => Date.now());
  await phone.page.clock.setSystemTime(phoneTime + minutes * MINUTE_MS);
  await phone.server.runQuery(
    `UPDATE trips SET started_at = started_at - $1 * interval '1 min' WHERE status = 'in_progress'`,
    [minutes],
  );
}

async function dragMap(page) {
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(260, 360, { steps: 3 });
  await page.mouse.up();
}

async function completeTrip(phone) {
  await phone.getButton('Complete trip').click();
  await phone.getButton('Complete').click();
}

test.use({ timezoneId: getMorningTimeZone() });

// A clock that is installed after launch cannot clear the timers that the app has already set.
test.beforeEach(({ phone }) => phone.page.clock.install());

test('the lists while loading, failed, empty, full and offline', async ({ phone, dispatch }) => {
  const { page } = phone;
  const failRequests = await holdRequests(page, TRIP_SYNC_URL);
  await phone.signIn();

  await expect(page.getByRole('progressbar', { name: 'Loading trips' })).toBeVisible();
  await capturePhoneScreen(page, 'dashboard-loading');

  failRequests();
  await captureState(phone, 'dashboard-error', 'Couldn’t load your trips');
  await phone.openTab('Trips');
  await capturePhoneScreen(page, 'trips-error');

  await page.unroute(TRIP_SYNC_URL);
  await phone.returnToForeground();
  await captureState(phone, 'trips-empty', 'No trips assigned');

  await phone.openTab('Home');
  await phone.callControl('setLocationPermission', 'denied');
  await captureState(phone, 'dashboard-no-permission', 'Location is needed');

  await dispatch.createTrip({ ...sampleTrips.medium, scheduledAt: getTimeFromNow(53) });
  await dispatch.createTrip({ ...longTextTrip, scheduledAt: getTimeFromNow(26 * 60) });
  await expect(phone.getText('Northgate Campus').first()).toBeVisible();
  await dispatch.createTrip({ ...sampleTrips.short, scheduledAt: getTimeFromNow(198) });
  await phone.openTab('Trips');
  await expect(page.getByTestId('trip-list').getByTestId('trip-card')).toHaveCount(3);
  await phone.dismissToasts();
  await capturePhoneScreen(page, 'trips');

  await phone.callControl('setNetworkConnected', false);
  await phone.getButton('Accept').click();
  await captureState(phone, 'trips-offline', 'Waiting to sync');
});

test('a trip from assignment to completion', async ({ phone, dispatch }) => {
  const { page } = phone;
  const trip = await dispatch.createTrip({ ...sampleTrips.long, scheduledAt: getTimeFromNow(8) });
  await dispatch.createTrip({ ...sampleTrips.medium, scheduledAt: getTimeFromNow(53) });
  await phone.signIn();
  await captureState(phone, 'dashboard', 'Next up');

  await openTrip(phone, trip);
  await captureState(phone, 'trip-detail-assigned', 'Planned route');
  await phone.getButton('Accept').click();
  await captureState(phone, 'trip-detail-accepted', 'Start trip');

  await phone.getButton('Start trip').click();
  await expect(phone.getText('Waiting for GPS')).toBeVisible();
  await skipDrivingTime(phone, 4);
  await phone.driveRoute(trip, { toFraction: 0.6 });
  // The change of the clock shows at the next tick, and makes the socket reconnect.
  await expect(phone.getText(/^4:\d\d$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Connected' })).toBeVisible();
  await captureState(phone, 'active-trip', 'You’re on');

  await dragMap(page);
  await phone.getButton('Recenter').click();
  await phone.getButton('Show whole route').click();
  await capturePhoneScreen(page, 'active-trip-overview');

  await phone.getButton('Complete trip').click();
  await captureState(phone, 'active-trip-confirmation', 'Complete this trip?');
  await phone.getButton('Keep driving').click();

  await phone.getButton('Back').click();
  await openTrip(phone, sampleTrips.medium);
  await phone.getButton('Accept').click();
  await captureState(phone, 'trip-detail-start-disabled', 'Finish your current trip first');

  await phone.getButton('Back').click();
  await phone.openTab('Home');
  await captureState(phone, 'dashboard-active-trip', 'to go');

  await phone.getButton('Open map').click();
  await skipDrivingTime(phone, 2);
  await phone.driveRoute(trip, { fromFraction: 0.6 });
  await phone.callControl('setNetworkConnected', false);
  await completeTrip(phone);
  await captureState(phone, 'finished-trip-waiting', 'Saved on this phone');

  await phone.callControl('setNetworkConnected', true);
  await expect(phone.getText('Saved on this phone')).toHaveCount(0);
  await capturePhoneScreen(page, 'finished-trip');
});

test('a trip that is blocked, loses its signal, is cancelled or is taken away', async ({
  phone,
  dispatch,
}) => {
  const { page } = phone;
  const trip = await dispatch.createTrip(longTextTrip);
  const otherTrip = await dispatch.createTrip(sampleTrips.medium);
  await page.route('**/geocode/reverse?*', (route) => route.abort());
  await phone.signIn({ locationPermission: 'denied' });

  await openTrip(phone, trip);
  await captureState(phone, 'trip-detail-long-text', 'Planned route');
  await phone.getButton('Accept').click();
  await phone.getButton('Start trip').click();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await capturePhoneScreen(page, 'trip-detail-no-permission');

  await phone.callControl('setLocationPermission', 'always');
  await phone.getButton('Start trip').click();
  await captureState(phone, 'active-trip-no-position', 'Waiting for GPS');

  await phone.driveRoute(trip, { toFraction: 0.3 });
  await phone.callControl('setNetworkConnected', false);
  await skipDrivingTime(phone, 2);
  await captureState(phone, 'active-trip-no-signal', 'No GPS signal');

  await phone.callControl('setNetworkConnected', true);
  await expect(page.getByRole('img', { name: 'Connected' })).toBeVisible();
  await dispatch.cancelTrip(trip.id, 'The flight was diverted to Oakland.');
  await expect(phone.getText('Reason from dispatch')).toBeVisible();
  await phone.dismissToasts();
  await capturePhoneScreen(page, 'finished-trip-cancelled');

  await phone.getButton('Back').click();
  await openTrip(phone, sampleTrips.medium);
  await dispatch.post(`/dispatch/trips/${otherTrip.id}/assign`, { driverId: null });
  await captureState(phone, 'trip-detail-removed', 'no longer yours');
});

test('a completion that the server keeps refusing', async ({ phone, dispatch }) => {
  const { page } = phone;
  const trip = await dispatch.createTrip(sampleTrips.medium);
  await page.route('**/trips/*/complete', (route) => route.abort());
  await phone.signIn();
  await phone.startTrip(trip);
  await skipDrivingTime(phone, 3);
  await phone.driveRoute(trip);
  await completeTrip(phone);

  // Each return to the foreground is one more attempt.
  await expect(async () => {
    await phone.returnToForeground();
    await expect(phone.getButton('Retry now')).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await capturePhoneScreen(page, 'finished-trip-stalled');

  await phone.dismissToasts();
  await phone.getButton('Done').click();
  await phone.openTab('Home');
  await capturePhoneScreen(page, 'dashboard-stalled');
});
