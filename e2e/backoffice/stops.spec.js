import { sampleStops } from '../../dev/simulation/sampleTrips';
import { expect, test } from '../fixtures';
import { chooseSuggestion, getButton, openPath } from './support';

const getStopItems = (page) =>
  page.getByRole('list', { name: 'Saved stops' }).getByRole('listitem');

test.beforeEach(async ({ backOffice, dispatch }) => {
  await dispatch.post('/dispatch/stops', sampleStops.station);
  await openPath(backOffice, 'stops');
});

test('a stop is saved under a unique name', async ({ backOffice: page }) => {
  await getButton(page, 'New stop').click();
  await page.getByLabel('Name').fill('central station');
  await chooseSuggestion(page, 'Location', '37.79100, -122.40100');
  await getButton(page, 'Save stop').click();
  await expect(page.getByText('Another stop has this name.')).toBeVisible();

  await page.getByLabel('Name').fill('Depot');
  await getButton(page, 'Save stop').click();

  await expect(getStopItems(page)).toHaveText([/Central Station/, /Depot.*37.79100/]);
});

test('renaming a stop keeps the address that another dispatcher saved meanwhile', async ({
  backOffice: page,
  dispatch,
}) => {
  await getButton(page, 'Edit Central Station').click();
  await page.getByLabel('Name').fill('Main Station');
  const [{ id, ...stop }] = (await dispatch.get('/dispatch/stops')).stops;
  await dispatch.put(`/dispatch/stops/${id}`, { ...stop, address: '4 Yard Lane' });

  await getButton(page, 'Save stop').click();

  await expect(getStopItems(page)).toHaveText([/Main Station.*4 Yard Lane/]);
});

test('closing an edited dialog asks first, and keeps the text', async ({ backOffice: page }) => {
  await getButton(page, 'Edit Central Station').click();
  await page.getByLabel('Address').fill('4 Yard Lane');

  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Address')).toHaveValue('4 Yard Lane');
});

test('a stop is deleted', async ({ backOffice: page }) => {
  await getButton(page, 'Delete Central Station').click();
  await getButton(page, 'Delete stop').click();

  await expect(page.getByText('No saved stops yet')).toBeVisible();
});
