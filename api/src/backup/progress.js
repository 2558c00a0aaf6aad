const count = (number, noun) => `${number.toLocaleString('en-GB')} ${noun}${number === 1 ? '' : 's'}`;

export const countRecords = () => {
  let rows = 0;
  let files = 0;
  return {
    add: (record) => {
      if (record.type === 'rows') rows += record.rows.length;
      if (record.type === 'file') files += 1;
    },
    tally: () => `${count(rows, 'row')} and ${count(files, 'file')}`,
  };
};

/** Counts records, and reports on standard error: in place on a terminal, and now and then in a log. */
export const trackProgress = (doing) => {
  const { isTTY } = process.stderr;
  const { add, tally } = countRecords();
  let dueAt = 0;
  return {
    add: (record) => {
      add(record);
      if (Date.now() < dueAt) return;
      dueAt = Date.now() + (isTTY ? 200 : 10_000);
      process.stderr.write(`${doing}: ${tally()}…${isTTY ? '\r' : '\n'}`);
    },
    finish: () => {
      if (isTTY) process.stderr.clearLine(0);
      return tally();
    },
  };
};
