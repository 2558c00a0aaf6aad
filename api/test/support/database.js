import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Set to a PostgreSQL server's address to test on it; each test file then gets a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Test options for a test that needs PostgreSQL, and for one that has nothing to do with it and so need not run twice. */
export const NEEDS_POSTGRES = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' };
export const EMBEDDED_ONLY = { skip: POSTGRES_URL ? 'runs without TEST_DATABASE_URL' : false };

export const queryPostgres = async (url, statement) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
};

const onServer = (statement) => queryPostgres(POSTGRES_URL, statement);

// PostgreSQL reads the machine's clock, so these come before its own two functions in a test's database.
const shareTestClock = (name) => {
  const shifted = (clock) => `
    CREATE FUNCTION test_clock.${clock}() RETURNS timestamptz
    RETURN pg_catalog.${clock}() + interval '${globalThis.clockAheadMs} milliseconds';`;
  return queryPostgres(
    new URL(name, POSTGRES_URL).href,
    `CREATE SCHEMA test_clock; ${shifted('now')} ${shifted('clock_timestamp')}
     ALTER DATABASE ${name} SET search_path = public, test_clock, pg_catalog`,
  );
};

/** The settings for a server with nothing in it, and a way to remove what it stores. */
export const emptyStorage = async ({ embedded = !POSTGRES_URL } = {}) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'putlog-test-'));
  const name = `putlog_test_${randomUUID().replaceAll('-', '')}`;
  if (!embedded) await onServer(`CREATE DATABASE ${name}`);
  if (!embedded && globalThis.clockAheadMs) await shareTestClock(name);
  return {
    env: {
      DATA_DIR: folder,
      DATABASE_URL: embedded ? '' : new URL(name, POSTGRES_URL).href,
      PORT: '0',
      HOST: '127.0.0.1',
      BACKUP_DIR: '',
      SMTP_URL: '',
      SENTRY_DSN: '',
    },
    remove: async () => {
      await rm(folder, { recursive: true, force: true });
      if (!embedded) await onServer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
};
