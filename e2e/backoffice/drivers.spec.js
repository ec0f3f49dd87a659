import { expect, test } from '../fixtures';
import { getButton, getRow, openSection } from './support';

test('a driver is edited, suspended and reactivated', async ({ backOffice: page }) => {
  const row = getRow(page, 'Marcus Okafor');
  await openSection(page, 'Drivers');

  await getButton(page, 'Edit Marcus Okafor').click();
  await page.getByLabel('Seats').fill('61');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a number from 1 to 60.')).toBeVisible();
  await page.getByLabel('Seats').fill('22');
  await getButton(page, 'Save').click();
  await expect(row).toContainText('22 seats');

  await getButton(page, 'Suspend Marcus Okafor').click();
  await getButton(page, 'Suspend').click();
  await expect(row).toContainText('Suspended');

  await getButton(row, 'Reactivate').click();
  await expect(row).toContainText('Active');
});
