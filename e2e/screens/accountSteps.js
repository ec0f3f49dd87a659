import { expect } from '../fixtures';
import { capturePhoneScreen } from '../support/captureScreen';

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

export async function dismissToasts(phone) {
  // A toast may expire at any moment, so the clicks must not wait for it.
  await phone
    .getButton('Dismiss')
    .evaluateAll((buttons) => buttons.forEach((item) => item.click()));
}

export async function failNextRequest(page, urlPattern) {
  await page.route(urlPattern, (route) => route.abort(), { times: 1 });
}

/** Delays the next request to `urlPattern` until the returned function is called. */
export async function holdNextRequest(page, urlPattern) {
  let releaseRequest;
  const release = new Promise((resolve) => {
    releaseRequest = resolve;
  });
  await page.route(urlPattern, (route) => release.then(() => route.continue()), { times: 1 });
  return releaseRequest;
}

export async function openTrip(phone, trip) {
  await phone.openTab('Trips');
  await phone.page.getByTestId('trip-card').getByText(trip.pickup.label).last().click();
}
