// Making an embedded database takes longer than most test files, so each kind is made once and then copied.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { stampOf } from '../../../scripts/stamp.js';

const run = promisify(execFile);
const ROOT = new URL('../../../', import.meta.url);
const inProject = (file) => fileURLToPath(new URL(file, ROOT));

const CACHE = inProject('node_modules/.cache/putlog-databases');
const LOAD = `const db = await import('${new URL('api/src/db/open.js', ROOT)}');`;
const OPEN = 'await db.openDatabase();';
const SEED = `await (await import('${new URL('api/src/demo/seed.js', ROOT)}')).seedDemo();`;

const SEEDED_AT = '2027-01-07T09:58:00Z';

const BLANK = { name: 'blank', sources: ['api/src/db/embedded'], script: 'await db.connectDatabase();' };
const EMPTY = { name: 'empty', sources: ['api/src/db'], script: OPEN, from: BLANK };
// Its clock is set back, so that nothing in it is later than the start of a suite.
const DEMO = {
  name: 'demo',
  sources: ['api/src', 'rules'],
  script: OPEN + SEED,
  from: EMPTY,
  settings: () => ({ TEST_CLOCK_AHEAD_MS: Date.parse(SEEDED_AT) - Date.now() + globalThis.clockAheadMs }),
};

// Several test files may each make one at once. The first to finish is kept.
const make = async (kind, kept) => {
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(path.join(CACHE, 'draft-'));
  if (kind.from) await copy(kind.from, draft);
  const env = { ...process.env, DATA_DIR: draft, DATABASE_URL: '', ...kind.settings?.() };
  await run(process.execPath, ['--input-type=module', '--eval', `${LOAD} ${kind.script} await db.closeDatabase();`], {
    env,
  });
  await rename(draft, kept).catch(() => rm(draft, { recursive: true }));
  for (const name of await readdir(CACHE))
    if (name.startsWith(kind.name) && name !== path.basename(kept))
      await rm(path.join(CACHE, name), { recursive: true, force: true });
};

const copy = async (kind, dataDir) => {
  const kept = path.join(CACHE, `${kind.name}-${stampOf(kind.sources.map(inProject))}`);
  if (!existsSync(kept)) await make(kind, kept);
  // Several times quicker than Node's own copy.
  await run('cp', ['-Rp', `${kept}/.`, dataDir]);
};

const copyIfMissing = (kind) => async (env) => {
  if (!env.DATABASE_URL && !existsSync(path.join(env.DATA_DIR, 'database'))) await copy(kind, env.DATA_DIR);
};

/** Leaves empty embedded storage as its first start would. */
export const skipFirstStart = copyIfMissing(EMPTY);

/** Gives empty embedded storage a database with no tables, which a restore would otherwise make. */
export const skipMakingDatabase = copyIfMissing(BLANK);

/** Fills empty embedded storage with the demo firm. */
export const copyDemo = (env) => copy(DEMO, env.DATA_DIR);
