import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DESTINATION_ICONS } from '@/components/export/destinationIcons';
import { ExportSheet } from '@/components/export/ExportSheet';
import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { RowGroup } from '@/components/primitives/Card';
import { MenuRow } from '@/components/primitives/MenuRow';
import { RenameDialog } from '@/components/primitives/RenameDialog';
import { Sheet } from '@/components/primitives/Sheet';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import type { DocumentSummary } from '@/domain/documents/types';
import { usePageExport } from '@/hooks/export/usePageExport';
import { deleteDocument, renameDocument } from '@/services/documents/documents';
import { confirmDestructiveAction } from '@/store/choiceStore';
import { showSnackbar, showToast } from '@/store/messageStore';

const DESTINATIONS = ['gallery', 'share', 'companion'] as const;

/** The actions on `summary`, with the sheets and dialogs that they open. Closed while `summary` is null. */
export function DocumentMenu({ summary, onClose }: { summary: DocumentSummary | null; onClose(): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const pageExport = usePageExport();
  const [renamedSummary, setRenamedSummary] = useState<DocumentSummary | null>(null);

  const runAction = (action: (selectedSummary: DocumentSummary) => unknown) => {
    onClose();
    if (summary) action(summary);
  };

  const confirmDeletion = async ({ id, title, pageCount }: DocumentSummary) => {
    const isConfirmed = await confirmDestructiveAction({
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage', { title, count: pageCount }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteDocument(services, id).then(
      () => showToast(t('documents.deleted')),
      () => showSnackbar({ message: t('documents.deleteFailed') }),
    );
  };

  return (
    <>
      <Sheet
        isOpen={summary !== null}
        title={summary?.title ?? ''}
        overline={t('documents.pageCount', { count: summary?.pageCount ?? 0 })}
        leading={summary && <PageThumbnail page={summary.firstPage} width={34} height={48} />}
        onClose={onClose}
      >
        <RowGroup>
          <MenuRow
            icon="file-text"
            tint={TINTS.slate}
            title={t('documents.open')}
            onPress={() => runAction(({ id }) => router.navigate(`/editor/${id}`))}
          />
          <MenuRow
            icon="edit-2"
            tint={TINTS.slate}
            title={t('common.rename')}
            onPress={() => runAction(setRenamedSummary)}
          />
          {DESTINATIONS.map((destination) => (
            <MenuRow
              key={destination}
              icon={DESTINATION_ICONS[destination]}
              tint={TINTS.blue}
              title={t(`export.actions.${destination}`)}
              onPress={() => runAction(({ id }) => pageExport.openExport({ documentId: id, destination }))}
            />
          ))}
          <MenuRow
            isDestructive
            icon="trash-2"
            tint={TINTS.rose}
            title={t('common.delete')}
            onPress={() => runAction(confirmDeletion)}
          />
        </RowGroup>
      </Sheet>
      <ExportSheet pageExport={pageExport} />
      {renamedSummary && (
        <RenameDialog
          fieldLabel={t('documents.nameField')}
          initialName={renamedSummary.title}
          onSave={(title) => renameDocument(services, renamedSummary.id, title)}
          onClose={() => setRenamedSummary(null)}
        />
      )}
    </>
  );
}
