import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Set to a PostgreSQL server's address to test on it; each test file then gets a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const onServer = async (statement) => {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** The settings for a server with nothing in it, and a way to remove what it stores. */
export const emptyStorage = async ({ embedded = !POSTGRES_URL } = {}) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'putlog-test-'));
  const name = `putlog_test_${randomUUID().replaceAll('-', '')}`;
  if (!embedded) await onServer(`CREATE DATABASE ${name}`);
  return {
    env: {
      DATA_DIR: folder,
      DATABASE_URL: embedded ? '' : new URL(name, POSTGRES_URL).href,
      PORT: '0',
      HOST: '127.0.0.1',
      SMTP_URL: '',
      SENTRY_DSN: '',
    },
    remove: async () => {
      await rm(folder, { recursive: true, force: true });
      if (!embedded) await onServer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
};
