import escapeHtml from 'validator/lib/escape.js';
import { pounds } from '../../../../rules/basics/money.js';
import { colours } from '../../utils/theme';
import { dueNotice, fileName, monthName, NIL_MONTH, ratesOf, ROUNDING, wholePounds } from './wording';

const STYLE = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 10pt Helvetica, Arial, sans-serif; }
  h1, h2 { color: ${colours.brand}; break-after: avoid; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 22pt 0 4pt; font-size: 12pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 0 5pt 10pt; border-bottom: 0.5pt solid silver; text-align: right; white-space: nowrap; }
  tr > :first-child { padding-left: 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
  thead th { border-bottom: 1pt solid; }`;

const EXACT = {
  Rate: (row) => row.rates_pct && ratesOf(row),
  Gross: (row) => pounds(row.gross_pence),
  Materials: (row) => pounds(row.materials_pence),
  Deduction: (row) => pounds(row.deduction_pence),
  Net: (row) => pounds(row.net_pence),
};

const FOR_RETURN = {
  UTR: (row) => row.user_id && (row.utr ?? 'None'),
  Gross: (row) => wholePounds(row.return_gross_pence),
  Materials: (row) => wholePounds(row.return_materials_pence),
  Deduction: EXACT.Deduction,
};

const tag = (name, text) => `<${name}>${escapeHtml(text ?? '')}</${name}>`;
const line = (cell, texts) => `<tr>${texts.map((text) => tag(cell, text)).join('')}</tr>`;

const table = (title, columns, { rows, totals }) => {
  const cells = (name, row) => [name, ...Object.values(columns).map((read) => read(row))];
  const body = rows.map((row) => line('td', cells(row.name, row))).join('') + line('th', cells('Total', totals));
  return `${tag('h2', title)}<table><thead>${line('th', ['Subcontractor', ...Object.keys(columns)])}</thead><tbody>${body}</tbody></table>`;
};

/** A tax month's summary as a page of HTML, to be printed or made into a PDF. */
export const summaryPage = (summary) => {
  const { name, utr } = summary.contractor;
  const figures = summary.rows.length
    ? [table('Payments', EXACT, summary), table('For the monthly return', FOR_RETURN, summary), tag('p', ROUNDING)]
    : [tag('h2', NIL_MONTH)];
  return [
    `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">${tag('title', fileName(summary))}<style>${STYLE}</style></head><body>`,
    tag('h1', 'CIS monthly summary'),
    tag('p', utr ? `${name}, UTR ${utr}` : name),
    tag('p', `Tax month ${monthName(summary)}. ${dueNotice(summary)}`),
    ...figures,
    '</body></html>',
  ].join('\n');
};
