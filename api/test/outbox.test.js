// The phone's outbox, one rule at a time, against the real API.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { withLocalTaps } from '../../app/src/services/outbox/localEntries.js';
import { toMs } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { smallFirm } from './support/firm.js';
import { SimulatedPhone } from './support/simulatedPhone.js';

const api = await startApi();
const at = (time) => toMs(`2026-06-08T${time}+01:00`);
const states = (phone) => phone.items.map((item) => `${item.kind} ${item.state}`);
const shown = (phone) => withLocalTaps([], 0, phone.outbox.getSnapshot());
const times = (count, fault) => Array(count).fill(fault);

const offlineDay = async (jobOf = (firm) => firm.job) => {
  const firm = await smallFirm(api);
  const [phone, job] = [new SimulatedPhone(firm.worker), await jobOf(firm)];
  await phone.tap(firm.worker, job, at('07:30'), {});
  await phone.tap(firm.worker, job, at('16:00'), {});
  return { firm, phone };
};

test('a day offline is paid from the taps, not from the sync', async () => {
  const { firm, phone } = await offlineDay();
  assert.deepEqual(
    shown(phone).map((entry) => [entry.pending, entry.minutes]),
    [[true, 510]],
  );
  phone.restart();
  await phone.sync();
  const [entry] = await firm.worker.get('/clock-entries');
  assert.deepEqual([entry.minutes, entry.status, entry.flags], [510, 'submitted', ['no_location']]);
  assert.deepEqual(
    shown(phone).map((each) => [each.id, each.pending, each.status]),
    [[entry.id, undefined, 'submitted']],
  );
});

test('being offline or signed out uses up no attempts', async () => {
  const { phone } = await offlineDay();
  await phone.sync([...times(8, 'lostRequest'), ...times(8, 'signedOut')]);
  assert.deepEqual(
    phone.items.map((item) => [item.state, item.attempts]),
    times(2, ['pending', 0]),
  );
});

for (const fault of ['captivePortal', 'proxyRefusal', 'serverError', 'tooMany']) {
  test(`${fault}: failed after five attempts, never refused, and sent on a retry`, async () => {
    const { firm, phone } = await offlineDay();
    await phone.sync(times(4, fault));
    assert.deepEqual(states(phone), ['clock_in pending', 'clock_out pending']);
    await phone.sync([fault]);
    assert.deepEqual(states(phone), ['clock_in failed', 'clock_out pending']);
    await phone.sync();
    assert.deepEqual([phone.items, (await firm.worker.get('/clock-entries')).length], [[], 1]);
  });
}

test('a refused clock-in stays as not accepted, with its clock-out and the server’s reason', async () => {
  const { phone } = await offlineDay((firm) => firm.addJob('Not theirs'));
  await phone.sync();
  assert.deepEqual(states(phone), ['clock_in refused', 'clock_out refused']);
  assert.match(phone.items[0].error, /not assigned/);
  assert.deepEqual(
    shown(phone).map((entry) => [entry.not_accepted, entry.minutes]),
    [[true, 510]],
  );
});

test('one person’s stuck entry does not hold up another’s', async () => {
  const firm = await smallFirm(api);
  const phone = new SimulatedPhone(firm.supervisor);
  await phone.tap(firm.worker, firm.job, at('07:30'), {});
  await phone.tap(firm.supervisor, firm.job, at('07:31'), {});
  await phone.sync(['serverError', 'fine']);
  assert.deepEqual(
    phone.items.map((item) => item.label.user_id),
    [firm.worker.id],
  );
});

test('a tap that cannot be stored throws, and is not shown as saved', async () => {
  const firm = await smallFirm(api);
  const phone = new SimulatedPhone(firm.worker);
  phone.stored.set = () => assert.fail('Storage is full');
  await assert.rejects(phone.tap(firm.worker, firm.job, at('07:30'), {}), /Storage is full/);
  assert.deepEqual(phone.items, []);
});

test('an outbox stored in format 1 opens and is sent', async () => {
  const firm = await smallFirm(api);
  const phone = new SimulatedPhone(firm.worker);
  const fixture = readFileSync(new URL('./fixtures/outbox-1.json', import.meta.url), 'utf8');
  phone.stored.set('outbox', fixture.replaceAll('THE-WORKER', firm.worker.id).replaceAll('THE-JOB', firm.job.id));
  phone.restart();
  await phone.sync();
  const [entry] = await firm.worker.get('/clock-entries');
  assert.deepEqual([entry.minutes, entry.note, entry.in_lat], [480, 'Van was late', 53.8]);
  assert.deepEqual(states(phone), ['clock_in refused']);
  assert.equal(shown(phone).length, 3);
});
