import bwipjs from 'bwip-js';

import { getEncoderOptions } from '../../src/domain/getEncoderOptions';

/** Returns a PNG buffer of `value` encoded in `format`. `options` are further bwip-js options. */
export function createCodeImage(value, format = 'qr_code', options = {}) {
  return bwipjs.toBuffer({ ...getEncoderOptions({ value, format }), ...options });
}
