import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { LIMITS } from '../../rules/basics/limits.js';
import { startApi } from './support/api.js';
import { eventually } from './support/eventually.js';
import { anEmail, emptyFirm } from './support/firm.js';
import { csvOf, formOf } from './support/sheets.js';

const inbox = [];
const refused = new Set();
const putOff = new Set();

const startMailServer = async (port) => {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      username === 'firm' && password === 'p@ss/word'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) => {
      if (putOff.has(address)) return done(Object.assign(new Error('Too fast'), { responseCode: 451 }));
      return done(refused.has(address) ? new Error('No such mailbox') : null);
    },
    onData: async (stream, { envelope }, done) => {
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map((each) => each.address),
        source: await text(stream),
      });
      done();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { port: server.server.address().port, stop: () => new Promise((resolve) => server.close(resolve)) };
};

let mailServer = await startMailServer(0);
after(() => mailServer.stop());
const api = await startApi({
  SMTP_URL: `smtp://firm:p%40ss%2Fword@127.0.0.1:${mailServer.port}`,
  MAIL_FROM: 'Northgate <hours@northgate.example>',
  PUBLIC_URL: 'https://putlog.northgate.example',
});

const { run: sweepInvites } = await import('../src/services/scheduled/sendInvites.js');

const mailTo = (email) => inbox.findLast((mail) => mail.to.includes(email));

const signInByMail = async (email) => {
  await api.anonymous.post('/auth/code', { email });
  const [, code] = /Your Putlog sign-in code is (\d{6})/.exec(mailTo(email).source);
  return api.anonymous.post('/auth/verify', { email, code });
};

test('a sign-in code is delivered over SMTP, is not printed, and signs the person in', async (t) => {
  const print = t.mock.method(console, 'log');
  const email = anEmail();
  assert.equal((await signInByMail(email)).user.email, email);
  assert.deepEqual([mailTo(email).from, mailTo(email).to], ['hours@northgate.example', [email]]);
  assert.equal(print.mock.callCount(), 0);
});

test('an invite is delivered, with the address to sign in at', async () => {
  const email = anEmail();
  await (await emptyFirm(api)).admin.post('/users', { name: 'Will Work', role: 'worker', email });
  const { source } = await eventually(() => mailTo(email));
  assert.match(source, /^Subject: Northgate Scaffolding has added you to Putlog/m);
  assert.match(source.replaceAll('=\r\n', ''), /https:\/\/putlog\.northgate\.example\/app\//);
});

test('a dead mail server gives a clear 503 that uses up no codes, and mail flows again when it is back', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { admin } = await emptyFirm(api);
  const email = anEmail();
  await mailServer.stop();

  const person = await admin.post('/users', { name: 'Will Work', role: 'worker', email });
  for (let attempt = 0; attempt <= LIMITS.codesPerEmail; attempt += 1) {
    const reply = await api.anonymous.try.post('/auth/code', { email });
    assert.deepEqual([reply.status, reply.error], [503, 'The email could not be sent. Try again in a minute.']);
  }

  await eventually(async () => (await admin.get(`/users/${person.id}/email`)).invite.state === 'failed');
  mailServer = await startMailServer(mailServer.port);
  assert.equal((await signInByMail(email)).user.id, person.id);
});

test('an invite that the mail server refuses says so, and can be sent again', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { admin } = await emptyFirm(api);
  const email = anEmail();
  const becomes = (state, id) => eventually(async () => (await admin.get(`/users/${id}/email`)).invite.state === state);
  refused.add(email);
  const { id } = await admin.post('/users', { name: 'Will Work', role: 'worker', email });
  await becomes('failed', id);

  refused.clear();
  await admin.post(`/users/${id}/invite`);
  await becomes('sent', id);
  assert.equal(inbox.filter((mail) => mail.to.includes(email)).length, 1);
});

test('an import’s invites that the mail server puts off are counted, and go later, once each', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { admin } = await emptyFirm(api);
  const names = ['Ann Later', 'Bob Resent', 'Cat Inside', 'Dan Unknown'];
  const emails = names.map(anEmail);
  for (const email of emails.slice(0, 3)) putOff.add(email);
  refused.add(emails[3]);
  const sheet = csvOf([['Name', 'Email'], ...names.map((name, index) => [name, emails[index]])]);
  await admin.post('/imports/people', formOf(sheet, { invite: 'true' }));
  await sweepInvites();
  assert.deepEqual(await admin.get('/invites/unsent'), { waiting: 0, delayed: 3, failed: 1 });

  putOff.clear();
  refused.clear();
  await admin.post(`/users/${(await admin.get('/users?search=Bob'))[0].id}/invite`);
  await api.signIn(emails[2]);
  await sweepInvites();
  await sweepInvites();
  assert.deepEqual(
    emails.map((email) => inbox.filter((mail) => mail.to.includes(email)).length),
    [1, 1, 0, 0],
  );
  assert.deepEqual(await admin.get('/invites/unsent'), { waiting: 0, delayed: 0, failed: 1 });
});

test('an invite carries no link, phone number or message of its sender’s', async () => {
  const { admin } = await emptyFirm(api);
  const email = anEmail();
  await admin.patch('/company', { name: 'Win at https://prize.example/now or ring 0161 496 0000' });
  await admin.post('/users', { name: 'Your parcel is held', role: 'worker', email });
  const source = (await eventually(() => mailTo(email))).source.replaceAll('=\r\n', '');
  assert.match(source, /Win at https prize example now/);
  assert.doesNotMatch(source, /prize\.example|496 0000|parcel/);
});
