import type { SkImage } from '@shopify/react-native-skia';

import { createCodeConfirmer } from '@/domain/codes/createCodeConfirmer';
import { normalizeDecodedCodes } from '@/domain/codes/normalizeDecodedCode';
import { isTruncatedImage } from '@/domain/documents/photoBytes';
import type { DecodedCode } from '@/domain/scan';
import { createRasterImage } from '@/imaging/codeRetry/createRasterImage';
import { planRetries } from '@/imaging/codeRetry/planRetries';
import { runInSkiaScope, type SkiaApi } from '@/imaging/skia';
import type { ImageDecoder } from '@/platform/decoding/types';

import type { DecodeOptions, DecodeOutcome, DecodeServices } from './types';

const RETRY_BUDGET_MS = 3000;

/** Rendering blocks the thread, so progress and a tap on Cancel are handled only between its steps. */
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

async function runRetries(
  imageDecoder: ImageDecoder,
  skia: SkiaApi,
  source: SkImage,
  { signal, onProgress, getTimeMs = () => performance.now() }: DecodeOptions,
): Promise<DecodedCode[]> {
  await yieldToEventLoop();
  if (signal?.aborted) return [];
  const startTime = getTimeMs();
  const confirmCodes = createCodeConfirmer();
  const renderers = runInSkiaScope(skia, (scope) => planRetries(scope, source));
  for (const [index, renderImage] of renderers.entries()) {
    await yieldToEventLoop();
    const budgetFraction = (getTimeMs() - startTime) / RETRY_BUDGET_MS;
    if (signal?.aborted || budgetFraction >= 1) break;
    onProgress?.(Math.max(budgetFraction, index / renderers.length));
    const results = await runInSkiaScope(skia, (scope) => {
      const image = renderImage(scope);
      return image ? imageDecoder.decodeSkiaImage(image) : [];
    });
    const codes = confirmCodes(normalizeDecodedCodes(results));
    if (codes.length > 0) return codes;
  }
  return [];
}

/** Runs the decoder on transformed copies of the image until a code is confirmed or the budget is spent. */
export async function retryDecode(
  { files, loadImageDecoder, loadSkia }: DecodeServices,
  uri: string,
  options: DecodeOptions,
): Promise<DecodeOutcome> {
  const bytes = await files.readExternalFile(uri);
  // Platform decoders read the first rows of a truncated file without an error.
  if (isTruncatedImage(bytes)) return { status: 'unreadable' };
  const [skia, imageDecoder] = await Promise.all([loadSkia(), loadImageDecoder()]);
  if (options.signal?.aborted) return { status: 'notFound' };
  const source =
    createRasterImage(skia, bytes) ?? createRasterImage(skia, await imageDecoder.transcodeFile(uri));
  if (!source) return { status: 'unreadable' };
  const codes = await runRetries(imageDecoder, skia, source, options).finally(() => source.dispose());
  return codes.length > 0 ? { status: 'found', codes } : { status: 'notFound' };
}
