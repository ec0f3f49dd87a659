import { expect, test } from '../fixtures';
import { getTimeFromNow } from '../support/time';
import {
  chooseSuggestion,
  drivers,
  fillTripForm,
  getButton,
  getLink,
  getRow,
  listTrips,
  openPath,
  openSection,
  saveSampleStops,
} from './support';

test('a dispatcher approves a new driver, creates a trip and watches it to completion', async ({
  backOffice: page,
  phone,
  dispatch,
}) => {
  const { priya } = drivers;
  await saveSampleStops(dispatch);
  await openPath(page);

  await test.step('the driver registers in the app', async () => {
    await phone.launch();
    await phone.callControl('setLocationPermission', 'always');
    await phone.enterPhoneAndCode(priya.phone);
    await phone.fillRegistration(priya);
    await phone.getButton('Register').click();
    await phone.createPin();
    await expect(phone.getText('Awaiting approval')).toBeVisible();
  });

  await test.step('the dispatcher approves the driver', async () => {
    await expect(page.getByText('Priya Nair registered')).toBeVisible();
    await getLink(page, 'Review').click();
    await getButton(getRow(page, priya.name), 'Approve').click();
    await expect(phone.getText('Awaiting approval')).toBeHidden();
  });

  await test.step('the dispatcher creates a trip, which reaches the app', async () => {
    const [date, time] = getTimeFromNow(20).slice(0, 16).split('T');
    await openSection(page, 'Live board');
    await getLink(page, 'New trip').click();
    await fillTripForm(page, { date, time });
    await chooseSuggestion(page, 'Driver', priya.name);
    await getButton(page, 'Create trip').click();
    await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
    await openSection(page, 'Live board');
  });

  const [trip] = await listTrips(dispatch);
  const tripRow = getRow(page, priya.name);
  const marker = page.getByRole('img', { name: priya.name });

  await test.step('the marker moves while the driver drives', async () => {
    await phone.dismissToasts();
    await phone.startTrip(trip);
    await expect(tripRow).toContainText('In progress');

    await phone.driveRoute(trip, { toFraction: 0.3 });
    await phone.returnToForeground();
    await marker.click();
    await expect(page.locator('.driven-path')).toBeVisible();
    const firstPosition = await marker.boundingBox();

    await phone.driveRoute(trip, { fromFraction: 0.3 });
    await phone.returnToForeground();
    await expect
      .poll(async () => (await marker.boundingBox()).y)
      .toBeLessThan(firstPosition.y - 50);
  });

  await test.step('the board shows the completion', async () => {
    await phone.getButton('Complete trip').click();
    await phone.getButton('Complete').click();
    await expect(tripRow).toContainText('Completed');
    await expect(tripRow).toContainText(/\d{3} m/);
    await expect(marker).toBeHidden();
  });
});
