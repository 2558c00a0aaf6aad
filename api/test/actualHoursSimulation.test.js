// Starts from what a gang really did, and checks the hours against it. WEEKS and SEED change how many weeks run, and which.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import fc from 'fast-check';
import { chunks } from '../../rules/basics/collections.js';
import { addDays } from '../../rules/basics/time.js';
import { isClean, isException } from '../../rules/hours/flags.js';
import { totalMinutes } from '../../rules/hours/shifts.js';
import { startApi } from './support/api.js';
import { firmWithGangOfThree } from './support/firm.js';
import { aWeek, playWeek } from './support/gangWeek.js';

const WEEKS = Number(process.env.WEEKS ?? 12);
const SEED = Number(process.env.SEED ?? 1);
// A fresh firm this often keeps each person under the limit on calls.
const PER_FIRM = 20;

const api = await startApi();

const newWorld = async (isAtNight) => {
  const { firm, mate, gang } = await firmWithGangOfThree(api);
  const jobs = [];
  for (const site of ['First', 'Second', 'Third']) {
    jobs.push({ ...(await firm.addJob(site)), isAtNight });
    await firm.admin.post('/assignments', {
      gang_id: gang.id,
      job_id: jobs.at(-1).id,
      from: '2020-01-01',
      start_time: isAtNight ? '20:00' : null,
    });
  }
  return { ...firm, mate, jobs };
};

const judge = (truth, entries) => {
  const own = entries.filter((entry) => entry.user_id === truth.person.id && entry.work_date === truth.date);
  const shifts = own.filter((entry) => entry.status !== 'rejected');
  const isRight =
    Math.abs(totalMinutes(shifts) - truth.minutes) <= truth.tapsApart &&
    shifts.every((entry) => entry.out_at) &&
    String(shifts.map((entry) => entry.job_id)) === String(truth.jobIds);
  return {
    isRight,
    isFlagged: own.some(isException),
    about: JSON.stringify({ ...truth, person: truth.person.id, own }),
  };
};

/** Approves what is clean, the last first. No approval may change any entry's minutes or flags. */
const approveClean = async ({ admin }, monday, entries) => {
  const versions = entries
    .filter(isClean)
    .map(({ id, version }) => ({ id, version }))
    .reverse();
  assert.deepEqual((await admin.post('/timesheets/approve', { entries: versions })).refused, []);
  const standing = (some) => some.map(({ id, minutes, flags, late_tap: isLate }) => [id, minutes, flags, isLate]);
  assert.deepEqual(standing((await admin.get(`/timesheets?week=${monday}`)).entries), standing(entries));
};

const EACH = Math.ceil(WEEKS / 3);

for (const [mistakes, isAtNight] of [
  [true, false],
  [false, false],
  [false, true],
]) {
  describe(
    `${EACH} weeks of ${isAtNight ? 'nights' : 'days'} ${mistakes ? 'with mistakes: every day is right or flagged' : 'with no mistakes: every day is right and clean'}`,
    { concurrency: 3 },
    () => {
      const days = [];
      after(() => console.info(`Days flagged: ${days.filter((day) => day.isFlagged).length} of ${days.length}`));

      for (const [batch, weeks] of chunks(Array.from({ length: EACH }), PER_FIRM).entries()) {
        const seed = SEED * 100_000 + batch;
        test(`seed ${seed}`, async () => {
          const world = await newWorld(isAtNight);
          // Across the October clock change and the new year.
          for (const [index, week] of fc.sample(aWeek(mistakes), { seed, numRuns: weeks.length }).entries()) {
            const monday = addDays('2025-10-06', 7 * index);
            const truths = await playWeek(world, monday, week);
            const { entries } = await world.admin.get(`/timesheets?week=${monday}`);
            for (const day of truths.map((truth) => judge(truth, entries))) {
              assert.ok(mistakes ? day.isRight || day.isFlagged : day.isRight && !day.isFlagged, day.about);
              days.push(day);
            }
            await approveClean(world, monday, entries);
          }
          assert.ok(!mistakes || days.some((day) => !day.isRight), 'The mistakes must spoil some days.');
        });
      }
    },
  );
}
