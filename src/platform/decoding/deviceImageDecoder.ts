import { scanFromURLAsync } from 'expo-camera';
import { Image, Platform } from 'react-native';

import { CAMERA_BARCODE_TYPES } from '@/domain/codes/cameraBarcodeTypes';
import type { DecoderResult } from '@/domain/codes/normalizeDecodedCode';
import type { Photo } from '@/domain/documents/types';
import { IMAGE_FORMATS } from '@/imaging/skia';
import { deviceFileStore } from '@/platform/files/deviceFileStore';
import { encodeImageFile } from '@/platform/imaging/encodeImageFile';

import type { ImageDecoder } from './types';
import { writeTemporaryImage } from './writeTemporaryImage';
import { ScanwrenNative } from '../../../modules/scanwren-native';

/** ML Kit takes a bitmap of the whole file, whose 4 bytes per pixel are still allocated when retries start. */
const MAX_BITMAP_PIXEL_COUNT = 25_000_000;
const REPLACEMENT_CHARACTER = '\uFFFD';

type DecodeUri = (uri: string) => Promise<DecoderResult[]>;

const decodeWithLocalModule: DecodeUri = (uri) => ScanwrenNative.decodeImageBarcodes(uri);

/** `scanFromURLAsync` rejects without the Play Store, and replaces the bytes of a payload that is not UTF-8. */
const decodeWithExpoCamera: DecodeUri = async (uri) => {
  const results = await scanFromURLAsync(uri, CAMERA_BARCODE_TYPES).catch(() => null);
  if (results?.every(({ raw }) => !raw?.includes(REPLACEMENT_CHARACTER))) return results;
  return decodeWithLocalModule(uri);
};

async function decodeBytes(bytes: Uint8Array, decodeUri: DecodeUri): Promise<DecoderResult[]> {
  const uri = await writeTemporaryImage(bytes);
  // A failed deletion must not discard the codes; the next launch repeats it.
  return decodeUri(uri).finally(() => deviceFileStore.deleteExternalFile(uri).catch(() => undefined));
}

async function decodeFile({ uri, width, height }: Photo): Promise<DecoderResult[]> {
  // On iOS, `scanFromURLAsync` reads only QR codes.
  if (Platform.OS === 'ios') return decodeWithLocalModule(uri);
  if (width * height <= MAX_BITMAP_PIXEL_COUNT) return decodeWithExpoCamera(uri);
  const { normalizeDevicePhoto } = await import('@/platform/imaging/normalizeDevicePhoto');
  const reducedImage = await normalizeDevicePhoto(uri);
  if (!reducedImage) throw new Error(`The file at ${uri} is not a readable image`);
  return decodeBytes(reducedImage.bytes, decodeWithExpoCamera);
}

export const deviceImageDecoder: ImageDecoder = {
  getImageSize: (uri) => Image.getSize(uri),
  decodeFile,
  // `scanFromURLAsync` would open two ML Kit clients for each retry and close neither.
  decodeSkiaImage: async (image) =>
    decodeBytes(image.encodeToBytes(IMAGE_FORMATS.jpeg, 95), decodeWithLocalModule),
  transcodeFile: async (uri) => (await encodeImageFile(deviceFileStore, uri)).bytes,
};
