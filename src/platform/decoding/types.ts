import type { SkImage } from '@shopify/react-native-skia';

import type { DecoderResult } from '@/domain/codes/normalizeDecodedCode';
import type { Size } from '@/domain/geometry';

/** One pass of the platform's barcode decoder over a still image. */
export interface ImageDecoder {
  /** Reads the dimensions from the file's header. Rejects when the file is not a supported image. */
  getImageSize(uri: string): Promise<Size>;
  /** Rejects when the file is not a readable image. */
  decodeFile(uri: string): Promise<DecoderResult[]>;
  decodeSkiaImage(image: SkImage): Promise<DecoderResult[]>;
  /** Returns the file at full resolution in an encoding that Skia reads, which excludes HEIC and AVIF. */
  transcodeFile(uri: string): Promise<Uint8Array>;
}

export interface DecodingServices {
  imageDecoder: ImageDecoder;
}
