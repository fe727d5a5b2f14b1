import type { ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import type { EncodedImage } from '@/imaging/page/pageTasks';
import type { FileStore } from '@/platform/files/types';

/** Encodes `source` with the system's codecs, by default as a JPEG that keeps fine bars, and leaves no file. */
export async function encodeImageFile(
  files: FileStore,
  source: ImageRef | string,
  options: SaveOptions = { format: SaveFormat.JPEG, compress: 0.95 },
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image.saveAsync(options).finally(() => image.release());
  const bytes = await files.readExternalFile(uri).finally(() => files.deleteExternalFile(uri));
  return { bytes, width, height };
}
