// The same tests against the real API and the app's in-memory stand-in, so that the two stay in step.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createStandIn, STAND_IN_CODE } from '../../app/test/support/standIn/index.js';
import { startApi } from './support/api.js';
import { clientFor } from './support/client.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';

const STAND_IN = 'https://stand-in.test';
const standIn = createStandIn();
const realFetch = globalThis.fetch;
globalThis.fetch = (url, options) => (url.startsWith(STAND_IN) ? standIn.fetch : realFetch)(url, options);

const servers = {
  'the real API': await startApi(),
  'the stand-in': {
    signIn: async (email) => {
      const { token, user } = await clientFor(STAND_IN).post('/auth/verify', { email, code: STAND_IN_CODE });
      return Object.assign(clientFor(STAND_IN, token), { id: user.id, email });
    },
  },
};

const at = (time) => `2026-06-08T${time}:00.000Z`;

for (const [name, server] of Object.entries(servers)) {
  describe(name, () => {
    test('a shift is submitted and priced, and a repeat changes nothing', async () => {
      const { worker, job } = await smallFirm(server);
      const entry = await workShift(worker, job, at('06:30'), at('15:00'));
      assert.deepEqual(
        [entry.status, entry.minutes, entry.cost_pence, entry.flags, entry.version],
        ['submitted', 510, 17_000, ['no_location'], 2],
      );
      assert.equal((await clockIn(worker, job, at('06:30'), { id: entry.id })).version, 2);
      assert.equal((await worker.post(`/clock-entries/${entry.id}/clock-out`, { out_at: at('15:00') })).version, 2);
    });

    test('the earliest clock-in stays open and the other is a duplicate', async () => {
      const { worker, supervisor, job } = await smallFirm(server);
      await clockIn(worker, job, at('06:40'));
      await clockIn(supervisor, job, at('06:30'), { user_id: worker.id });
      const entries = await worker.get('/clock-entries');
      assert.deepEqual(
        entries.map((entry) => [entry.status, entry.flags.includes('duplicate')]),
        [
          ['rejected', true],
          ['open', false],
        ],
      );
    });

    test('refusals have the same status, code and field', async () => {
      const { worker, supervisor, job, addJob } = await smallFirm(server);
      const tap = (more) =>
        worker.try.post('/clock-entries', { id: randomUUID(), job_id: job.id, in_at: at('06:30'), ...more });
      const [own, theirs] = [
        await workShift(supervisor, job, at('06:30'), at('15:00')),
        await workShift(worker, job, at('04:00'), at('05:00')),
      ];
      const replies = [
        await tap({ job_id: (await addJob('Not theirs')).id }),
        await tap({ in_at: 'soon' }),
        await tap({ user_id: supervisor.id }),
        await supervisor.try.post(`/clock-entries/${own.id}/approve`, { version: own.version }),
        await supervisor.try.post(`/clock-entries/${theirs.id}/approve`, { version: 1 }),
        await worker.try.post(`/clock-entries/${randomUUID()}/clock-out`, { out_at: at('15:00') }),
        await clientFor(worker.url, 'ended').try.get('/me'),
      ];
      assert.deepEqual(
        replies.map((reply) => [reply.status, reply.code, ...Object.keys(reply.fields ?? {})].join(' ')),
        [
          '422 invalid',
          '422 invalid in_at',
          '403 forbidden',
          '403 forbidden',
          '409 stale',
          '404 not_found',
          '401 signed_out',
        ],
      );
    });

    test('a rejected entry is corrected and approved', async () => {
      const { worker, supervisor, job } = await smallFirm(server);
      const { id, version } = await workShift(worker, job, at('06:30'), at('15:00'));
      const rejected = await supervisor.post(`/clock-entries/${id}/reject`, { version, reason: 'Left early' });
      const corrected = await worker.patch(`/clock-entries/${id}`, {
        version: rejected.version,
        reason: 'Sorry',
        out_at: at('14:00'),
      });
      const approved = await approve(supervisor, corrected);
      assert.deepEqual(
        [rejected.rejected_reason, corrected.status, approved.status, approved.minutes],
        ['Left early', 'submitted', 'approved', 450],
      );
    });

    test('the clock plan holds a worker’s own share, and a supervisor’s whole gang', async () => {
      const { worker, supervisor, job } = await smallFirm(server);
      await clockIn(worker, job, new Date().toISOString());
      const sizes = async (who) => {
        const plan = await who.get('/clock-plan');
        return ['people', 'memberships', 'gangs', 'assignments', 'jobs', 'entries'].map((part) => plan[part].length);
      };
      assert.deepEqual(await sizes(worker), [1, 1, 1, 1, 1, 1]);
      assert.deepEqual(await sizes(supervisor), [2, 2, 1, 1, 1, 1]);
    });
  });
}
