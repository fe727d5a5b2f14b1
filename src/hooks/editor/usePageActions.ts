import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { Page, PageEdits, PageFilter, Rotation, ScannedDocument } from '@/domain/documents/types';
import { editPages, movePage } from '@/services/documents/editPages';
import { removePageReversibly } from '@/services/documents/removePages';
import { showSnackbar, showToast, useMessageStore, type SnackbarMessage } from '@/store/messageStore';

/** The next page is selected at once, so the second tap of a double tap would delete it too. */
const MIN_DELETE_INTERVAL_MS = 400;

export type PageActions = ReturnType<typeof usePageActions>;

/** The editor's commands. Each saves at once; a failed save is rolled back and reported. */
export function usePageActions(document: ScannedDocument) {
  const { t } = useTranslation();
  const services = useServices();
  const lastDeleteTimeRef = useRef(-Infinity);
  const undoSnackbarRef = useRef<SnackbarMessage>(undefined);
  const reportFailure = () => showSnackbar({ message: t('common.saveFailed') });

  useEffect(
    () => () => {
      if (useMessageStore.getState().snackbar === undoSnackbarRef.current) showSnackbar(null);
    },
    [],
  );

  async function deletePage(page: Page): Promise<void> {
    if (performance.now() - lastDeleteTimeRef.current < MIN_DELETE_INTERVAL_MS) return;
    lastDeleteTimeRef.current = performance.now();
    const removal = await removePageReversibly(services, page);
    if (!removal) return;
    const offerRestore = (message: string, label: string) => {
      const onPress = () =>
        removal.restorePage().catch(() => offerRestore(t('common.saveFailed'), t('common.retry')));
      undoSnackbarRef.current = { message, action: { label, onPress }, onExpire: removal.deleteFiles };
      showSnackbar(undoSnackbarRef.current);
    };
    offerRestore(t('editor.pageDeleted'), t('common.undo'));
  }

  return {
    deletePage: (page: Page) => deletePage(page).catch(reportFailure),
    movePage: (page: Page, index: number) => movePage(services, page, index).catch(reportFailure),
    editPage: (page: Page, edits: Partial<PageEdits>) =>
      editPages(services, document.id, [page.id], () => edits).catch(reportFailure),
    rotatePage: (page: Page) =>
      editPages(services, document.id, [page.id], ({ rotation }) => ({
        rotation: ((rotation + 90) % 360) as Rotation,
      })).catch(reportFailure),
    applyFilterToAll(filter: PageFilter) {
      const pageIds = document.pages.map(({ id }) => id);
      editPages(services, document.id, pageIds, () => ({ filter })).then(
        () => showToast(t('editor.appliedToAll', { filter: t(`editor.filters.${filter}`) })),
        reportFailure,
      );
    },
  };
}
