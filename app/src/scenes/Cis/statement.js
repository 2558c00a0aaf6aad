// The payment and deduction statement that a contractor must give each subcontractor, for a tax month.
import { pounds } from '../../../../rules/basics/money.js';
import { needsVerificationNumber } from '../../../../rules/cis/cis.js';
import { sharePdf } from '../../services/device/pdf';
import { fullDate } from '../../utils/format';
import { printable, tableRow, tag } from '../../utils/html';
import { fileName, ratesOf } from './wording';

/** Its sections, each a list of [label, value], for the screen and the page alike. */
export const statementOf = ({ contractor, to }, row) => ({
  Contractor: [
    ['Name', contractor.name],
    ['Employer’s tax reference', contractor.employer_reference ?? 'Not given'],
    ['Tax month ended', fullDate(to)],
  ],
  Subcontractor: [
    ['Name', row.name],
    ['UTR', row.utr ?? 'Not given'],
    ...(needsVerificationNumber(row) ? [['Verification number', row.verification_number ?? 'Not given']] : []),
  ],
  Payment: [
    ['Gross amount paid, without VAT', pounds(row.gross_pence)],
    ['Less cost of materials', pounds(row.materials_pence)],
    ['Amount liable to deduction', pounds(row.gross_pence - row.materials_pence)],
    [`Amount deducted, at ${ratesOf(row)}`, pounds(row.deduction_pence)],
    ['Amount payable', pounds(row.net_pence)],
  ],
});

const pageOf = (summary, row) => {
  const section = ([title, lines]) =>
    `${tag('h2', title)}<table>${lines.map((line) => tableRow('td', line)).join('')}</table>`;
  const sections = Object.entries(statementOf(summary, row)).map(section).join('');
  return `<section>${tag('h1', 'Payment and deduction statement')}${tag('p', 'Construction Industry Scheme')}${sections}${tag('p', 'Keep this statement for your tax return.')}</section>`;
};

const forFileName = (name) => name.replace(/[\s/\\:*?"<>|.#%]+/g, '-');

/** A page for each of `rows`. */
export const shareStatements = (summary, rows = summary.rows) => {
  const name = `${fileName(summary)}-${rows.length === 1 ? `statement-${forFileName(rows[0].name)}` : 'statements'}`;
  return sharePdf({
    name,
    html: printable(
      name,
      rows.map((row) => pageOf(summary, row)),
    ),
  });
};
