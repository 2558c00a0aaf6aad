import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { queryPostgres } from './database.js';

const WITH_POSTGRES = fileURLToPath(new URL('../../../scripts/with-postgres.sh', import.meta.url));

/** A PostgreSQL server that one test may stop and start without disturbing the others. */
export const ownPostgres = async (t) => {
  // The server lasts as long as `cat` has its input.
  const holder = spawn(WITH_POSTGRES, ['sh', '-c', 'echo "$TEST_DATABASE_URL"; cat'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const closed = once(holder, 'close');
  t.after(() => holder.stdin.end() && closed);
  const url = String(await once(holder.stdout, 'data')).trim();
  const [{ folder, bin }] = await queryPostgres(
    url,
    `SELECT current_setting('data_directory') AS folder, setting AS bin FROM pg_config WHERE name = 'BINDIR'`,
  );
  const { uid, gid } = statSync(folder);
  const control = (...args) =>
    promisify(execFile)(path.join(bin, 'pg_ctl'), ['-D', folder, '-w', ...args], { uid, gid, cwd: folder });
  // `restart` also starts a stopped server, with the options that it had.
  return {
    url,
    stop: (mode) => control('stop', '-m', mode),
    start: () => control('restart', '-l', path.join(folder, 'restart.log')),
  };
};
