// Starts from what a gang really did, and checks the hours against it. WEEKS and SEED change how many weeks run, and which.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import fc from 'fast-check';
import { chunks } from '../../rules/basics/collections.js';
import { addDays } from '../../rules/basics/time.js';
import { isException } from '../../rules/hours/flags.js';
import { totalMinutes } from '../../rules/hours/shifts.js';
import { startApi } from './support/api.js';
import { firmWithGangOfThree } from './support/firm.js';
import { aWeek, playWeek } from './support/gangWeek.js';

const WEEKS = Number(process.env.WEEKS ?? 20);
const SEED = Number(process.env.SEED ?? 1);
// A fresh firm this often keeps each person under the limit on calls.
const PER_FIRM = 20;
const TAPS_APART = 5;

const api = await startApi();

const newWorld = async () => {
  const { firm, mate, gang } = await firmWithGangOfThree(api);
  const jobs = [await firm.addJob('First', gang), await firm.addJob('Second', gang), await firm.addJob('Third', gang)];
  return { ...firm, mate, jobs };
};

const judge = (truth, entries) => {
  const own = entries.filter((entry) => entry.user_id === truth.person.id && entry.work_date === truth.date);
  const shifts = own.filter((entry) => entry.status !== 'rejected');
  const isRight =
    Math.abs(totalMinutes(shifts) - truth.minutes) <= TAPS_APART &&
    shifts.every((entry) => entry.out_at) &&
    String(shifts.map((entry) => entry.job_id)) === String(truth.jobIds);
  return {
    isRight,
    isFlagged: own.some(isException),
    about: JSON.stringify({ ...truth, person: truth.person.id, own }),
  };
};

for (const mistakes of [true, false]) {
  describe(
    `${WEEKS / 2} weeks ${mistakes ? 'with mistakes: every day is right or flagged' : 'with no mistakes: every day is right and clean'}`,
    { concurrency: 3 },
    () => {
      const days = [];
      after(() => console.info(`Days flagged: ${days.filter((day) => day.isFlagged).length} of ${days.length}`));

      for (const [batch, weeks] of chunks(Array.from({ length: WEEKS / 2 }), PER_FIRM).entries()) {
        const seed = SEED * 100_000 + batch;
        test(`seed ${seed}`, async () => {
          const world = await newWorld();
          // Across the October clock change and the new year.
          for (const [index, week] of fc.sample(aWeek(mistakes), { seed, numRuns: weeks.length }).entries()) {
            const monday = addDays('2025-10-06', 7 * index);
            const truths = await playWeek(world, monday, week);
            const { entries } = await world.admin.get(`/timesheets?week=${monday}`);
            for (const day of truths.map((truth) => judge(truth, entries))) {
              assert.ok(mistakes ? day.isRight || day.isFlagged : day.isRight && !day.isFlagged, day.about);
              days.push(day);
            }
          }
          assert.ok(!mistakes || days.some((day) => !day.isRight), 'The mistakes must spoil some days.');
        });
      }
    },
  );
}
