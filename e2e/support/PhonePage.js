import { expect } from '@playwright/test';

import { createRouteFixes, FIX_INTERVAL_MS } from '../../dev/simulation/routeFixes';
import testLogins from '../../dev/testLogins.json';

export const TEST_PIN = '2580';

/** Operates the driver app through its screens, and the simulated phone through its controls. */
export class PhonePage {
  constructor(page, server, previewUrl) {
    this.page = page;
    this.server = server;
    this.url = `${previewUrl}/?${new URLSearchParams({ phone: '', apiUrl: server.url })}`;
  }

  /** Storage persists, so a second call is a cold start. */
  async launch() {
    await this.page.goto(this.url);
  }

  /** Covered screens stay mounted, so a locator has to select the visible match. */
  getText(text, options) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async dismissToasts() {
    // A toast may expire at any moment, so the clicks must not wait for it.
    await this.getButton('Dismiss').evaluateAll((buttons) =>
      buttons.forEach((item) => item.click()),
    );
  }

  /** Calls a method of the simulated phone's controls, such as setNetworkConnected. */
  async callControl(name, value) {
    await this.page.evaluate((call) => window.simulatedPhone[call.name](call.value), {
      name,
      value,
    });
  }

  /** A return to the foreground makes the app send its queue and fetch its trips at once. */
  async returnToForeground() {
    await this.callControl('setForeground', false);
    await this.callControl('setForeground', true);
  }

  getDeviceState() {
    return this.page.evaluate(() => window.simulatedPhone.store.getState());
  }

  async enterPhoneAndCode(phone) {
    await this.page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
    await this.getButton('Send code').click();
    await expect(this.getText('Enter your code')).toBeVisible();
    await this.page
      .getByRole('textbox', { name: /code/i })
      .fill(await this.server.getLatestCode(phone));
    await this.getButton('Verify').click();
  }

  async fillRegistration({ name, plate, seats }) {
    await this.page.getByRole('textbox', { name: 'Full name' }).fill(name);
    await this.page.getByRole('textbox', { name: 'Vehicle plate' }).fill(plate);
    await this.page.getByRole('textbox', { name: 'Vehicle seats' }).fill(String(seats));
    await this.page.getByRole('checkbox').click();
  }

  async enterPin(pin = TEST_PIN) {
    for (const digit of pin) await this.getButton(digit).click();
  }

  async createPin() {
    await expect(this.getText(/(Create|Choose) .*PIN/).first()).toBeVisible();
    await this.enterPin();
    await expect(this.getText(/(Confirm|Repeat).*PIN|again/).first()).toBeVisible();
    await this.enterPin();
  }

  /** Launches the app and ends on the connected Dashboard. */
  async signIn({ phone = testLogins.driver.phone, locationPermission = 'always' } = {}) {
    await this.launch();
    await this.callControl('setLocationPermission', locationPermission);
    await this.enterPhoneAndCode(phone);
    await this.createPin();
    await expect(this.getText('Connected').first()).toBeVisible();
  }

  /** Accepts and starts an assigned trip, and ends on Active trip. */
  async startTrip(trip) {
    await this.openTab('Trips');
    await this.page.getByTestId('trip-list').getByText(trip.pickup.label).first().click();
    await this.getButton('Accept').click();
    await this.getButton('Start trip').click();
    await expect(this.getButton('Complete trip')).toBeVisible();
  }

  /** Delivers a part of the trip's route at once, as a drive that ends now. Returns the fixes. */
  async driveRoute(trip, { fromFraction = 0, toFraction = 1 } = {}) {
    const routeFixes = createRouteFixes(trip);
    this.driveStartedAt ??= Date.now() - routeFixes.length * FIX_INTERVAL_MS;
    const fixes = routeFixes
      .map((fix, index) => ({ ...fix, timestamp: this.driveStartedAt + index * FIX_INTERVAL_MS }))
      .slice(
        Math.round(routeFixes.length * fromFraction),
        Math.round(routeFixes.length * toFraction),
      );
    await this.callControl('emitFixes', fixes);
    return fixes;
  }
}
