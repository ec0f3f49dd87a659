import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

export const adminDatabaseUrl = process.env.DATABASE_URL || 'postgres:///postgres';

// For a URL without a host or user, psql and the server use the local socket and the OS user.
pg.defaults.host = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
pg.defaults.user = userInfo().username;

export async function runQuery(databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name) {
  const rows = await runQuery(adminDatabaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await runQuery(adminDatabaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  const url = new URL(adminDatabaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name) {
  await runQuery(adminDatabaseUrl, `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
