import { constants } from 'node:zlib';
import compression from 'compression';

// The quickest settings: at the usual ones, packing a big reply takes longer than making it.
const GZIP = { level: 1 };
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };

export const compress = compression({ ...GZIP, brotli: BROTLI });
