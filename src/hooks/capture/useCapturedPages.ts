import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { Photo } from '@/domain/documents/types';
import { useDocument } from '@/hooks/documents/useDocument';
import { addPage, getAddPageMessage } from '@/services/documents/addPage';
import { createDocument } from '@/services/documents/documents';
import { importPhotos } from '@/services/documents/importPhotos';
import { discardPages } from '@/services/documents/removePages';
import { confirmDestructiveAction } from '@/store/choiceStore';
import { showSnackbar } from '@/store/messageStore';

/** The pages of one capture session, added to `existingDocumentId` or to a new document. */
export function useCapturedPages(existingDocumentId: string | undefined) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [documentId] = useState(() => existingDocumentId ?? createDocument());
  const document = useDocument(documentId);
  const [pendingPageIds, setPendingPageIds] = useState<Promise<string[]>[]>([]);
  const isFinishedRef = useRef(false);

  const trackPages = (pageIds: Promise<string[]>) => setPendingPageIds((previous) => [...previous, pageIds]);
  const waitForPageIds = async () => (await Promise.all(pendingPageIds)).flat();

  async function confirmDiscard(): Promise<boolean> {
    const pageIds = await waitForPageIds();
    if (pageIds.length === 0) return true;
    const isConfirmed = await confirmDestructiveAction({
      title: t('capture.discardTitle', { count: pageIds.length }),
      message: t('capture.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('capture.keepScanning'),
    });
    if (isConfirmed) await discardPages(services, documentId, pageIds);
    return isConfirmed;
  }

  usePreventRemove(pendingPageIds.length > 0, ({ data: { action } }) => {
    // A widget or tile link pops to a tab. Stored pages then stay as a document, as they do after a kill.
    const keepsPages = isFinishedRef.current || (action.type === 'POP_TO' && !document?.isIncognito);
    if (keepsPages) return navigation.dispatch(action);
    confirmDiscard().then(
      (isConfirmed) => isConfirmed && navigation.dispatch(action),
      () => showSnackbar({ message: t('common.saveFailed') }),
    );
  });

  return {
    pages: document?.pages ?? [],
    /** `pendingPhoto` resolves to null when the camera failed to take it. */
    addPhoto: (pendingPhoto: Promise<Photo | null>) =>
      trackPages(
        pendingPhoto
          .then(async (photo) => (photo ? [await addPage(services, documentId, photo)] : []))
          .catch((error: unknown) => {
            showSnackbar({ message: getAddPageMessage(error) });
            return [];
          }),
      ),
    importFromGallery() {
      const pageIds = importPhotos(services, documentId);
      trackPages(pageIds);
      return pageIds;
    },
    async finishCapture() {
      if (isFinishedRef.current) return;
      isFinishedRef.current = true;
      await waitForPageIds();
      if (existingDocumentId) router.back();
      else router.replace(`/editor/${documentId}`);
    },
  };
}
