import { randomUUID } from 'node:crypto';

import { expect, test } from '../fixtures';
import { createDriverClient } from '../support/apiClients';
import { drivers, getButton, getRow, getTimeFromNow, startTrip, uploadRoute } from './support';

test('the title counts attention items until they are dismissed', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  const driverClient = await createDriverClient(server);
  const { driver: lena } = await createDriverClient(server, drivers.lena);
  await dispatch.setDriverStatus(lena.id, 'active');
  const trip = await dispatch.createTrip({ scheduledAt: getTimeFromNow(300) });
  await dispatch.post(`/dispatch/trips/${trip.id}/assign`, { driverId: lena.id });
  await uploadRoute(driverClient, trip);
  await expect(page.getByText('Marcus drove a withdrawn trip')).toBeVisible();
  await expect(page).toHaveTitle('(1) Live board · Amberline Dispatch');

  await getButton(page, 'Dismiss').click();

  await expect(page.getByText('All clear')).toBeVisible();
  await expect(page).toHaveTitle('Live board · Amberline Dispatch');
});

test('the board keeps its data through an outage, and reconnects', async ({
  backOffice: page,
  dispatch,
}) => {
  await dispatch.createTrip();
  await expect(getRow(page, 'Marcus Okafor')).toContainText('Not delivered');

  await page.route('**/dispatch/**', (route) => route.abort());
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await expect(getRow(page, 'Marcus Okafor')).toBeVisible();

  await page.unroute('**/dispatch/**');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('without a tile server the map still draws stops, routes and vehicles', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  await startTrip(await createDriverClient(server), await dispatch.createTrip(), { ageS: 180 });
  const config = await dispatch.get('/dispatch/config');
  await page.route('**/dispatch/config', (route) =>
    route.fulfill({ json: { ...config, mapTileUrl: null } }),
  );
  await page.reload();

  await getButton(page, 'Show on map').click();

  await expect(page.getByText('Marcus · 3 min ago')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Drop-off: Central Station' })).toBeVisible();
  await expect(page.locator('.driven-path')).toBeVisible();
  await expect(page.locator('.leaflet-tile')).toHaveCount(0);
});

test('a vehicle on a crowded map names itself on hover, as text, and is selected by a click', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  await startTrip(await createDriverClient(server), await dispatch.createTrip());
  await page.reload();
  await expect(getRow(page, 'Marcus Okafor')).toContainText('to go');
  const [location] = (await dispatch.get('/dispatch/locations/latest')).locations;
  const box = await page.getByRole('img', { name: 'Marcus Okafor' }).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  // All share that position, and the last is drawn on top.
  const locations = [
    ...Array.from({ length: 40 }, () => ({ ...location, tripId: randomUUID() })),
    { ...location, driverName: '<mark>Bold</mark>' },
  ];
  await page.route('**/locations/latest', (route) => route.fulfill({ json: { locations } }));
  await page.reload();
  await expect(page.locator('canvas')).toBeVisible();

  await page.mouse.move(x, y);
  await expect(page.getByRole('tooltip')).toContainText('<mark>Bold</mark> · 8KXT214');

  await page.mouse.click(x, y);
  await expect(page.getByRole('region', { name: 'Selected trip' })).toContainText('Marcus Okafor');
});
