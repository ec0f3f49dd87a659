import { readFile } from 'node:fs/promises';

import { sampleTrips } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { createDriverClient } from '../support/apiClients';
import {
  chooseSuggestion,
  drivers,
  getButton,
  getLink,
  getRow,
  getTimeFromNow,
  listTrips,
  openPath,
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

  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/B-\d/g)).toEqual(['B-3']);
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
  const { driver: lena } = await createDriverClient(server, drivers.lena);
  await dispatch.setDriverStatus(lena.id, 'active');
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

test('the detail page completes a trip at a stated time, and duplicates it', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  const trip = await dispatch.createTrip({ reference: 'B-1' });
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

  await getLink(page, 'Duplicate').click();
  await page.getByLabel('Date', { exact: true }).fill('2090-06-03');
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Trip created')).toBeVisible();

  expect(await listTrips(dispatch)).toMatchObject([
    { status: 'completed', completedAt: `${endTime}:00Z` },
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
