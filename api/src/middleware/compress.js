import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import compression from 'compression';

// The quickest settings: at the usual ones, packing a big reply takes longer than making it.
const GZIP = { level: 1 };
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };

export const compress = compression({ ...GZIP, brotli: BROTLI });

/** By content encoding, for a reply that is packed once and sent many times. */
export const PACKERS = {
  br: (text) => promisify(brotliCompress)(text, BROTLI),
  gzip: (text) => promisify(gzip)(text, GZIP),
};
