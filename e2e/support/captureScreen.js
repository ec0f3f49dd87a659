import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { repositoryRoot } from './paths';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const PHONE_VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }, { width: 1024, height: 768 }];
const DESKTOP_VIEWPORTS = [DESKTOP_VIEWPORT, { width: 1024, height: 768 }];
const LAYOUT_DELAY_MS = 400;

async function expectNoSeriousViolation(page, name) {
  // Retried because text that is still fading in has too little contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
    expect(seriousViolations, `axe violations on ${name}`).toEqual([]);
  }).toPass({ timeout: 10_000 });
}

async function saveScreenshots(page, name, viewports) {
  const initialViewport = page.viewportSize();
  for (const { width, height } of viewports) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(repositoryRoot, 'screenshots', `${width}x${height}`, `${name}.png`),
    });
  }
  await page.setViewportSize(initialViewport);
}

async function captureScreen(page, name, viewports) {
  if (process.env.SAVE_SCREENSHOTS) await saveScreenshots(page, name, viewports);
  await expectNoSeriousViolation(page, name);
}

/** Scans the current screen with axe. Under `npm run screenshots`, also saves it at each size. */
export function capturePhoneScreen(page, name, viewports = PHONE_VIEWPORTS) {
  return captureScreen(page, `app-${name}`, viewports);
}

export function captureBackOfficeScreen(page, name) {
  return captureScreen(page, `backoffice-${name}`, DESKTOP_VIEWPORTS);
}
