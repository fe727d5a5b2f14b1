import type { DecodedCode } from '@/domain/scan';
import type { AppServices } from '@/platform/services';

export type DecodeServices = Pick<AppServices, 'loadImageDecoder' | 'files' | 'loadSkia'>;

export type DecodeOutcome =
  | { status: 'found'; codes: DecodedCode[] }
  | { status: 'notFound' | 'unreadable' | 'tooLarge' }
  /** The retries ended early, for example because memory or storage ran out. */
  | { status: 'interrupted'; error: unknown };

export interface DecodeOptions {
  signal?: AbortSignal;
  /** Called before each retry with a fraction in 0..1, and never after `signal` aborts. */
  onProgress?(progress: number): void;
  /** The clock that measures the retry budget. */
  getTimeMs?(): number;
}
