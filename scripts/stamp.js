import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const filesIn = (source) =>
  statSync(source).isFile() ? [source] : readdirSync(source).flatMap((name) => filesIn(path.join(source, name)));

/** Runs `work` unless `sources` are as they were when it last finished. */
export const whenChanged = async (sources, stampFile, work) => {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn).sort()) hash.update(file).update(readFileSync(file));
  const stamp = hash.digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  await work();
  writeFileSync(stampFile, stamp);
};
