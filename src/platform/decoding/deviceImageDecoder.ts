import { scanFromURLAsync } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { Image, Platform } from 'react-native';

import { CAMERA_BARCODE_TYPES } from '@/domain/codes/cameraBarcodeTypes';
import type { DecoderResult } from '@/domain/codes/normalizeDecodedCode';
import { deviceFileStore } from '@/platform/files/deviceFileStore';

import { ScanwrenNative } from '../../../modules/scanwren-native';
import { transcodeImageFile } from './transcodeImageFile';
import type { ImageDecoder } from './types';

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
    const { ImageFormat } = await import('@shopify/react-native-skia');
    const path = `cache/decode/${randomUUID()}.jpg` as const;
    try {
      await deviceFileStore.writeBytes(path, image.encodeToBytes(ImageFormat.JPEG, 95));
      return await decodeFile(await deviceFileStore.getUri(path));
    } finally {
      await deviceFileStore.deletePath(path);
    }
  },
  transcodeFile: (uri) => transcodeImageFile(deviceFileStore, uri),
};
