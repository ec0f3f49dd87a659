import { expect, test } from '../fixtures';
import { loseNextResponse } from '../support/requests';
import {
  getButton,
  getLink,
  getRow,
  listTrips,
  openPath,
  readDownload,
  saveSampleStops,
  uploadCsv,
} from './support';

const ONE_TRIP_LINES = [
  'date,time,pickup,dropoff,passengers',
  '2090-06-03,08:00,Harbour View Hotel,Central Station,4',
];

test.beforeEach(async ({ backOffice, dispatch }) => {
  await saveSampleStops(dispatch);
  await openPath(backOffice, 'trips/import');
});

test('a filled-in template is imported once its unknown stop is located', async ({
  backOffice: page,
  dispatch,
}) => {
  await dispatch.createTrip({ reference: 'B-1' });
  const header = (await readDownload(page, getLink(page, 'Download template'))).trim();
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
    ...ONE_TRIP_LINES,
    '03/04/2090,09:00,Harbour View Hotel,Central Station,4',
  ]);

  await expect(getRow(page, '03/04/2090').getByRole('cell')).toContainText(['3', 'date']);
  await expect(page.getByRole('button', { name: /^Import/ })).toHaveCount(0);
});

test('a dropped file is previewed', async ({ backOffice: page }) => {
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'dropped.csv'));
    return transfer;
  }, ONE_TRIP_LINES.join('\n'));

  await page.getByText('Drop a CSV file here').dispatchEvent('drop', { dataTransfer });

  await expect(page.getByText('dropped.csv is ready')).toBeVisible();
});

test('after a lost response the preview shows that the rows are stored', async ({
  backOffice: page,
}) => {
  await uploadCsv(page, ONE_TRIP_LINES);
  await loseNextResponse(page, '**/trips/import?dryRun=false');

  await getButton(page, 'Import 1 trip').click();

  await expect(page.getByText('Every row already exists as a trip.')).toBeVisible();
});
