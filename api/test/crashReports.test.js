import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { hostname } from 'node:os';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startApi } from './support/api.js';
import { emptyFirm } from './support/firm.js';
import { startSentry } from './support/sentry.js';

const OPTIONS = { timeout: 60_000 };
const FAULTS = new URL('../src/services/plumbing/faults.js', import.meta.url);

const sentry = await startSentry();
const api = await startApi({ SENTRY_DSN: sentry.dsn });

test('an unhandled error is reported without its message, and still stops the server', OPTIONS, async (t) => {
  for (const crash of [
    `setTimeout(() => { throw new TypeError('Piotr') })`,
    `Promise.reject(new TypeError('Piotr'))`,
  ]) {
    const listener = await startSentry();
    t.after(listener.stop);
    const env = { ...process.env, SENTRY_DSN: listener.dsn };
    const run = promisify(execFile)(
      process.execPath,
      ['-e', `import('${FAULTS}').then(() => { ${crash}; setInterval(Date.now, 1000); })`],
      { env },
    );
    await assert.rejects(run, { code: 1, stderr: /TypeError: Piotr/ });
    assert.equal((await listener.events(1))[0].exception.values[0].type, 'TypeError');
    assert.doesNotMatch(listener.received(), /Piotr/);
  }
});

test(
  'a fault is reported with its route and stack and nothing personal, and a dead Sentry changes nothing',
  OPTIONS,
  async (t) => {
    t.after(sentry.stop);
    const logged = t.mock.method(console, 'error', () => {});
    const { admin } = await emptyFirm(api);
    await api.sql(`
    CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE EXCEPTION 'Cannot store %', NEW; END $$;
    CREATE TRIGGER fail BEFORE INSERT ON jobs FOR EACH ROW EXECUTE FUNCTION fail()`);
    const addJob = () =>
      admin.try.post('/jobs', {
        client_name: 'Mrs Okafor',
        site_address: 'Mill Lane',
        site_lat: 53.48081,
        site_lng: -2.24261,
      });

    assert.equal((await admin.try.post('/jobs', {})).status, 422);
    assert.equal((await addJob()).status, 500);
    const events = await sentry.events(1);
    assert.deepEqual(
      events.map((event) => event.tags),
      [{ where: 'POST /jobs', code: 'P0001' }],
    );
    assert.ok(events[0].exception.values[0].stacktrace.frames.some((frame) => frame.filename.endsWith('store.js')));
    assert.match(logged.mock.calls[0].arguments[0], /Mrs Okafor/);
    for (const secret of ['Okafor', 'Mill Lane', '53.48081', admin.token, admin.email, admin.id, `"${hostname()}"`])
      assert.ok(!sentry.received().includes(secret), secret);

    sentry.stop();
    assert.equal((await addJob()).status, 500);
    assert.equal((await admin.get('/me')).id, admin.id);
  },
);
