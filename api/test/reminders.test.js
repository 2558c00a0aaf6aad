import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { londonInstant } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { anEmail, backdate, clockIn, smallFirm, workShift } from './support/firm.js';

const inbox = [];
const busyFor = new Set();
const silentFor = new Set();
let isLoginRefused = false;
const mailServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  onAuth: (login, session, done) => (isLoginRefused ? done(new Error('Wrong password')) : done(null, { user: 'firm' })),
  disableReverseLookup: true,
  onData: async (stream, { envelope }, done) => {
    const mail = { to: envelope.rcptTo[0].address, source: await text(stream) };
    if (!mail.source.includes('Subject: Still on site?')) return done();
    if (busyFor.delete(mail.to)) return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
    inbox.push(mail);
    return silentFor.has(mail.to) || done();
  },
});
await once(mailServer.listen(0, '127.0.0.1'), 'listening');
// Closing it would cut off an invite that is still on its way.
mailServer.server.unref();

const api = await startApi({
  SMTP_URL: `smtp://firm:secret@127.0.0.1:${mailServer.server.address().port}`,
  MAIL_FROM: 'hours@northgate.example',
});
const { storeFor } = await import('../src/models/store.js');
const { emailDueReminders } = await import('../src/services/reminders/emails.js');
const { sendWaitingInvites } = await import('../src/services/signIn/invites.js');

const [MONDAY, TUESDAY] = ['2026-06-08', '2026-06-09'];
const at = (time, date = MONDAY) => londonInstant(date, time);

const setUp = async () => {
  const firm = await backdate(api, await smallFirm(api));
  // The clock is about to go back, which would upset an invite that was still on its way.
  await sendWaitingInvites();
  const run = () => emailDueReminders(storeFor({ company_id: firm.company.id }));
  // Twice at once, as two processes would.
  const mailsBy = async (instant, who = firm.worker) => {
    await asOf(instant, () => Promise.all([run(), run()]));
    return inbox.filter((mail) => mail.to === who.email).length;
  };
  return { ...firm, run, mailsBy };
};

test('someone still clocked in at the firm’s time is emailed once a shift', async () => {
  const { admin, worker, job, mailsBy } = await setUp();
  await admin.put('/reminders/time', { time: '16:45' });
  const first = await clockIn(worker, job, at('07:30'));
  assert.deepEqual([await mailsBy(at('16:40')), await mailsBy(at('16:45')), await mailsBy(at('16:50'))], [0, 1, 1]);
  assert.match(inbox.at(-1).source, /clocked in since 07:30/);

  await worker.post(`/clock-entries/${first.id}/clock-out`, { out_at: at('17:00') });
  const second = await clockIn(worker, job, at('17:00'));
  assert.equal(await mailsBy(at('03:00', TUESDAY)), 1);

  await worker.post(`/clock-entries/${second.id}/clock-out`, { out_at: at('18:00') });
  await clockIn(worker, job, at('07:30', TUESDAY));
  assert.equal(await mailsBy(at('16:45', TUESDAY)), 2);
});

test('a night shift is not emailed as it starts', async () => {
  const { worker, job, mailsBy } = await setUp();
  await clockIn(worker, job, at('17:15'));
  assert.deepEqual([await mailsBy(at('17:30')), await mailsBy(at('03:15', TUESDAY))], [0, 1]);
});

test('a phone that will ask stops the email, for that shift only', async () => {
  const { worker, job, mailsBy } = await setUp();
  const entry = await clockIn(worker, job, at('07:30'));
  await asOf(at('07:28'), () => worker.post('/reminders/set-on-phone'));
  assert.equal(await mailsBy(at('17:30')), 0);
  await worker.post(`/clock-entries/${entry.id}/clock-out`, { out_at: at('17:40') });
  await clockIn(worker, job, at('07:30', TUESDAY));
  assert.equal(await mailsBy(at('17:30', TUESDAY)), 1);
});

test('no email goes to someone who has finished, is off, turned it off or has never signed in', async () => {
  const { admin, office, supervisor, worker, job, company, mailsBy } = await setUp();
  const stranger = await admin.post('/users', { name: 'Sam Stranger', role: 'worker', email: anEmail() });
  await workShift(worker, job, at('07:30'), at('16:00'));
  await supervisor.patch('/reminders', { still_on_site: false });
  await api.sql(
    `INSERT INTO absences (id, company_id, user_id, kind, "from", "to") VALUES ($1, $2, $3, 'holiday', $4, $4)`,
    [randomUUID(), company.id, office.id, MONDAY],
  );
  for (const who of [admin, office, supervisor, stranger])
    await clockIn(admin, job, at('07:30'), { user_id: who.id, reason: 'Cover' });
  const counts = [];
  for (const who of [admin, office, supervisor, worker, stranger]) counts.push(await mailsBy(at('17:30'), who));
  assert.deepEqual(counts, [1, 0, 0, 0, 0]);
});

test('a busy mail server is tried again, but a reminder that is hours late is dropped', async () => {
  const { worker, supervisor, job, run, mailsBy } = await setUp();
  await clockIn(worker, job, at('07:30'));
  busyFor.add(worker.email);
  await asOf(at('17:30'), run);
  assert.match(api.faults.pop(), /Sending a reminder/);
  assert.equal(await mailsBy(at('17:35')), 1);

  await clockIn(supervisor, job, at('07:30'));
  assert.equal(await mailsBy(at('23:00'), supervisor), 0);
});

test('a refused login is not held against the person', async () => {
  const { worker, job, run, mailsBy } = await setUp();
  await clockIn(worker, job, at('07:30'));
  await sendWaitingInvites();
  isLoginRefused = true;
  await asOf(at('17:30'), run);
  isLoginRefused = false;
  assert.match(api.faults.pop(), /Sending a reminder: Invalid login/);
  assert.equal(await mailsBy(at('17:35')), 1);
});

test('a reminder that the mail server took, but was too slow to acknowledge, is not sent again', async () => {
  const { worker, job, mailsBy } = await setUp();
  await clockIn(worker, job, at('07:30'));
  silentFor.add(worker.email);
  assert.deepEqual([await mailsBy(at('17:30')), await mailsBy(at('17:35'))], [1, 1]);
  assert.match(api.faults.pop(), /Sending a reminder: Timeout/);
});

test('choices are a person’s own and do not undo each other, and the time is the firm’s', async () => {
  const { admin, worker } = await setUp();
  await Promise.all([
    worker.patch('/reminders', { clocked_in: false }),
    worker.patch('/reminders', { not_clocked_in: false }),
    admin.put('/reminders/time', { time: '18:00' }),
  ]);
  const allOn = { time: '18:00', still_on_site: true, not_clocked_in: true, clocked_in: true };
  assert.deepEqual(await worker.get('/reminders'), { ...allOn, not_clocked_in: false, clocked_in: false });
  assert.deepEqual(await admin.get('/reminders'), allOn);
  assert.equal((await (await setUp()).worker.get('/reminders')).time, '17:30');
});
