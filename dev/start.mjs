// Runs `npm run dev`: the dev server, Metro for a phone, the browser preview and the back office.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import getPort from 'get-port';

import { ensureDatabase } from '../scripts/support/database.mjs';
import { checkGo, checkPostgres, exitWithRemedy } from '../scripts/support/prerequisites.mjs';

const PORTS = { server: 8080, metro: 8081, preview: 8082, backOffice: 5173 };
const SERVER_BINARY_PATH = path.resolve('server/bin/amberline-dev');
const TEST_LOGINS_PATH = path.resolve('dev/testLogins.json');

const devHost = process.env.DEV_HOST;
const apiUrl = `http://${devHost ?? 'localhost'}:${PORTS.server}`;
const previewUrl = `http://localhost:${PORTS.preview}`;
const backOfficeUrl = `http://localhost:${PORTS.backOffice}/backoffice/`;

async function checkPorts() {
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
      exitWithRemedy(
        `Port ${port} (${name}) is in use.`,
        `Stop the process that \`lsof -i :${port}\` lists.`,
      );
    }
  }
}

function buildServer() {
  if (!existsSync(SERVER_BINARY_PATH)) {
    console.log('Compiling the server and the app. The first start takes a few minutes.');
  }
  const { status } = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY_PATH, './dev'], {
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function getCommands(databaseUrl) {
  const previewOrigins = ['localhost', '127.0.0.1'].map(
    (host) => `http://${host}:${PORTS.preview}`,
  );
  const expoEnvironment = { EXPO_OFFLINE: '1', BROWSER: 'none' };
  return [
    {
      name: 'server',
      command: JSON.stringify(SERVER_BINARY_PATH),
      env: {
        DATABASE_URL: databaseUrl,
        HTTP_ADDR: `${devHost ? '0.0.0.0' : '127.0.0.1'}:${PORTS.server}`,
        PREVIEW_ORIGINS: previewOrigins.join(','),
        TEST_LOGINS_FILE: TEST_LOGINS_PATH,
        TIME_ZONE: process.env.TIME_ZONE ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
    },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${PORTS.metro} ${devHost ? '--lan' : '--localhost'}`,
      env: {
        ...expoEnvironment,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: devHost,
      },
    },
    {
      name: 'preview',
      command: `expo start dev --web --localhost --port ${PORTS.preview}`,
      env: expoEnvironment,
    },
    {
      name: 'backoffice',
      command: `vite backoffice --port ${PORTS.backOffice} --strictPort --logLevel warn`,
      env: { API_PROXY_TARGET: `http://127.0.0.1:${PORTS.server}` },
    },
  ];
}

async function fetchWhenListening(url) {
  for (;;) {
    try {
      return await (await fetch(url)).text();
    } catch {
      await sleep(250);
    }
  }
}

async function waitUntilReady() {
  const [previewHtml] = await Promise.all(
    [previewUrl, backOfficeUrl, `http://127.0.0.1:${PORTS.server}/healthz`].map(fetchWhenListening),
  );
  // Metro compiles on request; this one makes the preview open at once.
  const [, bundlePath] = previewHtml.match(/<script src="([^"]+)"/);
  await fetchWhenListening(new URL(bundlePath, previewUrl));
}

function printSummary() {
  const { driver, dispatcher } = JSON.parse(readFileSync(TEST_LOGINS_PATH, 'utf8'));
  console.log(`
Amberline is running. Ctrl-C stops it.

  Driver app preview  ${previewUrl}
  Back office         ${backOfficeUrl}
  Server              ${apiUrl}
  Metro for a phone   http://${devHost ?? 'localhost'}:${PORTS.metro}

  Test driver         ${driver.phone} (the preview's panel shows the SMS code)
  Test dispatcher     ${dispatcher.email} / ${dispatcher.password}
`);
}

checkGo();
await checkPostgres();
await checkPorts();
buildServer();

const { result } = concurrently(getCommands(await ensureDatabase('amberline_dev')), {
  prefix: 'name',
  prefixColors: 'auto',
  killOthersOn: ['success', 'failure'],
});
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await waitUntilReady();
printSummary();
