// Loaded into a server with --require. While the file named by DISK_FAULT exists, the disk fails in the way that the file names.
const fs = require('node:fs');

const FAULTS = {
  full: { call: 'writeSync', code: 'ENOSPC' },
  unsyncable: { call: 'fsyncSync', code: 'EIO' },
};

const currentFault = () => fs.existsSync(process.env.DISK_FAULT) && fs.readFileSync(process.env.DISK_FAULT, 'utf8');

for (const [name, { call, code }] of Object.entries(FAULTS)) {
  const real = fs[call];
  fs[call] = (file, ...rest) => {
    if (fs.fstatSync(file).isFile() && currentFault() === name) throw Object.assign(new Error(code), { code });
    return real(file, ...rest);
  };
}
