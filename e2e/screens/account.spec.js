import { expect, test } from '../fixtures';
import { PHONE_VIEWPORT } from '../support/captureScreen';
import { PhonePage } from '../support/PhonePage';
import { failNextRequest, overrideResponseFields } from '../support/requests';
import {
  captureBusyState,
  captureDialog,
  captureState,
  openTrip,
  startOpenTrip,
} from './phoneSteps';

const openRow = (phone, name) => phone.page.getByRole('button', { name }).click();

test('Profile, Change PIN, Tracking check and the location disclosure', async ({
  phone,
  dispatch,
}) => {
  await phone.signIn({ locationPermission: 'undetermined' });
  await phone.callControl('setBatteryOptimized', true);
  await phone.openTab('Profile');
  await openRow(phone, 'Tracking check');
  await captureState(phone, 'tracking-check-blocked', 'Not ready to track');
  await phone.getButton('Set up location').click();
  await captureState(phone, 'location-disclosure', 'Share your location on trips');
  await phone.getButton('Agree and continue').click();
  await captureState(phone, 'tracking-check-warning', 'Ready, but check your settings');
  await phone.callControl('setBatteryOptimized', false);
  await captureState(phone, 'tracking-check', 'Ready to track');
  await phone.getButton('Back').click();

  await captureState(phone, 'profile', 'Vehicle plate');
  await captureDialog(phone, 'profile-units', { openLabel: 'Distance units' });
  await captureDialog(phone, 'profile-sign-out', { openLabel: 'Sign out' });
  await captureDialog(phone, 'profile-delete', { openLabel: 'Delete account' });

  await openRow(phone, 'Change PIN');
  await captureState(phone, 'change-pin', 'enter your current PIN');
  await phone.enterPin();
  await captureState(phone, 'change-pin-new', 'Choose a new PIN');
  await phone.getButton('Back').click();

  await dispatch.patch(`/dispatch/drivers/${dispatch.testDriver.id}`, {
    name: 'Maximiliana Oluwaseun Featherstonehaugh-Vandenberg',
    plate: 'WB 02 AK 123456 TEMP',
  });
  await phone.getText('Featherstonehaugh').last().scrollIntoViewIfNeeded();
  await captureState(phone, 'profile-long-name', 'WB 02 AK');

  await openRow(phone, 'Delete account');
  await captureBusyState(phone, 'profile-delete-busy', {
    label: 'Delete account',
    urlPattern: '**/drivers/me',
  });
  await captureState(phone, 'phone-entry-after-deletion', 'Send code');
});

test('Contact support, alerts and conflicts', async ({ phone, dispatch }) => {
  const { page } = phone;
  await phone.signIn();
  await phone.openTab('Profile');
  await openRow(phone, 'Contact support');
  await captureState(phone, 'contact-support-empty', 'Add a photo');
  await phone.getButton('Send message').click();
  await captureState(phone, 'contact-support-errors', 'Enter a subject.');
  await phone.getButton('Back').click();

  const trip = await dispatch.createTrip();
  await captureState(phone, 'alert-toast', 'New trip assigned');
  await phone.dismissToasts();
  await openTrip(phone, trip);
  await phone.getButton('Contact support about this trip').click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Side door sticks');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('The sliding door needs two tries to close since this morning.');
  await captureState(phone, 'contact-support', '61 / 1000');
  await captureDialog(phone, 'contact-support-discard', {
    openLabel: 'Back',
    closeLabel: 'Keep editing',
  });
  await captureDialog(phone, 'contact-support-photo-source', {
    openLabel: 'Add a photo',
    closeLabel: 'Take a photo',
  });
  await failNextRequest(page, '**/tickets/*/attachment');
  await captureBusyState(phone, 'contact-support-busy', {
    label: 'Send message',
    urlPattern: '**/tickets',
  });
  await captureState(phone, 'contact-support-photo-failed', 'the photo wasn’t');
  await phone.dismissToasts();
  await phone.getButton('Send message').click();
  await captureState(phone, 'contact-support-sent', 'Message sent');
  await phone.dismissToasts();

  await phone.callControl('setNetworkConnected', false);
  await phone.getButton('Accept').click();
  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await captureDialog(phone, 'profile-sign-out-unsent', { openLabel: 'Sign out' });
  await captureDialog(phone, 'profile-delete-unsent', { openLabel: 'Delete account' });
  await openTrip(phone, trip);
  await startOpenTrip(phone);
  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await captureDialog(phone, 'profile-during-trip', { openLabel: 'Sign out' });
  await openRow(phone, 'Tracking check');
  await phone.getButton('Send now').scrollIntoViewIfNeeded();
  await captureState(phone, 'tracking-check-offline', 'saved on this phone');
  await dispatch.cancelTrip(trip.id);
  await phone.callControl('setNetworkConnected', true);
  await captureState(phone, 'conflict-dialog', 'Dispatch cancelled this trip');
  await phone.getButton('Got it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

// React logs a render error, so this test has its own page, whose console is not checked.
test('missing support contacts and the recovery screen', async ({ page, server, previewUrl }) => {
  const phone = new PhonePage(page, server, previewUrl);
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.route(`${server.url}/config`, (route) => route.abort());
  await phone.signIn();
  await phone.openTab('Profile');
  await openRow(phone, 'Contact support');
  await captureState(phone, 'contact-support-no-contacts', 'Couldn’t load the support contacts');
  await phone.getButton('Back').click();

  await overrideResponseFields(page, `${server.url}/history?*`, { trips: [null] });
  await phone.openTab('History');
  await captureState(phone, 'recovery', 'Reload to carry on.');
});

test('saved data that cannot be opened at launch', async ({ phone }) => {
  await phone.signIn();
  await phone.callControl('setKeychainLocked', true);
  await phone.launch();
  await captureState(phone, 'storage-error', 'Couldn’t open your saved data');
});
