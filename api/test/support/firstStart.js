// Making an embedded database takes longer than most test files, so one is made and then copied.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const DB = new URL('../../src/db/', import.meta.url);
const CACHE = fileURLToPath(new URL('../../../node_modules/.cache/putlog-databases', import.meta.url));
const MAKE = `const db = await import('${new URL('open.js', DB)}'); await db.openDatabase(); await db.closeDatabase();`;

const keptFolder = () => {
  const hash = createHash('sha256');
  for (const name of readdirSync(new URL('migrations', DB)))
    hash.update(readFileSync(new URL(`migrations/${name}`, DB)));
  return path.join(CACHE, hash.digest('hex'));
};

// Several test files may each make one at once. The first to finish is kept.
const make = async (kept) => {
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(`${kept}-`);
  const env = { ...process.env, DATA_DIR: draft, DATABASE_URL: '' };
  await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', MAKE], { env });
  await rename(draft, kept).catch(() => rm(draft, { recursive: true }));
};

/** Leaves empty embedded storage as its first start would. */
export const skipFirstStart = async (env) => {
  const database = path.join(env.DATA_DIR, 'database');
  if (env.DATABASE_URL || existsSync(database)) return;
  const kept = keptFolder();
  if (!existsSync(kept)) await make(kept);
  // Several times quicker than Node's own copy.
  await promisify(execFile)('cp', ['-Rp', path.join(kept, 'database'), database]);
};
