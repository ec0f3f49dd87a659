import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base, expect } from '@playwright/test';
import serveFiles from 'serve-handler';

import { createDispatchClient } from './support/apiClients';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './support/captureScreen';
import { collectConsoleProblems } from './support/consoleProblems';
import { previewDirectory } from './support/paths';
import { PhonePage } from './support/PhonePage';
import { startServer } from './support/startServer';

export { expect };

// Pages of one context share a window, in which only the front tab renders at full rate.
async function providePage(browser, viewport, provide) {
  const context = await browser.newContext({ viewport });
  const page = await context.newPage();
  const consoleProblems = collectConsoleProblems(page);
  await provide(page);
  await context.close();
  expect(consoleProblems, 'console warnings and errors').toEqual([]);
}

export const test = base.extend({
  serverEnvironment: [{}, { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const fileServer = createServer((request, response) =>
        serveFiles(request, response, { public: previewDirectory }),
      );
      await once(fileServer.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${fileServer.address().port}`);
      fileServer.close();
    },
    { scope: 'worker' },
  ],

  /** Each test has its own Go server and database. */
  server: async ({ previewUrl, serverEnvironment }, provide, testInfo) => {
    const server = await startServer({ PREVIEW_ORIGINS: previewUrl, ...serverEnvironment });
    try {
      await server.waitUntilReady();
      await provide(server);
    } finally {
      await server.stop();
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server log', { body: server.getLog() });
      }
    }
  },

  baseURL: ({ server }, provide) => provide(server.url),

  dispatch: async ({ server }, provide) => provide(await createDispatchClient(server)),

  phone: ({ browser, server, previewUrl }, provide) =>
    providePage(browser, PHONE_VIEWPORT, (page) =>
      provide(new PhonePage(page, server, previewUrl)),
    ),

  /** A blank desktop page, without a session. */
  desktop: ({ browser }, provide) => providePage(browser, DESKTOP_VIEWPORT, provide),

  /** A blank desktop page with the test dispatcher's session. */
  backOffice: async ({ desktop, dispatch }, provide) => {
    await desktop.context().addCookies((await dispatch.context.storageState()).cookies);
    await provide(desktop);
  },
});
