import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';

import type { Photo } from '@/domain/documents/types';
import { getLoadedDocument } from '@/store/documentStore';
import { showSnackbar } from '@/store/messageStore';

import { runWithSystemUi } from '../systemUi';
import { addPage, getAddPageMessage } from './addPage';
import type { DocumentServices } from './types';

let isPickerOpen = false;

async function pickPhotos(): Promise<Photo[]> {
  if (isPickerOpen) return [];
  isPickerOpen = true;
  try {
    const { assets } = await runWithSystemUi(() =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
    return assets ?? [];
  } catch {
    showSnackbar({ message: t('editor.import.failed') });
    return [];
  } finally {
    isPickerOpen = false;
  }
}

/** Appends the photos that the user picks, reports any that are skipped, and returns the new page ids. */
export async function importPhotos(services: DocumentServices, documentId: string): Promise<string[]> {
  const photos = await pickPhotos();
  const pageIds: string[] = [];
  const failureMessages = new Set<string>();
  for (const photo of photos) {
    try {
      pageIds.push(await addPage(services, documentId, photo));
    } catch (error) {
      failureMessages.add(getAddPageMessage(error));
    }
  }
  const isDocumentDeleted = getLoadedDocument(documentId) === null;
  if (isDocumentDeleted) return [];
  if (failureMessages.size > 0) {
    const reasons = [...failureMessages].join(' ');
    const counts = { addedCount: pageIds.length, photoCount: photos.length };
    showSnackbar({
      message: pageIds.length > 0 ? t('editor.import.partial', { ...counts, reasons }) : reasons,
    });
  }
  return pageIds;
}
