import { randomUUID } from 'node:crypto';

const startingWith = (start, size) => Buffer.concat([Buffer.from(start, 'latin1')], size);

// A format is read from a file's first bytes, so the rest can be padding.
export const jpeg = (size = 2000) => startingWith('\xff\xd8\xff\xe0\0\x10JFIF', size);
export const m4a = (size = 2000) => startingWith('\0\0\0\x1cftypM4A ', size);
export const pdf = (size = 2000) => startingWith('%PDF-1.7\n', size);
export const drawing = (inside = '<path d="M10 20L30 40" stroke="#111" fill="none"/>') =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 300">${inside}</svg>`);

/** The body of POST /attachments. The file's name and declared type say nothing true about it. */
export const uploadOf = (bytes, fields) => {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) form.set(name, value);
  if (bytes) form.set('file', new Blob([bytes], { type: 'text/html' }), '../page.html');
  return form;
};
