// Whatever is changed today, every earlier day's Where now and missing days stay as they were.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { byId, pick, sortBy, sum } from '../../rules/basics/collections.js';
import { isApprover } from '../../rules/basics/roles.js';
import { addDays, today, weekday } from '../../rules/basics/time.js';
import { movesFrom } from '../../rules/jobs/stages.js';
import { changingFrom, moving, puttingBefore, replacingFrom } from '../../rules/planning/changes.js';
import { placeEveryone } from '../../rules/whereNow/whereNow.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { smallFirm } from './support/firm.js';
import { addSecondGang, at, tap } from './support/hours.js';

const server = await startApi();

const FIRST_DAY = '2025-12-22';
const DAYS = 16;

const KINDS = [
  'stage',
  'archive',
  'leaver',
  'members',
  'supervisor',
  'newGang',
  'disband',
  'calendar',
  'newPerson',
  'book',
  'retime',
  'move',
  'cancel',
  'stretch',
  'reorder',
  'loan',
  'absence',
  'work',
  'work',
];
const aChange = fc.noBias(fc.record({ kind: fc.constantFrom(...KINDS), choice: fc.nat(9999) }));

const change = async (admin, { kind, choice }) => {
  const day = today();
  const [people, gangs, listed] = await Promise.all(['/users', '/gangs', '/jobs'].map((path) => admin.get(path)));
  // Ids are random, so choices go by names. The same seed then makes the same changes.
  const jobs = sortBy(listed, (each) => each.ref);
  const oneOf = (items, turn = 1) => items[Math.floor(choice / turn) % items.length] ?? { id: randomUUID() };
  const staff = people.filter((person) => person.role !== 'admin');
  const [person, lead, gang, job] = [
    oneOf(staff),
    oneOf(people.filter(isApprover), 3),
    oneOf(gangs, 7),
    oneOf(jobs, 11),
  ];
  const rota = await admin.get('/rota');
  const visits = sortBy(
    rota.assignments.filter((each) => !(each.to < day)),
    (each) =>
      [
        byId(rota.gangs).get(each.gang_id).name,
        byId(rota.jobs).get(each.job_id).ref,
        each.from,
        each.stop_order,
      ].join(),
  );
  const [visit, later] = [visits[choice % visits.length], addDays(day, choice % 3)];
  const plan = (changesOf) => visit && admin.try.post('/rota/changes', { changes: changesOf() });
  const { forward, back } = movesFrom(job.stage ?? 'lead');

  const reply = await {
    stage: () => admin.try.post(`/jobs/${job.id}/stage`, { stage: oneOf([...forward, ...forward, ...back], 13) }),
    archive: async () =>
      admin.try.delete(`/jobs/${job.id}`).then(() => choice % 2 && admin.try.post(`/jobs/${job.id}/restore`)),
    leaver: () => admin.try.patch(`/users/${person.id}`, { active: !person.active }),
    members: () => admin.try.patch(`/gangs/${gang.id}`, { member_ids: [person.id, oneOf(staff, 5).id] }),
    supervisor: () => admin.try.patch(`/gangs/${gang.id}`, { supervisor_id: lead.id }),
    newGang: () =>
      admin.try.post('/gangs', { name: `Gang ${choice}`, supervisor_id: lead.id, member_ids: [person.id] }),
    disband: () => gangs.length > 2 && admin.try.delete(`/gangs/${gang.id}`),
    calendar: () =>
      admin.try.patch('/company', {
        working_days: [1, 2, 3, 4, 5, 6, 7].filter((each) => (choice >> each) % 4),
        start_time: oneOf(['07:00', '08:30']),
        nation: oneOf(['england', 'scotland'], 2),
      }),
    newPerson: () => admin.try.post('/users', { name: `Person ${choice}`, role: 'worker' }),
    book: () =>
      admin.try.post(`/jobs/${job.id}/assignments`, {
        gang_id: gang.id,
        from: day,
        to: oneOf([day, later, null], 17),
        stop_order: 1,
      }),
    retime: () =>
      visit &&
      admin.try.put(`/assignments/${visit.id}`, {
        from: visit.from,
        to: visit.to,
        start_time: oneOf(['06:00', '09:15']),
      }),
    move: () =>
      plan(() =>
        moving(
          visit,
          day,
          { gangId: gang.id, days: choice % 2, isWorkingDay: (date) => weekday(date) <= 5 },
          randomUUID,
        ),
      ),
    cancel: () => plan(() => replacingFrom(visit, day, null)),
    stretch: () => plan(() => changingFrom(visit, day, { to: addDays(later, 2) }, randomUUID())),
    reorder: () => plan(() => puttingBefore(visit, oneOf(visits, 19), day, randomUUID())),
    loan: () => admin.try.post('/loans', { user_id: person.id, gang_id: gang.id, from: day, to: later }),
    absence: () =>
      admin.try.post('/absences', {
        ...(choice % 2 ? { user_id: person.id } : { gang_id: gang.id }),
        kind: 'sick',
        from: day,
        to: later,
      }),
    work: () =>
      admin.try.post(
        '/clock-entries',
        tap(job, at('07:00', day), { user_id: person.id, out_at: at('08:00', day), reason: 'Forgot' }),
      ),
  }[kind]();
  assert.ok(!(reply?.status >= 500), reply?.error);
};

const pictureOf = async (admin, date) => {
  const { roll, as_of: asOf } = await admin.get(`/where-now?date=${date}`);
  const { missing } = await admin.get(`/timesheets/exceptions?week=${date}`);
  const people = placeEveryone(roll, asOf).people.map((person) =>
    pick(person, ['user_id', 'state', 'job_id', 'gang_id', 'leads', 'late']),
  );
  return {
    people: sortBy(people, (person) => person.user_id),
    missing: sortBy(
      missing.filter((day) => day.date === date),
      (day) => day.id,
    ),
  };
};

const setUp = async () => {
  const firm = await smallFirm(server);
  await addSecondGang(firm);
  for (const site of ['Church Row', 'Elm Road']) await firm.addJob(site, firm.gang);
  for (const job of await firm.admin.get('/jobs'))
    for (const stage of ['quoted', 'won', 'in_progress']) await firm.admin.post(`/jobs/${job.id}/stage`, { stage });
  return firm;
};

for (const seed of [1, 2, 3])
  test(`random changes over Christmas and the new year redraw no earlier day (seed ${seed})`, async () => {
    const { admin } = await asOf(at('06:00', FIRST_DAY), setUp);
    const pictures = new Map();
    for (const [index, changes] of fc
      .sample(fc.array(aChange, { minLength: 4, maxLength: 4 }), { seed, numRuns: DAYS })
      .entries()) {
      const date = addDays(FIRST_DAY, index);
      if (index)
        await asOf(at('00:01', date), async () =>
          pictures.set(addDays(date, -1), await pictureOf(admin, addDays(date, -1))),
        );
      for (const [turn, each] of changes.entries())
        await asOf(at(['06:30', '09:00', '15:00', '23:59'][turn], date), () => change(admin, each));
    }
    await asOf(at('12:00', addDays(FIRST_DAY, DAYS)), async () => {
      for (const [date, picture] of pictures) assert.deepEqual(await pictureOf(admin, date), picture, date);
    });
    assert.ok(
      sum([...pictures.values()], (picture) => picture.missing.length) > 0,
      'There must be missing days to keep.',
    );
  });

test('a new first stop leaves an earlier day’s stops in their order', async () => {
  const { admin, gang, job, addJob } = await smallFirm(server);
  const book = async (site, dates) =>
    admin.post(`/jobs/${(await addJob(site)).id}/assignments`, { gang_id: gang.id, ...dates });
  const second = await book('Church Row', { from: FIRST_DAY, to: FIRST_DAY });
  await book('Elm Road', { from: today(), to: today(), stop_order: 1 });
  const orderAt = async (jobId) => (await admin.get(`/jobs/${jobId}/assignments`))[0].stop_order;
  assert.deepEqual([await orderAt(job.id), await orderAt(second.job_id)], [2, 3]);
});
