// Stores a small backup made by this version. The tests restore each stored one, so later versions must keep reading it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { emptyStorage } from '../api/test/support/database.js';
import { approve, smallFirm, workShift } from '../api/test/support/firm.js';
import { runCommand, spawnServer } from '../api/test/support/process.js';
import { jpeg, uploadOf } from '../api/test/support/uploads.js';

const { version } = JSON.parse(readFileSync('package.json'));
const { env, remove } = await emptyStorage();
const server = await spawnServer(env);
try {
  const { admin, supervisor, worker, job } = await smallFirm(server);
  await admin.post('/users', { name: 'Second Owner', role: 'admin', email: 'owner@example.com' });
  await approve(
    supervisor,
    await workShift(worker, job, '2026-06-08T06:30:00Z', '2026-06-08T15:00:00Z', { note: 'Łukasz on the top lift' }),
  );
  await admin.post('/pay-runs', { id: randomUUID(), to: '2026-06-14' });
  const log = await worker.post('/site-logs', {
    id: randomUUID(),
    job_id: job.id,
    date: '2026-06-08',
    progress: 'Base lift up',
  });
  await worker.post('/attachments', uploadOf(jpeg(200), { type: 'photo', site_log_id: log.id }));
  const { status, output } = await runCommand(env, ['backup', `api/test/fixtures/backups/${version}.backup`]);
  assert.equal(status, 0, output);
  console.log(output);
} finally {
  await server.stop();
  await remove();
}
