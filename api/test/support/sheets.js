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
