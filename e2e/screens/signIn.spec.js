import testLogins from '../../dev/testLogins.json';
import { expect, test } from '../fixtures';
import { failNextRequest } from '../support/requests';
import { captureBusyState, captureDialog, captureState } from './phoneSteps';

const NEW_PHONE = '+14155550177';
const WRONG_PIN = '1111';

test('sign-in, registration and PIN setup', async ({ phone, server }) => {
  const { page } = phone;
  const phoneField = page.getByRole('textbox', { name: 'Phone number' });
  const codeField = page.getByRole('textbox', { name: '6-digit code' });

  await phone.launch();
  await captureState(phone, 'phone-entry-empty', 'Start with + and your country code.');
  await phoneField.fill('555 0177');
  await phone.getButton('Send code').click();
  await captureState(phone, 'phone-entry-invalid', 'Enter the full number');
  await phone.dismissToasts();
  await phoneField.clear();
  await phoneField.fill(NEW_PHONE);
  await captureState(phone, 'phone-entry', 'Start with + and your country code.');

  await captureBusyState(phone, 'phone-entry-busy', {
    label: 'Send code',
    urlPattern: '**/auth/code',
  });

  await codeField.fill('4829');
  await captureState(phone, 'code-entry', 'Resend code in');
  const code = await server.getLatestCode(NEW_PHONE);
  await codeField.fill(code === '482913' ? '482914' : '482913');
  await phone.getButton('Verify').click();
  await captureState(phone, 'code-entry-wrong', 'That code is wrong');
  await codeField.fill(code);
  await captureBusyState(phone, 'code-entry-busy', {
    label: 'Verify',
    urlPattern: '**/auth/verify',
  });

  await phone.getButton('Register').click();
  await captureState(phone, 'registration-errors', 'Enter your full name.');
  await phone.fillRegistration({ name: 'Priya Raman', plate: '7ABC123', seats: 12 });
  await captureState(phone, 'registration', 'Passenger seats');
  await captureDialog(phone, 'registration-leave', { openLabel: 'Back', closeLabel: 'Stay' });
  await captureBusyState(phone, 'registration-busy', {
    label: 'Register',
    urlPattern: '**/drivers',
  });

  await captureState(phone, 'pin-setup', 'Create a PIN');
  await phone.enterPin();
  await phone.enterPin('11');
  await captureState(phone, 'pin-setup-confirm', 'Confirm your PIN');
  await phone.enterPin('11');
  await captureState(phone, 'pin-setup-mismatch', 'The PINs didn’t match');
  await phone.createPin();
  await captureState(phone, 'dashboard-pending', 'Awaiting approval');
});

test('the PIN lock and sign-out messages', async ({ phone, dispatch, server }) => {
  const trip = await dispatch.createTrip();
  await phone.signIn();
  await phone.launch();
  await captureState(phone, 'pin-unlock', 'Enter your PIN');
  await phone.enterPin();
  await phone.startTrip(trip);

  await phone.launch();
  await phone.enterPin(WRONG_PIN + WRONG_PIN + '11');
  await captureState(phone, 'pin-unlock-during-trip', 'Wrong PIN. 3 tries left.');
  await phone.getButton('Forgot PIN?').click();
  await failNextRequest(phone.page, '**/auth/logout');
  await phone.getButton('Sign out').click();
  await captureState(phone, 'pin-unlock-forgot-offline', 'Can’t reach the server');
  await phone.getButton('Cancel').click();
  await phone.enterPin('11' + WRONG_PIN);
  await captureState(phone, 'pin-unlock-last-try', '1 try left');
  await phone.enterPin(WRONG_PIN);
  await captureState(phone, 'phone-entry-after-lockout', 'Too many wrong PINs');

  await server.resetRateLimits();
  await phone.enterPhoneAndCode(testLogins.driver.phone);
  await phone.createPin();
  await expect(phone.getText('Connected').first()).toBeVisible();
  await dispatch.setDriverStatus(dispatch.testDriver.id, 'suspended');
  await captureState(phone, 'phone-entry-suspended', 'Your account is suspended');
});
