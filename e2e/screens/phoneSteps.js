import { expect } from '../fixtures';
import { capturePhoneScreen } from '../support/captureScreen';
import { holdNextRequest } from '../support/requests';

/** Captures the screen once `expectedText` shows that it is in the state `name`. */
export async function captureState(phone, name, expectedText) {
  await expect(phone.getText(expectedText).first()).toBeVisible();
  await capturePhoneScreen(phone.page, name);
}

export async function captureDialog(phone, name, { openLabel, closeLabel = 'Cancel' }) {
  await phone.page.getByRole('button', { name: openLabel }).click();
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await capturePhoneScreen(phone.page, name);
  await phone.getButton(closeLabel).click();
}

export async function startOpenTrip(phone) {
  await phone.getButton('Start trip').click();
  await expect(phone.getButton('Complete trip')).toBeVisible();
}

/** Presses the button `label`, and captures it while its request to `urlPattern` is pending. */
export async function captureBusyState(phone, name, { label, urlPattern }) {
  const button = phone.getButton(label);
  const releaseRequest = await holdNextRequest(phone.page, urlPattern);
  await button.click();
  await expect(button).toHaveAttribute('aria-busy', 'true');
  await capturePhoneScreen(phone.page, name);
  releaseRequest();
}

export async function openTrip(phone, trip) {
  await phone.openTab('Trips');
  await phone.page.getByTestId('trip-card').getByText(trip.pickup.label).last().click();
}
