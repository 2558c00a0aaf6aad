import escapeHtml from 'validator/lib/escape.js';
import { colours } from './theme';

const STYLE = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 10pt Helvetica, Arial, sans-serif; }
  h1, h2 { color: ${colours.brand}; break-after: avoid; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 22pt 0 4pt; font-size: 12pt; }
  section + section { break-before: page; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 0 5pt 10pt; border-bottom: 0.5pt solid silver; text-align: right; white-space: nowrap; }
  tr > :first-child { padding-left: 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
  thead th { border-bottom: 1pt solid; }`;

export const tag = (name, text) => `<${name}>${escapeHtml(text ?? '')}</${name}>`;

export const tableRow = (cell, texts) => `<tr>${texts.map((text) => tag(cell, text)).join('')}</tr>`;

/** A document to be printed or made into a PDF. */
export const printable = (title, parts) =>
  [
    `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style></head><body>`,
    ...parts,
    '</body></html>',
  ].join('\n');
