import { statfs } from 'node:fs/promises';

const RESERVE_BYTES = 1024 ** 3;

/** The bytes that uploads and backups may still take. They leave 1 GB, or a tenth of a small disk, for the database. */
export const roomIn = async (folder) => {
  const { bavail, blocks, bsize } = await statfs(folder);
  return bavail * bsize - Math.min(RESERVE_BYTES, (blocks * bsize) / 10);
};
