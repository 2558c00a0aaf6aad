import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { clientFor } from './client.js';

const COMMAND = fileURLToPath(new URL('../../src/index.js', import.meta.url));

/** Runs the `putlog` command as its own process, and resolves once it serves. Rejects with what it printed if it stops first. */
export const spawnServer = async (env, { args = [], command = COMMAND } = {}) => {
  const child = spawn(process.execPath, [command, ...args], { env: { ...process.env, ...env } });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const printed = async (pattern, from = 0) => {
    while (!pattern.test(output.slice(from))) {
      if (await Promise.race([once(child.stdout, 'data').then(() => false), closed.then(() => true)])) throw new Error(output);
    }
    return pattern.exec(output.slice(from));
  };
  const [, url] = await printed(/running at (\S+)\/app\//);

  /** The code that is printed for `email` as a result of `ask`. */
  const codeFor = async (email, ask) => {
    const from = output.length;
    await ask();
    return (await printed(new RegExp(`Sign-in code for ${email.replace(/[.+]/g, '\\$&')}: (\\d{6})`), from))[1];
  };
  const signIn = async (email) => {
    const code = await codeFor(email, () => clientFor(url).post('/auth/code', { email }));
    const { token, user } = await clientFor(url).post('/auth/verify', { email, code });
    return Object.assign(clientFor(url, token), { id: user.id, email });
  };
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await closed)[0];
  };
  return { url, pid: child.pid, printed, output: () => output, codeFor, signIn, stop };
};
