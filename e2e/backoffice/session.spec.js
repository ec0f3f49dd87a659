import testLogins from '../../dev/testLogins.json';
import { expect, test } from '../fixtures';
import {
  fillTripForm,
  getButton,
  listTrips,
  openPath,
  refetchData,
  saveSampleStops,
} from './support';

const { email, password } = testLogins.dispatcher;

async function signInAfterExpiry(page, server) {
  await server.runQuery('DELETE FROM dispatcher_sessions');
  await refetchData(page);
  await expect(page.getByText('Your session expired')).toBeVisible();
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Your session expired')).toBeHidden();
}

test('signing in opens the requested page, and signing out ends the session', async ({
  desktop: page,
  server,
}) => {
  await openPath(page, 'drivers');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Drivers' })).toBeVisible();

  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await server.runQuery('SELECT 1 FROM dispatcher_sessions')).toHaveLength(0);
});

test('signing out clears the data from another tab', async ({ backOffice: page }) => {
  const otherTab = await page.context().newPage();
  await openPath(otherTab, 'drivers');
  await expect(otherTab.getByText('Marcus Okafor')).toBeVisible();
  await openPath(page, 'stops');

  await getButton(page, 'Sign out').click();

  await expect(otherTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(otherTab.getByText('Marcus Okafor')).toHaveCount(0);
});

test('an expired session keeps a typed form, on a page and in a dialog', async ({
  backOffice: page,
  server,
  dispatch,
}) => {
  await saveSampleStops(dispatch);
  await openPath(page, 'trips/new');
  await fillTripForm(page);
  await page.getByLabel('Notes').fill('Meet at the side entrance');

  await signInAfterExpiry(page, server);
  await getButton(page, 'Create trip').click();
  await getButton(page, 'Cancel trip').click();
  await page.getByLabel('Reason').fill('Booked twice');

  await signInAfterExpiry(page, server);
  await getButton(page.getByRole('dialog'), 'Cancel trip').click();

  await expect(page.getByText('Trip cancelled')).toBeVisible();
  await dispatch.post('/dispatch/login', { email, password });
  expect(await listTrips(dispatch)).toMatchObject([
    { notes: 'Meet at the side entrance', cancelReason: 'Booked twice' },
  ]);
});
