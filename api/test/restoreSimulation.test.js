// Firms work, correct hours and pay, while their server is backed up and restored at random, by the real commands.
// Each admin answers from the firm's own payroll records. ROUNDS is the number of restores, and SEED picks another story.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sum } from '../../rules/basics/collections.js';
import { addDays, MINUTE, toInstant, toMs } from '../../rules/basics/time.js';
import { EMBEDDED_ONLY } from './support/database.js';
import { approve, emptyFirm } from './support/firm.js';
import { at, edit, MONDAY } from './support/hours.js';
import { callersAt, freshInstall, killedAtRename, spawnCommand } from './support/process.js';

const ROUNDS = Number(process.env.ROUNDS ?? 2);
// This story loses two runs at once, kills a restore between its renames, and restores a backup made before any answer.
const SEED = Number(process.env.SEED ?? 124);
const FIRMS = 4;
const PENCE_A_MINUTE = 50;

const stepsOf = (...names) => fc.array(fc.constantFrom(...names), { minLength: 1, maxLength: 4 });
const eachFirm = (steps) => fc.array(steps, { minLength: FIRMS, maxLength: FIRMS });
const anyWork = eachFirm(stepsOf('workAndPay', 'workAndPay', 'correctAndPay', 'work', 'remakeOne', 'answer'));

const anyRound = fc.record({
  beforeBackup: anyWork,
  afterBackup: anyWork,
  backupsAgo: fc.oneof(fc.constant(0), fc.nat(5)),
  interruption: fc.oneof(
    fc.constant(null),
    fc.record({ signal: fc.constantFrom('SIGINT', 'SIGKILL'), afterMs: fc.nat(4000) }),
    fc.record({ rename: fc.integer({ min: 1, max: 3 }) }),
  ),
});

/** A firm with one worker. `shifts` has the true minutes of each day, and `paid` the runs that really went to the bank. */
class Firm {
  shifts = [];
  paid = [];

  static async on(server) {
    const { admin, addJob } = await emptyFirm(server);
    const worker = await admin.post('/users', { name: 'Will', role: 'worker', hourly_rate_pence: 60 * PENCE_A_MINUTE });
    return Object.assign(new Firm(), { admin, worker, job: await addJob('Mill Lane') });
  }

  /** Enters again whatever a restore has lost of `shifts`. */
  async enter(shifts) {
    const { admin, worker, job } = this;
    const entries = await admin.get(`/clock-entries?user_id=${worker.id}&limit=200`);
    for (const [day, minutes] of shifts.entries()) {
      const date = addDays(MONDAY, day);
      const times = { in_at: at('08:00', date), out_at: toInstant(toMs(at('08:00', date)) + minutes * MINUTE) };
      const shift = { id: randomUUID(), user_id: worker.id, job_id: job.id, reason: 'From the paper sheet', ...times };
      const entry = entries.find((each) => each.work_date === date);
      if (!entry) await approve(admin, await admin.post('/clock-entries', shift));
      else if (entry.minutes !== minutes) await edit(admin, entry, times);
    }
  }

  work() {
    this.shifts.push(480);
  }

  /** It is tried whether or not the admin has answered. */
  async pay() {
    const run = { id: randomUUID(), to: addDays(MONDAY, this.shifts.length - 1) };
    await this.enter(this.shifts);
    const { data, error } = await this.admin.try.post('/pay-runs', run);
    if (/restored from a backup/.test(error)) return false;
    if (data) this.paid.push({ ...run, pence: data.pay_pence, madeAt: data.created_at, shifts: [...this.shifts] });
    else assert.match(error, /already in a pay run/);
    assert.equal(
      sum(this.paid, ({ pence }) => pence),
      sum(this.shifts, (minutes) => minutes * PENCE_A_MINUTE),
    );
    return true;
  }

  workAndPay() {
    this.work();
    return this.pay();
  }

  correctAndPay() {
    if (this.shifts.at(-1) > 60) this.shifts[this.shifts.length - 1] -= 60;
    return this.pay();
  }

  runs() {
    return this.admin.get('/pay-runs?limit=200');
  }

  /** Makes the oldest lost run again, if Home asks and there is one since the time that it gives. */
  async remakeOne() {
    const { restored_from: from, restore_checked: checked } = await this.admin.get('/company');
    const known = (await this.runs()).map(({ id }) => id);
    const lost = !checked && this.paid.find(({ id, madeAt }) => madeAt > from && !known.includes(id));
    if (!lost) return false;
    await this.enter(lost.shifts);
    await this.admin.post('/pay-runs', { id: lost.id, to: lost.to, already_paid: true, lost_pence: lost.pence });
    return true;
  }

  async answer() {
    while (await this.remakeOne());
    await this.admin.post('/company/restore-checked');
  }
}

/** Resolves with whether the command got to its end. */
const restore = async (install, file, { rename, signal, afterMs }) => {
  const env = { ...install.env, ...(rename && killedAtRename(rename)) };
  const command = spawnCommand(env, { args: ['restore', '--replace', file] });
  if (signal) await Promise.race([sleep(afterMs), command.closed]).then(() => command.stop(signal));
  const [status] = await command.closed;
  assert.notEqual(status, 1, command.output());
  return status === 0;
};

test(`through ${ROUNDS} random restores, every hour is paid once (SEED=${SEED})`, EMBEDDED_ONLY, async (t) => {
  const install = await freshInstall(t);
  let server = await install.start();
  const firms = [];
  while (firms.length < FIRMS) firms.push(await Firm.on(server));
  const play = async (steps) => {
    for (const [index, firm] of firms.entries()) for (const step of steps[index]) await firm[step]();
  };
  const stateOf = async () => ({
    ...(await firms[0].admin.get('/server/last-restore')),
    runs: await Promise.all(firms.map((firm) => firm.runs())),
  });
  await play(firms.map(() => ['work']));

  const backups = [];
  for (const round of fc.sample(anyRound, { seed: SEED, numRuns: ROUNDS, unbiased: true })) {
    await play(round.beforeBackup);
    backups.unshift({ file: install.pathOf(`${backups.length}.backup`), ...(await stateOf()) });
    assert.equal((await install.run('backup', backups[0].file)).status, 0);
    await play(round.afterBackup);

    const [before, backup] = [await stateOf(), backups[round.backupsAgo % backups.length]];
    await server.stop('SIGKILL');
    const isFinished = await restore(install, backup.file, round.interruption ?? {});
    server = await install.startAsItIs();
    for (const firm of firms) [firm.admin] = callersAt(server, firm.admin);
    const after = await stateOf();
    const isRestored = isFinished || after.restored_at !== before.restored_at;
    assert.deepEqual(after.runs, (isRestored ? backup : before).runs);
    assert.ok(!readdirSync(install.pathOf()).includes('database.draft'));
  }

  for (const firm of firms) {
    await firm.answer();
    assert.equal(await firm.workAndPay(), true);
  }
});
