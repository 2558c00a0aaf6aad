// Loaded into a command with --require. It is killed just before the rename whose number is KILL_AT_RENAME.
const fs = require('node:fs');
const { isMainThread } = require('node:worker_threads');

const { renameSync } = fs;
let count = 0;

if (isMainThread)
  fs.renameSync = (...names) => {
    count += 1;
    if (count === Number(process.env.KILL_AT_RENAME)) process.kill(process.pid, 'SIGKILL');
    return renameSync(...names);
  };
