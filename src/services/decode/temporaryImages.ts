import { TEMPORARY_IMAGE_DIRECTORY } from '@/platform/decoding/types';
import type { FileStore, StoragePath } from '@/platform/files/types';

/** The last two belong to expo-image-picker and expo-image-manipulator. */
const IMAGE_DIRECTORIES: StoragePath[] = [
  TEMPORARY_IMAGE_DIRECTORY,
  'cache/ImagePicker',
  'cache/ImageManipulator',
];

/** Never rejects: `deleteOrphanedImages` repeats a failed deletion at the next launch. */
export function deleteTemporaryImage(files: FileStore, uri: string): Promise<void> {
  return files.deleteExternalFile(uri).catch(() => undefined);
}

/** Deletes the image copies that a killed process left behind, which may show a secret. */
export async function deleteOrphanedImages(files: FileStore): Promise<void> {
  await Promise.allSettled(IMAGE_DIRECTORIES.map((path) => files.deletePath(path)));
}
