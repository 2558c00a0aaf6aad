import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, today } from '../../rules/basics/time.js';
import { smallFirm } from './support/firm.js';
import { approvedDay, assertHas, assertRefused, labourOn, workDay } from './support/hours.js';
import { callersAt, clockOutBy, freshInstall } from './support/process.js';

const DOUBT = /^\d{4}-\d\d-\d\dT\S+ The clock looks wrong/m;

test('a server whose clock jumps', async (t) => {
  const install = await freshInstall(t);
  let server = await install.start();
  const firm = await smallFirm(server);
  await approvedDay(firm, addDays(today(), -20));
  await firm.admin.post('/pay-runs', { id: randomUUID(), to: today() });

  const restart = async (settings) => {
    await server.stop();
    server = await install.start(settings);
    return callersAt(server, firm.admin, firm.worker);
  };
  const addStarter = (admin, email) => admin.try.post('/users', { name: 'Nat New', role: 'worker', email });
  const book = (admin) => admin.try.post(`/jobs/${firm.job.id}/assignments`, { gang_id: firm.gang.id, from: today() });
  const giveRise = (admin, pence) => admin.try.patch(`/users/${firm.worker.id}`, { hourly_rate_pence: pence });

  for (const [way, days, daysAgo] of [
    ['ahead', 365, 10],
    ['behind', -365, 9],
  ])
    await t.test(`a year ${way}, says so, takes taps and dates nothing; put right, all is as it was`, async () => {
      const { email } = (await addStarter(callersAt(server, firm.admin)[0], `${way}@example.com`)).data;
      let [admin, worker] = await restart(clockOutBy(days));
      assert.match(server.output(), DOUBT);
      assertHas(await admin.get('/server'), { clock_in_doubt: true });
      assertHas(await workDay(worker, firm.job, addDays(today(), -daysAgo)), { status: 'submitted' });
      for (const dated of [giveRise(admin, 2500), addStarter(admin), book(admin)])
        await assertRefused(dated, 503, /clock says .* looks wrong/);
      const signedInMeanwhile = await server.signIn(email);
      for (let code = 0; code < 4; code += 1) await admin.post('/auth/code', { email });

      [admin, worker] = await restart();
      assert.doesNotMatch(server.output(), DOUBT);
      for (const caller of [worker, ...callersAt(server, signedInMeanwhile)]) await caller.get('/me');
      assert.equal(await labourOn(admin, firm.job), 16_000);
      // PostgreSQL's own clock was right throughout, so there those codes count.
      if (!install.env.DATABASE_URL) await server.signIn(email);
    });

  await t.test('by weeks, forwards, carries on as usual', async () => {
    const [admin] = await restart(clockOutBy(60));
    assert.doesNotMatch(server.output(), DOUBT);
    assert.equal((await giveRise(admin, 2100)).status, 200);
  });

  await t.test('back again after a write, is believed once CLOCK_IS_RIGHT gives today’s date', async () => {
    await assertRefused(giveRise((await restart({ CLOCK_IS_RIGHT: addDays(today(), -1) }))[0], 2200), 503);
    await restart({ CLOCK_IS_RIGHT: today() });
    assert.equal((await giveRise((await restart())[0], 2200)).status, 200);
  });
});
