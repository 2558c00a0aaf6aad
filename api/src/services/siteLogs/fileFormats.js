import { fileTypeFromBuffer } from 'file-type';
import { ATTACHMENT_TYPES } from '../../../../rules/siteLogs/attachments.js';
import { invalid } from '../../../../rules/basics/refusal.js';

const SVG_START = /^\s*(<\?xml [^<>]*\?>\s*)?(?=<svg\s)/;
const SHAPES = 'svg|g|path|polyline|line|circle|rect';
const ATTRIBUTES =
  'xmlns|version|viewBox|width|height|d|points|[cr]?[xy][12]?|r|fill|stroke(?:-width|-linecap|-linejoin)?';
const PLAIN_TAG = new RegExp(`</?(?:${SHAPES})(?:\\s+(?:${ATTRIBUTES})=(?:"[^"<>&(]*"|'[^'<>&(]*'))*\\s*/?>`, 'g');

// An SVG can hold scripts and links, so one is taken only if it holds nothing but shapes.
const isPlainDrawing = (text) => SVG_START.test(text) && !text.replace(SVG_START, '').replace(PLAIN_TAG, '').trim();

const detect = async (type, bytes) => {
  if (type === 'signature' && isPlainDrawing(bytes.toString())) return { ext: 'svg', mime: 'image/svg+xml' };
  // A file that is cut short can make the reader throw.
  return fileTypeFromBuffer(bytes).catch(() => undefined);
};

/** The file's { ext, mime }, read from its content and never from its name. Refuses one that is not what `type` claims. */
export const formatOf = async (type, bytes) => {
  const { noun, formats, described } = ATTACHMENT_TYPES[type];
  const format = await detect(type, bytes);
  if (!formats.includes(format?.ext)) throw invalid(`That file cannot be a ${noun}: it is not ${described}.`, 'file');
  // WebM and MP4 look the same from outside whether or not they hold pictures.
  return type === 'voice' ? { ext: format.ext, mime: format.mime.replace(/^video/, 'audio') } : format;
};
