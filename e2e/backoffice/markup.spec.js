import { sampleStops } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { createActiveDriver, drivers, getLink, openPath, openSection, startTrip } from './support';

// It has no space, so it is also the driver's first name, which the vehicle's label shows.
const MARKUP = '<mark>Bold</mark>';

test('markup in a name or note stays text, on the map too', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  const driverClient = await createActiveDriver(server, dispatch, {
    ...drivers.lena,
    name: MARKUP,
  });
  const driverId = driverClient.driver.id;
  const pickup = { ...sampleStops.hotel, label: MARKUP };
  await dispatch.post('/dispatch/stops', pickup);
  await startTrip(
    driverClient,
    await dispatch.createTrip({ driverId, pickup, notes: `Note ${MARKUP}` }),
  );
  await driverClient.post('/tickets', { subject: MARKUP, message: MARKUP });
  await openPath(page);

  async function expectText(locator) {
    await expect(locator).toContainText(MARKUP);
    await expect(page.locator('mark')).toHaveCount(0);
  }

  const vehicle = page.getByRole('img', { name: `${MARKUP}, ${drivers.lena.plate}` });
  await expectText(vehicle);
  await vehicle.click();
  await page.getByRole('img', { name: `Pickup: ${MARKUP}` }).hover();
  await expectText(page.getByRole('tooltip'));

  await getLink(page, 'Open trip').click();
  await expectText(page.getByText('Note <'));
  await expectText(page.getByRole('table', { name: 'Audit log' }));

  await openSection(page, 'Drivers');
  await expectText(page.getByRole('table', { name: 'Drivers' }));
  await openSection(page, 'Stops');
  await expectText(page.getByRole('list', { name: 'Saved stops' }));
  await openSection(page, 'Tickets');
  await expectText(page.getByRole('article'));
});
