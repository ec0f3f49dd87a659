import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { expect } from '@playwright/test';
import getPort from 'get-port';

import { backOfficeDirectory, repositoryRoot, serverBinaryPath } from './paths';

/** Starts the Go dev server on a free port and a new database. */
export async function startServer(environment) {
  const { dropDatabase, ensureDatabase, runQuery } =
    await import('../../scripts/support/database.mjs');
  const databaseName = `amberline_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const url = `http://${address}`;

  const child = spawn(serverBinaryPath, {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      REDIS_URL: undefined,
      HTTP_ADDR: address,
      TIME_ZONE: 'UTC',
      BACKOFFICE_DIR: backOfficeDirectory,
      TEST_LOGINS_FILE: path.join(repositoryRoot, 'dev/testLogins.json'),
      ...environment,
    },
  });
  const exited = once(child, 'exit');
  const hasExited = () => child.exitCode !== null;
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  child.stderr.on('data', (chunk) => (log += chunk));

  return {
    url,
    getLog: () => log,
    runQuery: (sql, values) => runQuery(databaseUrl, sql, values),
    async waitUntilReady() {
      await expect(() => hasExited() || fetch(`${url}/healthz`)).toPass({ intervals: [50] });
      if (hasExited()) throw new Error(`The server exited with code ${child.exitCode}:\n${log}`);
    },
    async getLatestCode(phone) {
      const { messages } = await (await fetch(`${url}/dev/sms`)).json();
      return messages.find((message) => message.to === phone).text.match(/\d{6}/)[0];
    },
    async resetRateLimits() {
      await fetch(`${url}/dev/rate-limits/reset`, { method: 'POST' });
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await dropDatabase(databaseName);
    },
  };
}
