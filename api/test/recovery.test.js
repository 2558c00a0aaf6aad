// From a backup, through lost work and a restore, to every tap being back and no hour paid twice.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { addDays, today, toMs } from '../../rules/basics/time.js';
import { NEEDS_POSTGRES } from './support/database.js';
import { approve, smallFirm } from './support/firm.js';
import { approvedDay, assertHas, assertRefused, at, MONDAY, TUESDAY } from './support/hours.js';
import { callersAt, freshInstall, runCommand } from './support/process.js';
import { SimulatedPhone } from './support/simulatedPhone.js';

const [DAY_1, DAY_2, DAY_3, DAY_4] = [-5, -4, -3, -2].map((days) => addDays(today(), days));

const succeeds = async (command) => {
  const { status, output } = await command;
  assert.equal(status, 0, output);
  return output;
};

const phoneOf = (owner) => Object.assign(new SimulatedPhone(owner), { asksOfRestores: true });

const aRun = (more) => ({ id: randomUUID(), to: today(), ...more });

const approveAll = async (admin, upTo) => {
  for (const entry of await admin.get(`/clock-entries?status=submitted&to=${upTo}`)) await approve(admin, entry);
};

const shiftsOf = async (admin, person) =>
  (await admin.get(`/clock-entries?user_id=${person.id}`)).map((entry) => [entry.work_date, entry.minutes]).reverse();

test('after a restore, phones send back every lost tap and the lost run is not paid again', async (t) => {
  const lost = await freshInstall(t);
  const first = await lost.start();
  const firm = await smallFirm(first);
  const { job, worker, supervisor } = firm;
  const [workersPhone, supervisorsPhone] = [phoneOf(worker), phoneOf(supervisor)];
  const tap = (phone, person, time, date) => phone.tap(person, job, toMs(at(time, date)), {});

  await tap(workersPhone, worker, '08:00', DAY_1);
  await workersPhone.sync();
  const file = lost.pathOf('night.backup');
  assert.match(await succeeds(lost.run('backup', file)), /from the (embedded|PostgreSQL) database/);

  // All of this is lost: two days' taps, their approval, a run, and a clock-in whose clock-out is on another phone.
  await tap(workersPhone, worker, '16:00', DAY_1);
  await tap(workersPhone, worker, '08:00', DAY_2);
  await tap(workersPhone, worker, '16:00', DAY_2);
  await tap(workersPhone, worker, '08:00', DAY_3);
  await workersPhone.sync();
  await approveAll(firm.admin, DAY_2);
  assertHas(await firm.admin.post('/pay-runs', aRun()), { pay_pence: 32_000 });
  await supervisorsPhone.refresh();
  await tap(supervisorsPhone, supervisor, '08:00', DAY_4);
  await supervisorsPhone.sync();
  await first.stop('SIGKILL');
  await tap(supervisorsPhone, worker, '12:00', DAY_3);
  await tap(supervisorsPhone, supervisor, '15:00', DAY_4);

  const restoreAndReconnect = async () => {
    const install = await freshInstall(t);
    const output = await succeeds(install.restore(file));
    assert.match(output, new RegExp(`into the (embedded|PostgreSQL) database.*was made on ${today()}`, 's'));
    const [admin, office, ...owners] = callersAt(await install.start(), firm.admin, firm.office, worker, supervisor);
    [workersPhone.owner, supervisorsPhone.owner] = owners;
    return { admin, office };
  };
  const assertEveryTapIsBack = async (admin) => {
    // The supervisor's clock-out of the worker arrives before the clock-in that it needs.
    for (const phone of [supervisorsPhone, workersPhone, supervisorsPhone]) {
      phone.restart();
      await phone.sync();
    }
    assert.deepEqual([workersPhone.items, supervisorsPhone.items], [[], []]);
    assert.deepEqual(await shiftsOf(admin, worker), [
      [DAY_1, 480],
      [DAY_2, 480],
      [DAY_3, 240],
    ]);
    assert.deepEqual(await shiftsOf(admin, supervisor), [[DAY_4, 420]]);
  };

  const { admin, office } = await restoreAndReconnect();
  assert.deepEqual(await shiftsOf(admin, worker), [[DAY_1, null]]);
  const lostRun = () => aRun({ to: DAY_2, already_paid: true, lost_pence: 32_000 });
  await assertEveryTapIsBack(admin);
  await approveAll(admin, DAY_1);
  await assertRefused(admin.try.post('/pay-runs', lostRun()), 422, /£160.00 more than Putlog has/);
  const { company } = await office.get('/me');
  assert.deepEqual([company.restore_checked, Boolean(company.restored_from)], [false, true]);

  await approveAll(admin, today());
  await assertRefused(admin.try.post('/pay-runs', aRun()), 422);
  assertHas(await admin.post('/pay-runs', lostRun()), { pay_pence: 32_000 });
  await admin.post('/company/restore-checked');
  assertHas(await office.post('/pay-runs', aRun()), { minutes: 660, pay_pence: 22_000 });

  await t.test(
    'and again when the same backup is restored a second time, to someone since marked as left',
    async () => {
      const second = await restoreAndReconnect();
      await second.admin.patch(`/users/${worker.id}`, { active: false });
      await assertEveryTapIsBack(second.admin);
      await assertRefused(second.office.try.post('/company/restore-checked'), 403);
      assertHas(await second.admin.post('/company/restore-checked'), { restore_checked: true });
      await approveAll(second.admin, today());
      assertHas(await second.office.post('/pay-runs', aRun()), { pay_pence: 54_000 });
    },
  );
});

test('moving up to PostgreSQL', NEEDS_POSTGRES, async (t) => {
  const begin = async (each) => {
    const install = await freshInstall(each);
    const embedded = { ...install.env, DATABASE_URL: '' };
    const server = await install.start(embedded);
    const firm = await smallFirm(server);
    await approvedDay(firm, MONDAY);
    const file = install.pathOf('move.backup');
    await succeeds(runCommand(embedded, ['backup', file]));
    return { install, embedded, server, firm, file };
  };

  await t.test('that loses nothing needs no check, and the old database is not used again', async (each) => {
    const { install, embedded, server, firm, file } = await begin(each);
    assert.match((await install.run('restore', file)).output, /Another Putlog is using/);
    await server.stop();
    assert.match(await succeeds(install.run('restore', file)), /nothing is lost.*will no longer be served/s);

    for (const args of [[], ['backup', install.pathOf('stale.backup')], ['restore', file]]) {
      const { status, output } = await runCommand(embedded, args);
      assert.equal(status, 1);
      assert.match(output, /has moved to the PostgreSQL database putlog_test_\w+ at .*DATABASE_URL is not set/);
    }
    assert.equal(existsSync(install.pathOf('stale.backup')), false);
    const moved = await install.start();
    assert.match(moved.output(), /Serving the PostgreSQL database putlog_test_/);
    assertHas(await callersAt(moved, firm.admin)[0].post('/pay-runs', aRun()), { pay_pence: 16_000 });
  });

  await t.test('from a backup that work has followed is a restore like any other', async (each) => {
    const { install, server, firm, file } = await begin(each);
    await approvedDay(firm, TUESDAY);
    await server.stop();
    assert.match(await succeeds(install.run('restore', file)), /Work done since then is not in it/);
    assertHas(await callersAt(await install.start(), firm.admin)[0].get('/company'), { restore_checked: false });
  });

  await t.test('a folder that has only known PostgreSQL does not grow an empty database', async (each) => {
    const install = await freshInstall(each);
    await (await install.start()).stop();
    await assert.rejects(install.startAsItIs({ DATABASE_URL: '' }), /DATABASE_URL is not set/);
  });
});

test('after a restore into a second PostgreSQL database, the first is not used again', NEEDS_POSTGRES, async (t) => {
  const [install, other] = [await freshInstall(t), await freshInstall(t)];
  const server = await install.start();
  const firm = await smallFirm(server);
  await server.stop();
  const file = install.pathOf('night.backup');
  await succeeds(install.run('backup', file));
  const second = { ...install.env, DATABASE_URL: other.env.DATABASE_URL };
  await succeeds(runCommand(second, ['restore', file]));

  await assert.rejects(install.start(), /was restored into the PostgreSQL database .* names another/);
  assert.match((await install.run('backup', file)).output, /names another/);
  const restored = await install.start(second);
  assertHas(await callersAt(restored, firm.admin)[0].get('/company'), { id: firm.company.id });
  await restored.stop();
});
