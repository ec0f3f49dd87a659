import { randomUUID } from 'node:crypto';

import { expect, test } from '../fixtures';
import { createDriverClient } from '../support/apiClients';
import { overrideResponseFields } from '../support/requests';
import { getTimeFromNow } from '../support/time';
import {
  createActiveDriver,
  drivers,
  getButton,
  getLink,
  getRow,
  openPath,
  refetchData,
  startTrip,
  uploadRoute,
} from './support';

test('the title counts attention items until they are dismissed', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  const driverClient = await createDriverClient(server);
  const { driver: lena } = await createActiveDriver(server, dispatch, drivers.lena);
  const trip = await dispatch.createTrip({ scheduledAt: getTimeFromNow(300) });
  await dispatch.post(`/dispatch/trips/${trip.id}/assign`, { driverId: lena.id });
  await uploadRoute(driverClient, trip);
  await openPath(page);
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
  await openPath(page);
  await expect(getRow(page, 'Marcus Okafor')).toContainText('Not delivered');

  await page.route('**/dispatch/**', (route) => route.abort());
  await refetchData(page);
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
  await overrideResponseFields(page, '**/dispatch/config', { mapTileUrl: null });
  await openPath(page);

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
  await openPath(page);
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

test('a full board links to the upcoming trips that it leaves out', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  await startTrip(await createDriverClient(server), await dispatch.createTrip());
  await dispatch.createTrip({ reference: 'B-2', driverId: null });
  const board = await dispatch.get('/dispatch/board');
  await page.route('**/dispatch/board', (route) =>
    route.fulfill({ json: { ...board, trips: board.trips.slice(0, 1) } }),
  );
  await openPath(page);

  await getLink(page, '1 more upcoming trip in Trips').click();

  await expect(page.locator('tbody tr')).toHaveText([/B-2/]);
});
