// Loaded into a server before it starts. Then, and on SIGUSR2, its clock jumps to the instant in CLOCK_FILE, and runs on from there.
import { readFileSync } from 'node:fs';

const RealDate = Date;
let offset = 0;

globalThis.Date = class extends RealDate {
  constructor(...given) {
    super(...(given.length ? given : [RealDate.now() + offset]));
  }

  static now = () => RealDate.now() + offset;

  static [Symbol.hasInstance] = (value) => value instanceof RealDate;
};

const move = () => {
  const instant = readFileSync(process.env.CLOCK_FILE, 'utf8');
  offset = RealDate.parse(instant) - RealDate.now();
  console.log(`Clock moved to ${instant}`);
};

move();
process.on('SIGUSR2', move);
