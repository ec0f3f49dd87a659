import { expect, test } from '../fixtures';
import { createDriverClient } from '../support/apiClients';
import { holdRequests } from '../support/requests';
import { attachPhoto, getButton, openPath } from './support';

test('a ticket is read with its photo, and closed', async ({ backOffice: page, server }) => {
  const driverClient = await createDriverClient(server);
  const message = 'The sliding door needs two tries to close.';
  const ticket = await driverClient.post('/tickets', { subject: 'Side door sticks', message });
  const photo = await page.screenshot({ clip: { x: 0, y: 0, width: 120, height: 80 } });
  await attachPhoto(driverClient, ticket, photo);
  const article = page.getByRole('article');

  await openPath(page, 'tickets');
  await expect(article).toContainText(message);
  await expect(article.getByRole('img')).toHaveJSProperty('naturalWidth', 120);

  await getButton(page, 'Close ticket').click();
  await expect(page.getByText('No open tickets')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(article).toContainText(message);
});

test('a list that is still loading does not look empty', async ({ backOffice: page }) => {
  await openPath(page, 'tickets');
  await expect(page.getByText('No open tickets')).toBeVisible();
  await holdRequests(page, '**/dispatch/tickets?*');

  await page.getByRole('radio', { name: 'Closed' }).click();

  await expect(page.getByText('Loading the tickets')).toBeVisible();
});
