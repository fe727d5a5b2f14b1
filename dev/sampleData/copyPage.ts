import type { Page } from '@/domain/documents/types';
import type { FileStore } from '@/platform/files/types';
import { getPageDirectory, retainedPageIds } from '@/services/documents/pageFiles';
import { randomUUID } from 'expo-crypto';

/** Copies the files of the rendered `page`, and returns a page of `documentId` that refers to the copies. */
export async function copyPage(files: FileStore, page: Page, documentId: string): Promise<Page> {
  const copy = { ...page, id: randomUUID(), documentId };
  retainedPageIds.add(copy.id);
  for (const name of await files.listDirectory(getPageDirectory(page))) {
    await files.copyFile(`${getPageDirectory(page)}/${name}`, `${getPageDirectory(copy)}/${name}`);
  }
  return copy;
}
