import { getEditsKey } from '@/domain/documents/pageEdits';
import type { Page, PageEdits } from '@/domain/documents/types';
import type { FileStore, StoragePath } from '@/platform/files/types';

export const STORED_PAGES_DIRECTORY = 'documents/pages';
export const INCOGNITO_PAGES_DIRECTORY = 'cache/incognito-pages';

/** Pages that this process added or removed reversibly. They may have no row, so recovery skips their files. */
export const retainedPageIds = new Set<string>();

export function getPageDirectory({ id, isIncognito }: Page): StoragePath {
  return `${isIncognito ? INCOGNITO_PAGES_DIRECTORY : STORED_PAGES_DIRECTORY}/${id}`;
}

/** The unmodified bytes from the camera or picker, kept only until the original is stored. */
export function getPhotoPath(page: Page): StoragePath {
  return `${getPageDirectory(page)}/photo`;
}

export function getOriginalPath(page: Page): StoragePath {
  return `${getPageDirectory(page)}/original`;
}

/** Renders are named after their edits, so one never overwrites another and no image cache is stale. */
export function getRenderPath(page: Page, edits: PageEdits, variant: 'full' | 'thumbnail'): StoragePath {
  return `${getPageDirectory(page)}/${variant}-${getEditsKey(edits)}.jpg`;
}

/** Deletes every file in the directory of `page` to which `page` does not refer. */
export async function deleteSupersededFiles(files: FileStore, page: Page): Promise<void> {
  const usedPaths = [page.original ? getOriginalPath(page) : getPhotoPath(page)];
  if (page.render) {
    const { edits } = page.render;
    usedPaths.push(getRenderPath(page, edits, 'full'), getRenderPath(page, edits, 'thumbnail'));
  }
  const directory = getPageDirectory(page);
  for (const name of await files.listDirectory(directory)) {
    const path: StoragePath = `${directory}/${name}`;
    if (!usedPaths.includes(path)) await files.deletePath(path);
  }
}
