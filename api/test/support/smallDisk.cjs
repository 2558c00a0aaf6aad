// Loaded into a server with --require. The disk reports DISK_FREE_MB free, of a terabyte.
const { syncBuiltinESMExports } = require('node:module');
const fs = require('node:fs/promises');

fs.statfs = async () => ({ bsize: 1024 ** 2, blocks: 1024 ** 2, bavail: Number(process.env.DISK_FREE_MB) });
syncBuiltinESMExports();
