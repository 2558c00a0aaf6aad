import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { approve, workShift } from './firm.js';

// A winter week, so London time is UTC.
export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [3, 4, 5, 6, 7].map((day) => `2025-02-0${day}`);

export const at = (time, date = MONDAY) => new Date(`${date}T${time}Z`).toISOString();

export const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

export const tap = (job, inAt, more) => ({ id: randomUUID(), job_id: job?.id, in_at: inAt, ...more });

export const clockOut = (who, entry, outAt, more) =>
  who.post(`/clock-entries/${entry.id}/clock-out`, { out_at: outAt, ...more });

/** 08:00 to 16:00. */
export const workDay = (who, job, date = MONDAY, more = {}) =>
  workShift(who, job, at('08:00', date), at('16:00', date), more);

export const approvedDay = async (firm, date, who = firm.worker) =>
  approve(firm.admin, await workDay(who, firm.job, date));

export const reread = (who, entry) => who.get(`/clock-entries/${entry.id}`);

export const historyOf = (who, record) => who.get(`/audit-events?entity_id=${record.id}`);

export const reject = (who, entry, reason = 'Wrong times') =>
  who.post(`/clock-entries/${entry.id}/reject`, { version: entry.version, reason });

export const edit = (who, entry, change) =>
  who.patch(`/clock-entries/${entry.id}`, { version: entry.version, reason: 'Checked on site', ...change });

export const labourOn = async (who, job) => (await who.get(`/jobs/${job.id}/profitability`)).labour_pence;

export const readCsv = async (who, path) => parse(await who.get(path), { bom: true, columns: true });

/** A second gang, with its own supervisor, worker and job. */
export const addSecondGang = async (firm, moreMemberIds = []) => {
  const supervisor = await firm.addPerson('Bea Boss', 'supervisor');
  const worker = await firm.addPerson('Ben Board', 'worker');
  const gang = await firm.admin.post('/gangs', {
    name: 'Gang B',
    supervisor_id: supervisor.id,
    member_ids: [worker.id, ...moreMemberIds],
  });
  return { supervisor, worker, gang, job: await firm.addJob('Quay Street, Hull', gang) };
};

/** Checks the fields named in `expected` and no others. */
export const assertHas = (actual, expected) =>
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])), expected);

/** `reply` is from `client.try`. */
export const assertRefused = async (reply, status, message = /\S/) => {
  const { ok, status: given, error } = await reply;
  assert.equal(given, status, error);
  assert.equal(ok, false);
  assert.match(error, message);
};
