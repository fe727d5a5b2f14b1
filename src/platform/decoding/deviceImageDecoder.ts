import { scanFromURLAsync } from 'expo-camera';
import { Image, Platform } from 'react-native';

import { CAMERA_BARCODE_TYPES } from '@/domain/codes/cameraBarcodeTypes';
import type { DecoderResult } from '@/domain/codes/normalizeDecodedCode';
import { IMAGE_FORMATS } from '@/imaging/skia';
import { deviceFileStore } from '@/platform/files/deviceFileStore';

import { transcodeImageFile } from './transcodeImageFile';
import type { ImageDecoder } from './types';
import { writeTemporaryImage } from './writeTemporaryImage';
import { ScanwrenNative } from '../../../modules/scanwren-native';

/** `scanFromURLAsync` reads only QR codes on iOS, and rejects on Android phones without the Play Store. */
function decodeFile(uri: string): Promise<DecoderResult[]> {
  const decodeWithLocalModule = () => ScanwrenNative.decodeImageBarcodes(uri);
  if (Platform.OS === 'ios') return decodeWithLocalModule();
  return scanFromURLAsync(uri, CAMERA_BARCODE_TYPES).catch(decodeWithLocalModule);
}

export const deviceImageDecoder: ImageDecoder = {
  getImageSize: (uri) => Image.getSize(uri),
  decodeFile,
  async decodeSkiaImage(image) {
    const uri = await writeTemporaryImage(image.encodeToBytes(IMAGE_FORMATS.jpeg, 95));
    return decodeFile(uri).finally(() => deviceFileStore.deleteExternalFile(uri));
  },
  transcodeFile: (uri) => transcodeImageFile(deviceFileStore, uri),
};
