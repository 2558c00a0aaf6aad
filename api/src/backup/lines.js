// A backup is a series of records, each a line of JSON.

/** Not readline, which in later Nodes also breaks lines at U+2028, a character that JSON leaves as it is. */
export async function* recordsFrom(stream) {
  let rest = '';
  for await (const text of stream.setEncoding('utf8')) {
    const lines = text.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
}

/** A function that writes one record, and resolves once the stream has taken it. */
export const writerTo = (stream) => (record) =>
  new Promise((resolve, reject) =>
    stream.write(`${JSON.stringify(record)}\n`, (error) => (error ? reject(error) : resolve())),
  );
