import { isImageTooLarge } from '@/domain/codes/imageLimits';
import { normalizeDecodedCodes } from '@/domain/codes/normalizeDecodedCode';
import type { DecodedCode } from '@/domain/scan';
import type { AppServices } from '@/platform/services';

export type DecodeFailure = 'notFound' | 'unreadable' | 'tooLarge';

export type DecodeOutcome = { status: 'found'; codes: DecodedCode[] } | { status: DecodeFailure };

interface DecodeOptions {
  signal?: AbortSignal;
  onProgress?(progress: number): void;
}

export async function decodeImage(
  { imageDecoder }: Pick<AppServices, 'imageDecoder'>,
  uri: string,
  _options: DecodeOptions = {},
): Promise<DecodeOutcome> {
  try {
    if (isImageTooLarge(await imageDecoder.getImageSize(uri))) return { status: 'tooLarge' };
    const codes = normalizeDecodedCodes(await imageDecoder.decodeFile(uri));
    return codes.length > 0 ? { status: 'found', codes } : { status: 'notFound' };
  } catch {
    return { status: 'unreadable' };
  }
}
