import { expect, test } from '../fixtures';
import { createDriverClient } from '../support/apiClients';
import { drivers, getButton, getRow, openPath } from './support';

test('a driver’s seats are edited within their limits', async ({ backOffice: page }) => {
  await openPath(page, 'drivers');

  await getButton(page, 'Edit Marcus Okafor').click();
  await page.getByLabel('Seats').fill('61');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a number from 1 to 60.')).toBeVisible();
  await page.getByLabel('Seats').fill('22');
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Marcus Okafor')).toContainText('22 seats');
});

test('a driver is suspended and reactivated', async ({ backOffice: page }) => {
  const row = getRow(page, 'Marcus Okafor');
  await openPath(page, 'drivers');

  await getButton(page, 'Suspend Marcus Okafor').click();
  await getButton(page, 'Suspend').click();
  await expect(row).toContainText('Suspended');

  await getButton(row, 'Reactivate').click();
  await expect(row).toContainText('Active');
});

test('a double click on Approve does not approve the next driver', async ({
  backOffice: page,
  server,
}) => {
  await createDriverClient(server, drivers.lena);
  await createDriverClient(server, drivers.priya);
  await openPath(page, 'drivers');
  await getButton(getRow(page, 'Lena Fischer'), 'Approve').click();
  await expect(page.locator('tbody tr').first()).toContainText('Priya Nair');

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  // A later change shows that the page has had time for a request.
  await getButton(page, 'Suspend Marcus Okafor').click();
  await getButton(page, 'Suspend').click();
  await expect(getRow(page, 'Marcus Okafor')).toContainText('Suspended');
  await expect(getRow(page, 'Priya Nair')).toContainText('Pending');
});
