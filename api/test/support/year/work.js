// A day's taps, and approving them.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { dayOf } from './model.js';
import { instantOf } from './world.js';

const GANG_BREAK = { day_break_minutes: 30 };

// Each entry is [start, finish, minutes, what its clock-out says], with times counted from when they are due.
const DAYS = [
  [[0, 510, 480, { break_minutes: 30 }]],
  [[-15, 630, 615, { break_minutes: 30 }]],
  [[-15, 240, 255]],
  [
    [0, 270, 270],
    [300, 510, 210, GANG_BREAK],
  ],
  [
    [0, 490, 460],
    [490, 510, 20, GANG_BREAK],
  ],
];
const NIGHTS = [
  [[0, 480, 450, { break_minutes: 30 }]],
  [
    [0, 270, 270],
    [300, 480, 180, GANG_BREAK],
  ],
];

/** Most who are due come, and now and then someone who is off. Give `isNight` on the morning after. */
export const tapTheDay = async (firm, date, isNight) => {
  for (const person of firm.people) {
    const { visit, isDue, gang } = dayOf(firm, person, date);
    if (!visit || visit.start > 720 !== isNight || (isDue ? firm.dice.oneIn(8) : !firm.dice.oneIn(6))) continue;
    // Someone who worked the day, and was then lent to a gang on nights, goes home.
    if (firm.shifts.some((shift) => shift.person === person && shift.date === date)) continue;
    const place = visit.job ? { job_id: visit.job } : { activity: 'yard' };
    const tapper = (firm.dice.oneIn(2) && person.left > date ? person : gang.leader).client;
    for (const [from, to, minutes, said] of firm.dice.oneOf(isNight ? NIGHTS : DAYS)) {
      const [start, finish] = [visit.start + from, visit.start + to];
      const { id } = await tapper.post('/clock-entries', {
        id: randomUUID(),
        user_id: person.id,
        ...place,
        in_at: instantOf(date, start),
      });
      const entry = await tapper.post(`/clock-entries/${id}/clock-out`, { out_at: instantOf(date, finish), ...said });
      assert.equal(entry.work_date, date, 'a night is one day');
      firm.shifts.push({ id, person, date, job: visit.job, start, finish, minutes, status: 'submitted' });
    }
  }
};

/** Some of what is waiting, in any order, singly or together. None of it may change any minutes or flag. */
export const approveSome = async (firm) => {
  const { dice, admin } = firm;
  const waiting = firm.shifts.filter((shift) => shift.status === 'submitted');
  const chosen = waiting.filter(() => !dice.oneIn(4));
  if (!chosen.length) return;
  const read = async () =>
    new Map((await admin.get(`/clock-entries?from=${waiting[0].date}&limit=200`)).map((entry) => [entry.id, entry]));
  const before = await read();
  const versions = (dice.oneIn(2) ? chosen.reverse() : chosen).map(({ id }) => ({
    id,
    version: before.get(id).version,
  }));
  const by = dice.oneOf([firm.owner, firm.office, dice.oneOf(firm.gangs).leader]);
  const [single, ...rest] = versions;
  const isApproved = (await by.client.try.post(`/clock-entries/${single.id}/approve`, single)).ok;
  const { approved } = await by.client.post('/timesheets/approve', { entries: rest });
  for (const shift of chosen.filter(({ id }) => approved.includes(id) || (isApproved && id === single.id))) {
    assert.ok(shift.person !== by, 'nobody approves their own');
    shift.status = 'approved';
  }
  const after = await read();
  for (const shift of waiting)
    assert.deepEqual(
      [after.get(shift.id).minutes, after.get(shift.id).flags],
      [shift.minutes, before.get(shift.id).flags],
      'an approval changes nothing else',
    );
};
