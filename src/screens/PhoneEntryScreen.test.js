import { screen } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import { finishTransition, pressButton, renderApp, typeText } from '../../test/renderApp';

const PHONE = '+14155550100';

async function sendCode(text = PHONE) {
  await typeText('Phone number', text);
  await pressButton('Send code');
}

describe('PhoneEntryScreen', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderApp({ status: 'signedOut' }));
  });

  test('requests a code for the E.164 number and opens Code entry', async () => {
    await sendCode('0044 (0)20 7946-0958');

    expect(server.getRequests('requestCode')[0].body).toEqual({ phone: '+442079460958' });
    expect(screen.getByText('Sent to +44 20 7946 0958')).toBeVisible();
  });

  test('refuses an incomplete number without a request', async () => {
    await sendCode('555 0100');

    expect(screen.getByText(/^Invalid number/)).toBeOnTheScreen();
    expect(screen.getByText(/^Enter the full number/)).toBeVisible();
    expect(server.getRequests('requestCode')).toEqual([]);
  });

  test('marks a number that the server refuses', async () => {
    server.intercept('requestCode', faults.apiError(400, 'invalid_phone'));
    await sendCode();

    expect(screen.getByText('We can’t send a code to this number.')).toBeVisible();
  });

  test('says how long to wait after too many requests', async () => {
    const headers = { 'retry-after': '42' };
    server.intercept('requestCode', faults.apiError(429, 'rate_limited', { headers }));
    await sendCode();

    expect(screen.getByText('Too many requests. Try again in 42 seconds.')).toBeOnTheScreen();
  });

  test('keeps the number when the server is unreachable', async () => {
    server.intercept('requestCode', faults.unreachable);
    await sendCode();

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+1 415 555 0100');
  });

  test('ignores a second tap while it is busy', async () => {
    server.intercept('requestCode', faults.noResponse);
    await sendCode();
    await pressButton('Send code');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
    expect(server.getRequests('requestCode')).toHaveLength(1);
  });

  test('reuses the pending code after Back', async () => {
    await sendCode();
    await pressButton('Back');
    await finishTransition();
    await pressButton('Send code');

    expect(screen.getByText('Enter your code')).toBeVisible();
    expect(server.getRequests('requestCode')).toHaveLength(1);
  });
});
