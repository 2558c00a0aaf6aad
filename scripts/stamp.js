import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const filesIn = (source) =>
  statSync(source).isFile() ? [source] : readdirSync(source).flatMap((name) => filesIn(path.join(source, name)));

/** Text that changes whenever any of these files or folders does. */
export const stampOf = (sources) => {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn).sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
};

/** Runs `work` unless `sources` are as they were when it last finished. */
export const whenChanged = async (sources, stampFile, work) => {
  const stamp = stampOf(sources);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  await work();
  writeFileSync(stampFile, stamp);
};
