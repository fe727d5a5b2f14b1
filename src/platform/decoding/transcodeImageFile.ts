import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FileStore } from '@/platform/files/types';

export async function transcodeImageFile(files: FileStore, uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const copy = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.95 })
    .finally(() => image.release());
  return files.readExternalFile(copy.uri).finally(() => files.deleteExternalFile(copy.uri));
}
