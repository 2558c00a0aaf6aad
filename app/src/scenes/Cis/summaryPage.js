import { pounds } from '../../../../rules/basics/money.js';
import { printable, tableRow, tag } from '../../utils/html';
import { dueNotice, fileName, monthName, NIL_MONTH, ratesOf, ROUNDING, wholePounds } from './wording';

const EXACT = {
  Rate: (row) => row.rates_pct && ratesOf(row),
  Gross: (row) => pounds(row.gross_pence),
  Materials: (row) => pounds(row.materials_pence),
  Deduction: (row) => pounds(row.deduction_pence),
  Net: (row) => pounds(row.net_pence),
};

const FOR_RETURN = {
  UTR: (row) => row.user_id && (row.utr ?? 'None'),
  'Verification no.': (row) => row.verification_number,
  Gross: (row) => wholePounds(row.return_gross_pence),
  Materials: (row) => wholePounds(row.return_materials_pence),
  Deduction: EXACT.Deduction,
};

const table = (title, columns, { rows, totals }) => {
  const cells = (name, row) => [name, ...Object.values(columns).map((read) => read(row))];
  const body =
    rows.map((row) => tableRow('td', cells(row.name, row))).join('') + tableRow('th', cells('Total', totals));
  return `${tag('h2', title)}<table><thead>${tableRow('th', ['Subcontractor', ...Object.keys(columns)])}</thead><tbody>${body}</tbody></table>`;
};

/** A tax month's summary as a page of HTML, to be printed or made into a PDF. */
export const summaryPage = (summary) => {
  const { name, utr } = summary.contractor;
  const figures = summary.rows.length
    ? [table('Payments', EXACT, summary), table('For the monthly return', FOR_RETURN, summary), tag('p', ROUNDING)]
    : [tag('h2', NIL_MONTH)];
  return printable(fileName(summary), [
    tag('h1', 'CIS monthly summary'),
    tag('p', utr ? `${name}, UTR ${utr}` : name),
    tag('p', `Tax month ${monthName(summary)}. ${dueNotice(summary)}`),
    ...figures,
  ]);
};
