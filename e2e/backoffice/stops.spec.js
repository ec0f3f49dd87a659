import { sampleStops } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { chooseSuggestion, getButton, openPath } from './support';

test('a stop is saved under a unique name, edited and deleted', async ({
  backOffice: page,
  dispatch,
}) => {
  await dispatch.post('/dispatch/stops', sampleStops.station);
  const stops = page.getByRole('list', { name: 'Saved stops' }).getByRole('listitem');
  await openPath(page, 'stops');

  await getButton(page, 'New stop').click();
  await page.getByLabel('Name').fill('central station');
  await chooseSuggestion(page, 'Location', '37.79100, -122.40100');
  await getButton(page, 'Save stop').click();
  await expect(page.getByText('Another stop has this name.')).toBeVisible();
  await page.getByLabel('Name').fill('Depot');
  await getButton(page, 'Save stop').click();
  await expect(stops).toHaveText([/Central Station/, /Depot.*37.79100/]);

  await getButton(page, 'Edit Depot').click();
  await page.getByLabel('Address').fill('4 Yard Lane');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save stop').click();
  await getButton(page, 'Delete Central Station').click();
  await getButton(page, 'Delete stop').click();
  await expect(stops).toHaveText([/Depot.*4 Yard Lane/]);
});
