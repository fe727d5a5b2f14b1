import type { EncodedImage, PageTaskInputs, PageTaskName, PageTaskResults } from '@/imaging/page/pageTasks';
import type { SkiaApi } from '@/imaging/skia';

/** JPEG quality of originals, 0..1. */
export const ORIGINAL_QUALITY = 0.92;

export interface ImagingServices {
  /** Returns Skia for drawing on the calling thread. */
  loadSkia(): Promise<SkiaApi>;
  /**
   * Re-encodes the image at `uri` upright, without metadata and within `MAX_PAGE_LONG_SIDE`, in a format that
   * Skia decodes. Resolves to null when the file is not a decodable image.
   */
  normalizePhoto(uri: string): Promise<EncodedImage | null>;
  /** Runs `executePageTask` on a background thread. Tasks run one at a time, in call order. */
  runPageTask<Name extends PageTaskName>(
    name: Name,
    input: PageTaskInputs[Name],
  ): Promise<PageTaskResults[Name]>;
}
