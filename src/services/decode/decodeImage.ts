import { isImageTooLarge } from '@/domain/codes/imageLimits';
import { normalizeDecodedCodes } from '@/domain/codes/normalizeDecodedCode';

import { retryDecode } from './retryDecode';
import type { DecodeOptions, DecodeOutcome, DecodeServices } from './types';

/** Reads the codes in the image at `uri`. It never rejects, and loads Skia only if the first pass finds nothing. */
export async function decodeImage(
  services: DecodeServices,
  uri: string,
  options: DecodeOptions = {},
): Promise<DecodeOutcome> {
  try {
    const imageDecoder = await services.loadImageDecoder();
    if (isImageTooLarge(await imageDecoder.getImageSize(uri))) return { status: 'tooLarge' };
    const codes = normalizeDecodedCodes(await imageDecoder.decodeFile(uri));
    if (codes.length > 0) return { status: 'found', codes };
  } catch {
    return { status: 'unreadable' };
  }
  return retryDecode(services, uri, options).catch((error: unknown) => ({ status: 'interrupted', error }));
}
