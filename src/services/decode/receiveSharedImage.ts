import type { Photo } from '@/domain/documents/types';
import type { AppServices } from '@/platform/services';

import { deleteOrphanedImages, deleteTemporaryImage } from './temporaryImages';

/** Returns a temporary copy that the caller deletes, or null when nothing readable was shared. */
export async function receiveSharedImage({
  sharedImages,
  loadImageDecoder,
  files,
}: Pick<AppServices, 'sharedImages' | 'loadImageDecoder' | 'files'>): Promise<Photo | null> {
  // On a cold start this runs before the root's effects, whose clean-up would delete the new copies.
  await deleteOrphanedImages(files);
  const uri = await sharedImages.takeImage().catch(() => null);
  if (!uri) return null;
  try {
    return { uri, ...(await (await loadImageDecoder()).getImageSize(uri)) };
  } catch {
    await deleteTemporaryImage(files, uri);
    return null;
  }
}
