import { expect, test } from '../fixtures';
import { createDriverClient } from '../support/apiClients';
import { getButton, openSection } from './support';

test('a ticket is read with its photo, and closed', async ({ backOffice: page, server }) => {
  const driverClient = await createDriverClient(server);
  const message = 'The sliding door needs two tries to close.';
  const ticket = await driverClient.post('/tickets', { subject: 'Side door sticks', message });
  await driverClient.context.put(`/tickets/${ticket.id}/attachment`, {
    data: await page.screenshot({ clip: { x: 0, y: 0, width: 120, height: 80 } }),
    headers: { 'Content-Type': 'image/png' },
  });
  const article = page.getByRole('article');

  await openSection(page, 'Tickets');
  await expect(article).toContainText(message);
  await expect(article.getByRole('img')).toHaveJSProperty('naturalWidth', 120);

  await getButton(page, 'Close ticket').click();
  await expect(page.getByText('No open tickets')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(article).toContainText(message);
});
