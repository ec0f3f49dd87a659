import { sampleTrips } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { createDriverClient } from '../support/apiClients';
import { holdRequests } from '../support/requests';
import { getTimeFromNow } from '../support/time';
import {
  chooseSuggestion,
  createActiveDriver,
  drivers,
  getButton,
  getLink,
  getRow,
  listTrips,
  openPath,
  readDownload,
  startTrip,
  uploadRoute,
} from './support';

test('the list and its export follow the filters', async ({ backOffice: page, dispatch }) => {
  await dispatch.createTrip({ reference: 'B-1' });
  await dispatch.createTrip({ reference: 'B-2', driverId: null });
  await dispatch.createTrip({
    ...sampleTrips.long,
    reference: 'B-3',
    scheduledAt: '2020-01-06T09:00:00Z',
  });
  const rows = page.locator('tbody tr');

  await openPath(page, 'trips');
  await expect(rows).toHaveText([/B-1/, /B-2/]);
  await page.getByLabel('Status').selectOption('Unassigned');
  await expect(rows).toHaveText([/B-2/]);
  await page.getByLabel('Status').selectOption('Any status');
  await chooseSuggestion(page, 'Driver', 'Marcus');
  await expect(rows).toHaveText([/B-1/]);
  await page.getByRole('searchbox').fill('airport');
  await expect(rows).toHaveText([/B-3/]);

  const csv = await readDownload(page, getButton(page, 'Export CSV'));
  expect(csv.match(/B-\d/g)).toEqual(['B-3']);
});

test('a filter that changes before the previous one has rendered keeps it', async ({
  backOffice: page,
}) => {
  await openPath(page, 'trips');
  await expect(page.getByText('No trips in this period')).toBeVisible();

  await page.getByRole('radio', { name: 'All', exact: true }).evaluate(async (radio) => {
    radio.click();
    await Promise.resolve();
    const statusSelect = document.querySelector('select');
    statusSelect.value = 'cancelled';
    statusSelect.dispatchEvent(new Event('change', { bubbles: true }));
  });

  await expect(page).toHaveURL(/\?period=all&status=cancelled$/);
});

test('a filter that fails to load never shows the previous rows again', async ({
  backOffice: page,
  dispatch,
}) => {
  await dispatch.createTrip();
  await openPath(page, 'trips');
  await expect(getRow(page, 'Marcus Okafor')).toBeVisible();
  await page.route('**/dispatch/trips?*', (route) => route.abort());
  await page.getByLabel('Status').selectOption('Cancelled');
  await expect(page.getByText('Couldn’t load the trips')).toBeVisible();
  await holdRequests(page, '**/dispatch/trips?*');

  await Promise.all([page.waitForRequest('**/dispatch/trips?*'), getButton(page, 'Retry').click()]);

  await expect(page.getByText('Couldn’t load the trips')).toBeVisible();
});

test('a list that stays open past midnight stops calling its trips today’s', async ({
  backOffice: page,
  dispatch,
}) => {
  await dispatch.createTrip({ scheduledAt: '2030-06-03T23:00:00Z' });
  await page.clock.install({ time: '2030-06-03T23:50:00Z' });
  await openPath(page, 'trips?period=all');
  await expect(getRow(page, 'Marcus Okafor')).toContainText('Today');

  await page.clock.fastForward('15:00');

  await expect(getRow(page, 'Marcus Okafor')).toContainText('Mon 3 Jun');
});

test('assigning warns of too few seats and of a nearby trip', async ({
  backOffice: page,
  dispatch,
}) => {
  await dispatch.createTrip({ scheduledAt: getTimeFromNow(90) });
  const trip = await dispatch.createTrip({
    driverId: null,
    passengerCount: 20,
    scheduledAt: getTimeFromNow(120),
  });
  await openPath(page);

  await getButton(page, 'Assign driver').click();
  await expect(page.getByRole('combobox', { name: 'Driver' })).toBeFocused();
  await chooseSuggestion(page, 'Driver', 'Marcus');

  await expect(page.getByRole('alert')).toContainText(
    '20 passengers, but 8KXT214 has only 14 seats',
  );
  await expect(page.getByRole('alert')).toContainText('Marcus Okafor has another trip at');
  await getButton(page, 'Assign anyway').click();
  await expect(page.getByText('Assigned to Marcus Okafor')).toBeVisible();
  expect(await dispatch.getTrip(trip.id)).toMatchObject({ driverId: dispatch.testDriver.id });
});

test('reassigning first shows what another dispatcher assigned meanwhile', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  const { driver: lena } = await createActiveDriver(server, dispatch, drivers.lena);
  const trip = await dispatch.createTrip({ driverId: null });
  await openPath(page, `trips/${trip.id}`);
  await getButton(page, 'Assign').click();
  await chooseSuggestion(page, 'Driver', 'Marcus');
  await dispatch.post(`/dispatch/trips/${trip.id}/assign`, { driverId: lena.id });
  const dialog = page.getByRole('dialog');

  await getButton(dialog, 'Assign').click();

  await expect(dialog).toContainText('This trip changed a moment ago');
  await expect(dialog).toContainText('Now assigned to Lena Fischer');
  expect(await dispatch.getTrip(trip.id)).toMatchObject({ driverId: lena.id });

  await getButton(dialog, 'Assign').click();
  await expect(getRow(page, 'Assigned to Marcus Okafor')).toContainText('Dana Whitfield');
});

test('a trip in progress is completed at a stated time', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  const trip = await dispatch.createTrip();
  await startTrip(await createDriverClient(server), trip);
  const endTime = getTimeFromNow(-3).slice(0, 16);
  await openPath(page, `trips/${trip.id}`);
  await expect(page.locator('.planned-route')).toBeVisible();
  await expect(page.locator('.driven-path')).toBeVisible();

  await getButton(page, 'Complete').click();
  await page.getByLabel('End date').fill(endTime.split('T')[0]);
  await page.getByLabel('End time').fill(endTime.split('T')[1]);
  await getButton(page, 'Complete trip').click();
  await expect(page.getByText('Trip completed')).toBeVisible();

  expect(await dispatch.getTrip(trip.id)).toMatchObject({
    status: 'completed',
    completedAt: `${endTime}:00Z`,
  });
});

test('a duplicate copies the stops, but not the reference or the driver', async ({
  backOffice: page,
  dispatch,
}) => {
  const trip = await dispatch.createTrip({ reference: 'B-1' });
  await openPath(page, `trips/${trip.id}`);

  await getLink(page, 'Duplicate').click();
  await page.getByLabel('Date', { exact: true }).fill('2090-06-03');
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Trip created')).toBeVisible();

  expect(await listTrips(dispatch)).toMatchObject([
    { reference: 'B-1' },
    { status: 'unassigned', reference: null, ...sampleTrips.short },
  ]);
});

test('the audit log shows the path that a former driver drove', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  const trip = await dispatch.createTrip();
  await dispatch.post(`/dispatch/trips/${trip.id}/assign`, { driverId: null });
  await uploadRoute(await createDriverClient(server), trip);
  await openPath(page, `trips/${trip.id}`);

  await getButton(getRow(page, 'Driven after it was withdrawn'), 'Show path').click();

  await expect(page.getByText('Driven by Marcus Okafor')).toBeVisible();
  await expect(page.locator('.driven-path')).toBeVisible();
});
