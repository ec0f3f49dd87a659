import { readFile } from 'node:fs/promises';

import { expect, test } from '../fixtures';
import {
  getButton,
  getLink,
  getRow,
  listTrips,
  openPath,
  saveSampleStops,
  uploadCsv,
} from './support';

test.beforeEach(async ({ backOffice, dispatch }) => {
  await saveSampleStops(dispatch);
  await openPath(backOffice, 'trips/import');
});

test('a filled-in template is imported once its unknown stop is located', async ({
  backOffice: page,
  dispatch,
}) => {
  await dispatch.createTrip({ reference: 'B-1' });
  const download = page.waitForEvent('download');
  await getLink(page, 'Download template').click();
  const header = (await readFile(await (await download).path(), 'utf8')).trim();
  await uploadCsv(page, [
    header,
    '2090-06-03,08:00,Harbour View Hotel,Central Station,4,B-1',
    '2090-06-03,2:30 PM,Ferry Terminal,Central Station,6,B-2,8KXT214',
  ]);

  await getButton(getRow(page, 'Ferry Terminal'), 'Locate and save').click();
  await page.getByRole('region', { name: 'Suggested locations' }).getByRole('button').click();
  await getButton(page, 'Save stop').click();
  await expect(page.getByText('1 row already exists and will be skipped')).toBeVisible();
  await getButton(page, 'Import 1 trip').click();

  await expect(page.getByText('1 trip imported')).toBeVisible();
  await expect(getRow(page, 'B-2')).toContainText('Marcus Okafor');
  expect(await listTrips(dispatch)).toMatchObject([
    { reference: 'B-1' },
    { reference: 'B-2', scheduledAt: '2090-06-03T14:30:00Z', pickup: { lat: 37.795 } },
  ]);
});

test('an error names its row and column, and blocks the import', async ({ backOffice: page }) => {
  await uploadCsv(page, [
    'date,time,pickup,dropoff,passengers',
    '2090-06-03,08:00,Harbour View Hotel,Central Station,4',
    '03/04/2090,09:00,Harbour View Hotel,Central Station,4',
  ]);

  await expect(getRow(page, '03/04/2090').getByRole('cell')).toContainText(['3', 'date']);
  await expect(page.getByRole('button', { name: /^Import/ })).toHaveCount(0);
});
