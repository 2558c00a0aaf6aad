import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DAY } from '../../../rules/basics/time.js';
import { clientFor } from './client.js';
import { emptyStorage } from './database.js';
import { copyDemo, skipFirstStart, skipMakingDatabase } from './firstStart.js';

const COMMAND = fileURLToPath(new URL('../../src/index.js', import.meta.url));
const KILLER = fileURLToPath(new URL('./killAtRename.cjs', import.meta.url));

// The test scripts set this, because a test's embedded database is gone before optimising its code would pay.
const NODE_FLAGS = process.execArgv.filter((flag) => flag === '--liftoff-only');

/** Starts the `putlog` command as its own process. */
export const spawnCommand = (env, { args = [], command = COMMAND, cwd } = {}) => {
  const child = spawn(process.execPath, [...NODE_FLAGS, command, ...args], { env: { ...process.env, ...env }, cwd });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await closed)[0];
  };
  return { child, closed, stop, output: () => output };
};

/** Runs the `putlog` command to its end. */
export const runCommand = async (env, args, options) => {
  const { closed, output } = spawnCommand(env, { args, ...options });
  return { status: (await closed)[0], output: output() };
};

/** Runs the `putlog` command, and resolves once it serves. Rejects with what it printed if it stops first. */
export const spawnServer = async (env, options) => {
  const { child, closed, stop, output } = spawnCommand(env, options);

  const printed = async (pattern, from = 0) => {
    while (!pattern.test(output().slice(from))) {
      if (await Promise.race([once(child.stdout, 'data').then(() => false), closed.then(() => true)]))
        throw new Error(output());
    }
    return pattern.exec(output().slice(from));
  };
  const [, printedUrl] = await printed(/running at (\S+)\/app\//);
  const url = printedUrl.replace('localhost', '127.0.0.1');

  /** The code that is printed for `email` as a result of `ask`. */
  const codeFor = async (email, ask) => {
    const from = output().length;
    await ask();
    return (await printed(new RegExp(`Sign-in code for ${email.replace(/[.+]/g, '\\$&')}: (\\d{6})`), from))[1];
  };
  // Where TRUST_PROXY is set, each sign-in comes from a network of its own, and so has its own allowance of codes.
  const signIn = async (email) => {
    const from = { 'x-forwarded-for': `10.${randomBytes(3).join('.')}` };
    const code = await codeFor(email, () => clientFor(url).post('/auth/code', { email }, from));
    const { token, user } = await clientFor(url).post('/auth/verify', { email, code }, from);
    return Object.assign(clientFor(url, token), { id: user.id, email });
  };
  const newCode = (email) => codeFor(email, () => clientFor(url).try.post('/auth/code', { email }));
  return { url, pid: child.pid, printed, output, codeFor, newCode, signIn, stop };
};

/** A server of its own with the demo firm, already seeded. Stopping it clears that away. */
export const spawnDemo = async () => {
  const { env, remove } = await emptyStorage({ embedded: true });
  await copyDemo(env);
  const server = await spawnServer(env, { args: ['demo', env.DATA_DIR] });
  return { ...server, stop: () => server.stop().then(remove) };
};

/** Settings that start the command with a clock that is `days` out, and ticks. */
export const clockOutBy = (days) => ({ TEST_CLOCK_AHEAD_MS: globalThis.clockAheadMs + days * DAY });

/** Settings that kill the command just before it renames a folder for the `count`th time. */
export const killedAtRename = (count) => ({
  KILL_AT_RENAME: count,
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(KILLER)}`,
});

/** Empty storage for one test, and a way to start servers on it. All of it is cleared away when the test ends. */
export const freshInstall = async (t, options) => {
  const { env, remove } = await emptyStorage(options);
  const starts = [];
  t.after(async () => {
    for (const { value: server } of await Promise.allSettled(starts)) await server?.stop('SIGKILL');
    await remove();
  });
  const startAfter = (prepare) => (settings, more) => {
    const given = { ...env, ...settings };
    starts.push(prepare(given).then(() => spawnServer(given, more)));
    return starts.at(-1);
  };
  return {
    env,
    start: startAfter(skipFirstStart),
    /** For a test of what a start makes of the folder as it stands. */
    startAsItIs: startAfter(async () => {}),
    restore: (file) => skipMakingDatabase(env).then(() => runCommand(env, ['restore', file])),
    run: (...args) => runCommand(env, args),
    pathOf: (...parts) => path.join(env.DATA_DIR, ...parts),
  };
};

/** The same people, calling a server that has been started again. */
export const callersAt = (server, ...people) =>
  people.map(({ token, id, email }) => Object.assign(clientFor(server.url, token), { id, email }));
