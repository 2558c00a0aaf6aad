// read-excel-file gives 42 for a cell that Excel shows as 0042, and nothing for one that shows #REF!.
// Both would be misread in silence, so they are made text cells before it reads the workbook.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const CELL = /<((?:\w+:)?)c( [^<>]*[^<>/])>(?:<\1f[^<>]*>(?:[^<]*<\/\1f>)?)?<\1v>([^<]*)<\/\1v>/g;

const attributeOf = (tag, name) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

const tagsIn = (xml, name) => xml.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];

/** For each cell style, the number of digits that it pads to with zeros, or 0. */
const paddingsIn = (styles) => {
  const formats = new Map(
    tagsIn(styles, 'numFmt').map((tag) => [attributeOf(tag, 'numFmtId'), attributeOf(tag, 'formatCode')]),
  );
  const [, cellStyles = ''] = styles.split(/<\/?(?:\w+:)?cellXfs\b/);
  return tagsIn(cellStyles, 'xf').map(
    (tag) => /^0{2,20}$/.exec(formats.get(attributeOf(tag, 'numFmtId')))?.[0].length ?? 0,
  );
};

const withTextCells = (sheet, paddings) =>
  sheet.replace(CELL, (cell, prefix, attributes, value) => {
    const type = attributeOf(attributes, 't') ?? 'n';
    const digits = type === 'n' && /^\d+$/.test(value) ? paddings[attributeOf(attributes, 's')] : 0;
    if (type !== 'e' && !digits) return cell;
    const text = value.padStart(digits, '0');
    return `<${prefix}c r="${attributeOf(attributes, 'r')}" t="str"><${prefix}v>${text}</${prefix}v>`;
  });

export const withCellsAsShown = (workbook) => {
  const parts = unzipSync(workbook, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const paddings = paddingsIn(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const name of Object.keys(parts).filter((each) => each.startsWith('xl/worksheets/')))
    parts[name] = strToU8(withTextCells(strFromU8(parts[name]), paddings));
  return zipSync(parts, { level: 0 });
};
