import { samplePhoto } from '../../dev/standIns/samplePhoto';
import { faults } from '../../test/inMemoryServer';
import { startApp } from '../../test/startApp';

async function requestCodeWithFault(fault) {
  const app = await startApp({ status: 'signedOut' });
  app.server.intercept('requestCode', fault);
  return app.services.session.requestCode(app.driver.phone);
}

test('an API error keeps its code, fields and Retry-After', async () => {
  const fields = { phone: 'Too many codes' };
  const fault = faults.apiError(429, 'rate_limited', { fields, headers: { 'retry-after': '42' } });

  await expect(requestCodeWithFault(fault)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    fields,
    retryAfterS: 42,
  });
});

test.each([
  ['no connection', faults.unreachable],
  ['a 200 in place of a 204', faults.captivePortal],
  ["a gateway's own JSON error", () => ({ status: 404, data: { error: { code: 404 } } })],
])('%s is a network error', async (_, fault) => {
  await expect(requestCodeWithFault(fault)).rejects.toMatchObject({ code: 'network' });
});

test('without a session no authenticated request is sent', async () => {
  const app = await startApp({ status: 'signedOut' });

  await expect(app.services.config.refresh()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(app.server.requests).toEqual([]);
});

test('a photo is uploaded as its bytes', async () => {
  const app = await startApp({ status: 'pinSetup' });
  const { tickets } = app.services.api;
  const ticket = await tickets.createTicket({ subject: 'Door', message: 'The door is stuck.' });

  await tickets.uploadAttachment(ticket.id, samplePhoto);

  const [{ body }] = app.server.getRequests('putTicketAttachment');
  expect(Buffer.from(body).subarray(1, 4).toString()).toBe('PNG');
});
