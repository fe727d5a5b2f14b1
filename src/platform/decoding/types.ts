import type { SkImage } from '@shopify/react-native-skia';

import type { DecoderResult } from '@/domain/codes/normalizeDecodedCode';
import type { Photo } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';

export const TEMPORARY_IMAGE_DIRECTORY = 'cache/decode';

/** One pass of the platform's barcode decoder over a still image. */
export interface ImageDecoder {
  /** Reads the dimensions from the file's header. Rejects when the file is not a supported image. */
  getImageSize(uri: string): Promise<Size>;
  /** Rejects when the file is not a readable image. */
  decodeFile(photo: Photo): Promise<DecoderResult[]>;
  /** Reads `image` synchronously, so the caller can dispose of it before the promise settles. */
  decodeSkiaImage(image: SkImage): Promise<DecoderResult[]>;
  /** Returns the file at full resolution in an encoding that Skia reads, which excludes HEIC and AVIF. */
  transcodeFile(uri: string): Promise<Uint8Array>;
}

export interface SharedImageSource {
  /** True from the arrival of a share until `takeImage` settles. */
  hasImage(): boolean;
  /** Returns the URI of a temporary copy of the image that another app shared, once, and otherwise null. */
  takeImage(): Promise<string | null>;
  /** Calls `listener` when an image reaches the running app. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface DecodingServices {
  loadImageDecoder(): Promise<ImageDecoder>;
  sharedImages: SharedImageSource;
}
