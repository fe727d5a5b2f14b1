import { TEMPORARY_IMAGE_DIRECTORY } from '@/platform/decoding/types';
import type { FileStore, StoragePath } from '@/platform/files/types';

/** The last three belong to expo-image-picker, expo-image-manipulator and, on Android, expo-sharing. */
const IMAGE_DIRECTORIES: StoragePath[] = [
  TEMPORARY_IMAGE_DIRECTORY,
  'cache/ImagePicker',
  'cache/ImageManipulator',
  'cache/expo-sharing',
];

let orphanDeletion: Promise<unknown> | undefined;

/** Never rejects: `deleteOrphanedImages` repeats a failed deletion at the next launch. */
export function deleteTemporaryImage(files: FileStore, uri: string): Promise<void> {
  return files.deleteExternalFile(uri).catch(() => undefined);
}

/**
 * Deletes the image copies that a killed process left behind, which may show a secret. It runs once per
 * process, because Android can recreate the activity, and so the root layout, while an image is in use.
 */
export async function deleteOrphanedImages(files: FileStore): Promise<void> {
  orphanDeletion ??= Promise.allSettled(IMAGE_DIRECTORIES.map((path) => files.deletePath(path)));
  await orphanDeletion;
}
