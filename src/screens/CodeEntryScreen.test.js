import { screen } from '@testing-library/react-native';

import { faults } from '../../test/inMemoryServer';
import {
  advanceTimers,
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../test/renderApp';
import { SIGN_IN_CODE } from '../../test/startApp';

async function openCodeEntry(phone) {
  await typeText('Phone number', phone);
  await pressButton('Send code');
}

async function renderCodeEntry(phone) {
  const app = await renderApp({ status: 'signedOut' });
  await openCodeEntry(phone ?? app.driver.phone);
  return app;
}

async function verifyCode(code = SIGN_IN_CODE) {
  await typeText('6-digit code', code);
  await pressButton('Verify');
}

describe('CodeEntryScreen', () => {
  test('disables Verify until there are six digits', async () => {
    await renderCodeEntry();
    await typeText('6-digit code', '12345');

    expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
  });

  test('keeps only the digits of a pasted code', async () => {
    await renderCodeEntry();
    await typeText('6-digit code', 'Code: 123 456.');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  test('shows an inline error for a wrong code', async () => {
    await renderCodeEntry();
    await verifyCode('000000');

    expect(screen.getByText('That code is wrong or has expired.')).toBeVisible();
  });

  test('keeps the code when the server is unreachable', async () => {
    const { server } = await renderCodeEntry();
    server.intercept('verifyCode', faults.unreachable);
    await verifyCode();

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(SIGN_IN_CODE);
  });

  test('disables Resend during the cooldown', async () => {
    await renderCodeEntry();
    await advanceTimers(18_000);

    expect(screen.getByRole('button', { name: 'Resend code in 0:42' })).toBeDisabled();
  });

  test('resends the code after the cooldown', async () => {
    const { server } = await renderCodeEntry();
    await advanceTimers(61_000);
    await pressButton('Resend code');

    expect(server.getRequests('requestCode')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Resend code in 1:00' })).toBeDisabled();
  });

  test('leads a known driver without a PIN to PIN setup', async () => {
    await renderCodeEntry();
    await verifyCode();

    expect(screen.getByText('Create a PIN')).toBeVisible();
  });

  test('leads a known driver with a PIN to PIN unlock', async () => {
    const { server, driver } = await renderApp();
    await runAndSettle(() => server.revokeSessions(driver.phone));
    await openCodeEntry(driver.phone);
    await verifyCode();

    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  test('leads an unknown number to Registration', async () => {
    await renderCodeEntry('+14155550177');
    await verifyCode();

    expect(screen.getByText('Register to drive')).toBeVisible();
  });
});
