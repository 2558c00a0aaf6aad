import { request } from '../services/api';
import { shareText } from '../services/device/shareFile';
import { withQuery } from '../services/http.js';

const BYTE_ORDER_MARK = '\ufeff';
const TIMEOUT_MS = 300_000;

/** Fetches a CSV and shares or downloads it. Reading it as text drops the mark that Excel needs, so that goes back on. */
export const shareCsv = async (name, path, query, { forExcel = true } = {}) => {
  const text = await request(withQuery(path, query), { accept: 'text/csv', timeout: TIMEOUT_MS });
  await shareText({ name, type: 'text/csv', text: (forExcel ? BYTE_ORDER_MARK : '') + text.replace(/^\ufeff/, '') });
};
