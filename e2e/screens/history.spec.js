import { sampleTrips } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { capturePhoneScreen } from '../support/captureScreen';
import { holdRequests, overrideResponseFields } from '../support/requests';
import { getMorningTimeZone, getTimeFromNow } from '../support/time';
import { captureState } from './phoneSteps';

const HISTORY_URL = '**/history?*';

/** Inserts `tripCount` ended trips, `intervalMinutes` apart, the latest of which ended just now. */
function insertEndedTrips(server, driverId, { tripCount, intervalMinutes }) {
  const { pickup, dropoff } = sampleTrips.long;
  return server.runQuery(
    `INSERT INTO trips (
       id, driver_id, status, scheduled_at, started_at, completed_at, cancelled_at, distance_m,
       duration_s, passenger_count, pickup_lat, pickup_lng, pickup_address, pickup_label,
       dropoff_lat, dropoff_lng, dropoff_address, dropoff_label)
     SELECT gen_random_uuid(), $1, CASE WHEN is_cancelled THEN 'cancelled' ELSE 'completed' END,
       ended_at - duration_s * interval '1 s', ended_at - duration_s * interval '1 s',
       CASE WHEN NOT is_cancelled THEN ended_at END, CASE WHEN is_cancelled THEN ended_at END,
       duration_s * 9, duration_s, 6, $4, $5, $6, $7, $8, $9, $10,
       (ARRAY['Airport Terminal 2', 'Northgate Campus', 'Central Station'])[1 + trip_index % 3]
     FROM generate_series(0, $2 - 1) AS trip_index,
       LATERAL (SELECT now() - trip_index * $3 * interval '1 min' AS ended_at,
         600 + (trip_index * trip_index * 397 + 780) % 2400 AS duration_s,
         trip_index % 9 = 2 AS is_cancelled) AS generated`,
    [
      ...[driverId, tripCount, intervalMinutes],
      ...[pickup.lat, pickup.lng, pickup.address, pickup.label],
      ...[dropoff.lat, dropoff.lng, dropoff.address],
    ],
  );
}

const selectRange = (page, name) => page.getByRole('radio', { name }).click();

test.use({ timezoneId: getMorningTimeZone() });

test('History while loading, failed, empty, full and offline', async ({
  phone,
  server,
  dispatch,
}) => {
  const { page } = phone;
  const failRequests = await holdRequests(page, HISTORY_URL);
  await phone.signIn();

  await phone.openTab('History');
  await expect(page.getByRole('progressbar', { name: 'Loading history' })).toBeVisible();
  await capturePhoneScreen(page, 'history-loading');

  failRequests();
  await captureState(phone, 'history-error', 'Couldn’t load your history');

  await page.unroute(HISTORY_URL);
  await phone.getButton('Retry').click();
  await captureState(phone, 'history-empty', 'No trips in this period');

  await insertEndedTrips(server, dispatch.testDriver.id, { tripCount: 140, intervalMinutes: 310 });
  await selectRange(page, '30 days');
  await captureState(phone, 'history-30-days', 'Distance per day');

  await selectRange(page, '7 days');
  await captureState(phone, 'history', 'Driving');

  await selectRange(page, 'Dates');
  await captureState(phone, 'history-date-picker', 'Show trips');
  await phone.getButton('Show trips').click();

  await expect(phone.getText('Driving')).toBeVisible();
  await phone.callControl('setNetworkConnected', false);
  await captureState(phone, 'history-offline', 'No network');

  await page.getByTestId('history-row').first().click();
  await captureState(phone, 'finished-trip-route-error', 'Couldn’t load the driven route');
});

test('Finished trip while loading and failed', async ({ phone, server, dispatch }) => {
  const { page } = phone;
  await insertEndedTrips(server, dispatch.testDriver.id, { tripCount: 1, intervalMinutes: 0 });
  // The screen requests its trip only when neither History's pages nor the phone's cache have it.
  await overrideResponseFields(page, HISTORY_URL, { trips: [] });
  const failRequests = await holdRequests(page, '**/trips/*');
  await phone.signIn();
  await phone.openTab('History');
  await page.getByTestId('history-row').click();

  // A sync three days later expires the cached trip.
  await overrideResponseFields(page, '**/trips?*', {
    nextUpdatedSince: getTimeFromNow(3 * 24 * 60),
  });
  await phone.returnToForeground();
  await expect(page.getByRole('progressbar', { name: 'Loading trip', exact: true })).toBeVisible();
  await capturePhoneScreen(page, 'finished-trip-loading');

  failRequests();
  await captureState(phone, 'finished-trip-error', 'Couldn’t load this trip');
});

test('a History of 2,000 trips loads further pages and mounts few rows', async ({
  phone,
  server,
  dispatch,
}) => {
  const { page } = phone;
  await insertEndedTrips(server, dispatch.testDriver.id, { tripCount: 2000, intervalMinutes: 4 });
  let pageCount = 0;
  page.on('response', (response) => (pageCount += response.url().includes('cursor=') ? 1 : 0));
  await phone.signIn();
  await phone.openTab('History');
  await expect(page.getByTestId('history-summary')).toContainText('2,000');

  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop += 1500));
    expect(pageCount).toBeGreaterThanOrEqual(4);
  }).toPass({ intervals: [100] });

  expect(await page.getByTestId('history-row').count()).toBeLessThan(120);
});
