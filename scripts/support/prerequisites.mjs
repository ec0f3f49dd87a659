import { existsSync } from 'node:fs';
import which from 'which';

import { adminDatabaseUrl, runQuery } from './database.mjs';

const CREATE_ROLE_COMMAND = 'sudo -u postgres createuser -s "$(id -un)"';
const MACOS_BROWSER_PATHS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export function exitWithRemedy(cause, remedy) {
  console.error(`\n${cause}\n${remedy}\n`);
  process.exit(1);
}

export function findChromium() {
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [which.sync('chromium', { nothrow: true }), ...MACOS_BROWSER_PATHS];
  return candidatePaths.find((candidatePath) => candidatePath && existsSync(candidatePath));
}

export function checkChromium() {
  if (!findChromium()) {
    exitWithRemedy(
      'Chromium was not found.',
      'Install it (Debian: sudo apt-get install chromium), or set CHROMIUM_PATH to its executable.',
    );
  }
}

export function checkGo() {
  if (!which.sync('go', { nothrow: true })) {
    exitWithRemedy('Go was not found on PATH.', 'Install Go 1.26 or later: https://go.dev/dl/');
  }
}

function getConnectionRemedy(error) {
  // SQLSTATE class 28 is "invalid authorization specification".
  if (error.code?.startsWith('28')) {
    return `Create your role with: ${CREATE_ROLE_COMMAND}\nOr set DATABASE_URL to a superuser's address.`;
  }
  return (
    'Start it (Debian: sudo service postgresql start; Homebrew: brew services start postgresql),\n' +
    'or set DATABASE_URL, such as postgres://user:password@localhost:5432/postgres.'
  );
}

export async function checkPostgres() {
  const [role] = await runQuery(
    adminDatabaseUrl,
    'SELECT rolname, rolsuper FROM pg_roles WHERE rolname = current_user',
  ).catch((error) =>
    exitWithRemedy(
      `Cannot connect to PostgreSQL: ${error.message || error.code}`,
      getConnectionRemedy(error),
    ),
  );
  if (!role.rolsuper) {
    exitWithRemedy(
      `The PostgreSQL role "${role.rolname}" is not a superuser, so it cannot create the development and test databases.`,
      `Run: sudo -u postgres psql -c 'ALTER ROLE "${role.rolname}" SUPERUSER'`,
    );
  }
}
