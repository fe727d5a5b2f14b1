import { isImageTooLarge } from '@/domain/codes/imageLimits';
import { normalizeDecodedCodes } from '@/domain/codes/normalizeDecodedCode';
import type { Photo } from '@/domain/documents/types';

import { retryDecode } from './retryDecode';
import type { DecodeOptions, DecodeOutcome, DecodeServices } from './types';

/** Reads the codes in `photo`. It never rejects, and loads Skia only if the first pass finds nothing. */
export async function decodeImage(
  services: DecodeServices,
  photo: Photo,
  options: DecodeOptions = {},
): Promise<DecodeOutcome> {
  if (isImageTooLarge(photo)) return { status: 'tooLarge' };
  try {
    const imageDecoder = await services.loadImageDecoder();
    const codes = normalizeDecodedCodes(await imageDecoder.decodeFile(photo));
    if (codes.length > 0) return { status: 'found', codes };
  } catch {
    return { status: 'unreadable' };
  }
  return retryDecode(services, photo.uri, options).catch((error: unknown) => ({
    status: 'interrupted',
    error,
  }));
}
