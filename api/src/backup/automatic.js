// The daily backup, as a scheduled task.
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { DAY, HOUR, londonTime, nowInstant, today, toMs } from '../../../rules/basics/time.js';
import { config } from '../config.js';
import { isEmbedded, sql, unlessTaken } from '../db/connection.js';
import { isDiskFull } from '../db/outage.js';
import { readServerState, updateServerState } from '../db/serverState.js';
import { databaseName } from '../db/whereabouts.js';
import { roomIn } from '../diskRoom.js';
import { log } from '../log.js';
import { checkUploadsFolder } from '../services/plumbing/uploadsFolder.js';
import { dumpBetweenRequests, dumpDatabase } from './dump.js';
import { countRecords } from './progress.js';
import { writeBackup } from './write.js';

const KEPT = 7;
const QUIET_HOUR = '02';

// Numbered, so that which are the oldest does not depend on the clock.
const NAME = /^daily-\w{8}-(\d{5,})-\d{4}-\d\d-\d\d\.backup$/;

const numberOf = (name) => Number(NAME.exec(name)[1]);

// Another installation may share the folder, and its backups are not this one's to remove.
const ownPrefix = async () => `daily-${(await readServerState()).database_id.slice(0, 8)}-`;

const listOwn = async (prefix) => (await readdir(config.BACKUP_DIR)).filter((name) => name.startsWith(prefix));

const listBackups = async (prefix) =>
  (await listOwn(prefix)).filter((name) => NAME.test(name)).sort((a, b) => numberOf(a) - numberOf(b));

const remove = (names) => Promise.all(names.map((name) => rm(path.join(config.BACKUP_DIR, name), { force: true })));

// A backup of nothing would be the newest, and in time the only kind, after a start on the wrong folder.
const isDue = async () => {
  if (!(await sql('SELECT FROM companies LIMIT 1')).length) return false;
  const age = Math.abs(Date.now() - toMs((await readServerState()).backed_up_at));
  return age > (londonTime(Date.now()).startsWith(QUIET_HOUR) ? 12 * HOUR : DAY);
};

const checkRoom = async (bytes = 0) => {
  if ((await roomIn(config.BACKUP_DIR)) < bytes)
    throw Object.assign(new Error(`There is too little free space in ${config.BACKUP_DIR}`), { code: 'ENOSPC' });
};

/** Returns when it began. */
const backUp = async (signal) => {
  await checkUploadsFolder({ claims: false });
  await mkdir(config.BACKUP_DIR, { recursive: true, mode: 0o700 });
  const prefix = await ownPrefix();
  await remove((await listOwn(prefix)).filter((name) => name.endsWith('.part')));

  const earlier = await listBackups(prefix);
  const number = earlier.length ? numberOf(earlier.at(-1)) + 1 : 1;
  const file = path.join(config.BACKUP_DIR, `${prefix}${String(number).padStart(5, '0')}-${today()}.backup`);
  const [startedAt, count] = [nowInstant(), countRecords()];
  await writeBackup(file, isEmbedded ? dumpBetweenRequests : dumpDatabase, async (record) => {
    signal.throwIfAborted();
    await checkRoom(record.content?.length);
    count.add(record);
  });
  await remove((await listBackups(prefix)).slice(0, -KEPT));
  log(`Backed up ${count.tally()} of ${databaseName()} to ${file}.`);
  return startedAt;
};

const backUpAndRecord = async (signal) => {
  try {
    if (await isDue()) await updateServerState({ backed_up_at: await backUp(signal), backup_failure: null });
  } catch (error) {
    if (signal.aborted) return;
    await updateServerState({ backup_failure: isDiskFull(error) ? 'no_room' : 'fault' });
    throw error;
  }
};

export const dailyBackup = {
  name: 'dailyBackup',
  when: '20 * * * *',
  whateverTheClock: true,
  run: (signal) => (isEmbedded ? backUpAndRecord(signal) : unlessTaken('daily backup', () => backUpAndRecord(signal))),
};
