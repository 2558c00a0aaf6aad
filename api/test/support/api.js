import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { clientFor } from './client.js';
import { emptyStorage } from './database.js';
import { skipFirstStart } from './firstStart.js';

/**
 * Starts the real server in this process, once for a test file. Import server code only after this, as settings are read on import.
 * A fault that it logs fails the file, unless a test takes it out of `faults`.
 */
export const startApi = async (settings = {}) => {
  const storage = await emptyStorage();
  await skipFirstStart(storage.env);
  Object.assign(process.env, storage.env, settings);
  // With no mail server, invites are printed.
  console.log = () => {};
  const faults = [];
  console.error = (message) => /ExperimentalWarning/.test(message) || faults.push(message);
  const { startServer } = await import('../../src/server.js');
  const { issueCode } = await import('../../src/services/signIn/signInCodes.js');
  const { sql } = await import('../../src/db/connection.js');
  const { url, stop } = await startServer({ watchesClock: false });
  after(async () => {
    await stop().then(storage.remove);
    assert.deepEqual(faults, []);
  });

  const newCode = async (email) => (await issueCode(email, randomUUID())).code;
  const signIn = async (email) => {
    const code = await newCode(email);
    const { token, user } = await clientFor(url).post('/auth/verify', { email, code });
    return Object.assign(clientFor(url, token), { id: user.id, email });
  };
  return { url, sql, faults, newCode, signIn, anonymous: clientFor(url) };
};
