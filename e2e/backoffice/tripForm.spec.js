import { sampleStops } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { loseNextResponse } from '../support/requests';
import {
  chooseSuggestion,
  fillPickupTime,
  fillTripForm,
  getButton,
  getLink,
  listTrips,
  openPath,
  saveSampleStops,
} from './support';

// The browser is in UTC, so a time read in the wrong zone fails these tests.
test.use({ serverEnvironment: { TIME_ZONE: 'America/Los_Angeles' } });

test.beforeEach(({ dispatch }) => saveSampleStops(dispatch));

async function pressTabUntilFocused(page, locator) {
  const isFocused = () => locator.evaluate((element) => element === document.activeElement);
  for (let pressCount = 0; pressCount < 20 && !(await isFocused()); pressCount += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

async function typeAndChoose(page, label, text) {
  await pressTabUntilFocused(page, page.getByRole('combobox', { name: label }));
  await page.keyboard.type(text);
  await expect(page.getByRole('option').first()).toContainText(text);
  await page.keyboard.press('Enter');
}

test('a trip is created and assigned by keyboard alone', async ({ backOffice: page, dispatch }) => {
  await openPath(page);
  await pressTabUntilFocused(page, getLink(page, 'New trip'));
  await page.keyboard.press('Enter');
  await typeAndChoose(page, 'Pickup', 'Harb');
  await typeAndChoose(page, 'Drop-off', 'North');
  await pressTabUntilFocused(page, page.getByLabel('Date', { exact: true }));
  // Equal day and month, and a morning hour, read the same in every locale's field order.
  await page.keyboard.type('06062030');
  await pressTabUntilFocused(page, page.getByLabel('Time', { exact: true }));
  await page.keyboard.type('0915A');
  await typeAndChoose(page, 'Driver', 'Marc');
  await pressTabUntilFocused(page, page.getByLabel('Passengers'));
  await page.keyboard.type('7');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Trip created for Marcus Okafor')).toBeVisible();
  expect(await listTrips(dispatch)).toMatchObject([
    {
      status: 'assigned',
      driverId: dispatch.testDriver.id,
      scheduledAt: '2030-06-06T16:15:00Z',
      pickup: sampleStops.hotel,
      dropoff: sampleStops.campus,
      passengerCount: 7,
    },
  ]);
});

test('a stop comes from an address search, pasted coordinates or the map', async ({
  backOffice: page,
  dispatch,
}) => {
  await openPath(page, 'trips/new');
  await fillTripForm(page);
  await chooseSuggestion(page, 'Pickup', 'Ferry Terminal');
  await chooseSuggestion(page, 'Drop-off', '37.79100, -122.40100');
  await page.getByLabel('Drop-off address').fill('Loading dock B');
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Trip created')).toBeVisible();
  expect(await listTrips(dispatch)).toMatchObject([
    {
      pickup: { label: 'Ferry Terminal', lat: 37.795, lng: -122.394 },
      dropoff: { address: 'Loading dock B', lat: 37.791, lng: -122.401 },
    },
  ]);

  await getLink(page, 'Edit').click();
  await getButton(page, 'Set pickup on the map').click();
  // The map is fitted to both stops, so its center lies halfway between them.
  await page.getByRole('application').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Trip saved')).toBeVisible();
  expect(await listTrips(dispatch)).toMatchObject([
    { pickup: { lat: expect.closeTo(37.793, 3), lng: expect.closeTo(-122.3975, 3) } },
  ]);
});

test('a time that a clock change skips or repeats is never guessed', async ({
  backOffice: page,
  dispatch,
}) => {
  await openPath(page, 'trips/new');
  await fillTripForm(page, { date: '2030-03-10', time: '02:30' });
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('The clocks skip this time')).toBeVisible();

  await fillPickupTime(page, { date: '2030-11-03', time: '01:30' });
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Choose which of the two times')).toBeVisible();

  await page.getByRole('radio', { name: 'after the clocks go back' }).check();
  await getButton(page, 'Create trip').click();
  await expect(page.getByRole('region', { name: 'Summary' })).toContainText('01:30 PST');
  expect(await listTrips(dispatch)).toMatchObject([{ scheduledAt: '2030-11-03T09:30:00Z' }]);
});

test('a retry after a lost response creates one trip, with the latest values', async ({
  backOffice: page,
  dispatch,
}) => {
  await openPath(page, 'trips/new');
  await fillTripForm(page);
  await loseNextResponse(page, '**/dispatch/trips');
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();

  await page.getByLabel('Passengers').fill('9');
  await getButton(page, 'Create trip').click();

  await expect(page.getByText('Trip created')).toBeVisible();
  expect(await listTrips(dispatch)).toMatchObject([{ passengerCount: 9 }]);
});

test('a retry after a lost response keeps the driver that another dispatcher assigned', async ({
  backOffice: page,
  dispatch,
}) => {
  await openPath(page, 'trips/new');
  await fillTripForm(page);
  await loseNextResponse(page, '**/dispatch/trips');
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  const [trip] = await listTrips(dispatch);
  await dispatch.post(`/dispatch/trips/${trip.id}/assign`, { driverId: dispatch.testDriver.id });

  await getButton(page, 'Create trip').click();

  await expect(page.getByText('Trip created for Marcus Okafor')).toBeVisible();
});

test('an edit whose response was lost is no conflict on retry', async ({
  backOffice: page,
  dispatch,
}) => {
  const trip = await dispatch.createTrip();
  await openPath(page, `trips/${trip.id}/edit`);
  await page.getByLabel('Passengers').fill('5');
  // A poll uses the same URL, so the method selects the request.
  await page.route(`**/trips/${trip.id}`, async (route) => {
    if (route.request().method() !== 'PATCH') return route.continue();
    const response = await route.fetch();
    return response.ok() ? route.abort() : route.fulfill({ response });
  });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Trip saved')).toBeVisible();
});

test('Back after a saved edit leaves the trip’s page', async ({ backOffice: page, dispatch }) => {
  const trip = await dispatch.createTrip();
  await openPath(page, `trips/${trip.id}`);
  await getLink(page, 'Edit').click();
  await getButton(page, 'Save').click();
  await expect(getLink(page, 'Edit')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Trips', exact: true })).toBeVisible();
});

test('a conflicting edit is shown, and never overwritten', async ({
  backOffice: page,
  dispatch,
}) => {
  const trip = await dispatch.createTrip();
  await openPath(page, `trips/${trip.id}/edit`);
  await page.getByLabel('Passengers').fill('5');
  const theirEdit = { passengerCount: 9, notes: 'Wheelchair user' };
  await dispatch.patch(`/dispatch/trips/${trip.id}`, { version: trip.version, ...theirEdit });

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(/Theirs: 9.*Yours: 5.*Theirs: Wheelchair/);
  expect(await dispatch.getTrip(trip.id)).toMatchObject(theirEdit);

  await getButton(page, 'Keep my changes').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Trip saved')).toBeVisible();
  expect(await dispatch.getTrip(trip.id)).toMatchObject({ ...theirEdit, passengerCount: 5 });
});
