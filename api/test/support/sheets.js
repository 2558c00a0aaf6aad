// Files for an import, made from rows of cells.
import { stringify } from 'csv-stringify/sync';
import { strToU8, zipSync } from 'fflate';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const FORMATS = ['General', 'dd/mm/yyyy', '0000', '0%'];

export const csvOf = (rows, options) => stringify(rows, options);

/** A number as Excel holds it, with the format in which it shows it. */
export const formatted = (value, format) => ({ value, style: FORMATS.indexOf(format) });

export const failedFormula = (error) => ({ error });

const cellXml = (cell, address) => {
  if (cell === null || cell === '') return '';
  if (cell.error) return `<c r="${address}" t="e"><f>A1/0</f><v>${cell.error}</v></c>`;
  if (typeof cell !== 'string') return `<c r="${address}" s="${cell.style ?? 0}"><v>${cell.value ?? cell}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${cell.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</t></is></c>`;
};

const rowXml = (cells, place) => {
  const inside = cells.map((cell, column) => cellXml(cell, `${String.fromCharCode(65 + column)}${place + 1}`));
  return `<row r="${place + 1}">${inside.join('')}</row>`;
};

const each = (items, xmlOf) => items.map((item, place) => xmlOf(item, place + 1)).join('');

/** An xlsx from { 'Sheet name': rows }. In place of rows, a sheet may be the XML inside its sheetData. */
export const workbookOf = (sheets, { date1904 = false } = {}) => {
  const names = Object.keys(sheets);
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><workbookPr date1904="${Number(date1904)}"/>
      <sheets>${each(names, (name, id) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${PACKAGE}/relationships">
      ${each(names, (name, id) => `<Relationship Id="s${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}
      <Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}">
      <numFmts>${each(FORMATS, (format, id) => `<numFmt numFmtId="${163 + id}" formatCode="${format}"/>`)}</numFmts>
      <cellXfs>${each(FORMATS, (format, id) => `<xf numFmtId="${163 + id}"/>`)}</cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, place) => {
    const data = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/sheet${place + 1}.xml`] =
      `<worksheet xmlns="${MAIN}"><sheetData>${data}</sheetData></worksheet>`;
  });
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))));
};

/** The body of an import. The file's name and declared type say nothing about it. */
export const formOf = (file, fields = {}) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([file]), 'upload');
  return form;
};

const cellsOf = (text) =>
  text
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));

export const STAFF = cellsOf(`
  Works No | Forename | Surname  | Mobile       | E-mail            | Position   | Gang  | Rate    | Per   | CIS   | UTR
  0021     | Dot      | Harker   | 07700 900021 | dot@example.com   | Supervisor | North | £23.75  | hour  |       |
  0022     | Ciarán   | O’Dowd   | 07700 900022 | ciaran@example.com | Worker    | North | £19.25  | hour  |       |
  0023     | Zoë      | Marsh    | 07700 900023 | zoe@example.com   | Worker     | North | £175.00 | day   | 20%   | 22345 67890
  0024     | Imran    | Shah     | 07700 900024 | imran@example.com | Supervisor | South | £23.75  | hour  |       |
  0025     | Baz      | Tull     |              |                   | Worker     | South | £15.00  | hour  |       |
  0026     | Begoña   | Ruiz     | 07700 900026 | bego@example.com  | Worker     | South |         | price | Gross | 2108834503`);

export const JOBS = cellsOf(`
  Job No | Client        | Site address        | Postcode | Stage       | Value      | Start date
  0310   | Calder Build  | Weir House, Block 1 | HX7 6AB  | In progress | £14,250.00 | 05/01/2026
  0311   | Calder Build  | Weir House, Block 2 | HX7 6AB  | Won         | £8,900.50  | 23/02/2026
  0312   | D’Arcy Roofs  | 9 Chapel Row        | LS2 7EY  | Quoted      |            |`);
