import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportBar } from '@/components/export/ExportBar';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { IconButton } from '@/components/primitives/IconButton';
import { RenameDialog } from '@/components/primitives/RenameDialog';
import { Screen } from '@/components/primitives/Screen';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { ScannedDocument } from '@/domain/documents/types';
import { useIncognitoExit } from '@/hooks/editor/useIncognitoExit';
import { useLayoutSize } from '@/hooks/editor/useLayoutSize';
import { usePageActions } from '@/hooks/editor/usePageActions';
import { usePageSelection } from '@/hooks/editor/usePageSelection';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSnackbarOffset } from '@/hooks/useSnackbarOffset';
import { renameDocument } from '@/services/documents/documents';

import { AddPagesSheet } from './AddPagesSheet';
import { IncognitoNote } from './IncognitoNote';
import { PageStrip } from './PageStrip';
import { PageTools } from './PageTools';
import { PageViewer } from './PageViewer';

export function DocumentEditor({ document }: { document: ScannedDocument }) {
  const { t } = useTranslation();
  const services = useServices();
  const { bottomPadding } = useScreenLayout();
  const { pages } = document;
  const [selectedIndex, selectPage] = usePageSelection(pages);
  const page = pages.at(selectedIndex);
  const actions = usePageActions(document);
  const recordExport = useIncognitoExit(document);
  const [overlay, setOverlay] = useState<'rename' | 'addPages' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const [controlsSize, measureControls] = useLayoutSize(0);
  useSnackbarOffset(page && controlsSize ? controlsSize.height + SPACING.xl : bottomPadding);
  const pageLabel = t('editor.pagePosition', { pageNumber: selectedIndex + 1, pageCount: pages.length });

  return (
    <Screen
      header={
        <StackHeader title={document.title} subtitle={page && pageLabel}>
          <IconButton icon="edit-2" label={t('common.rename')} onPress={() => setOverlay('rename')} />
        </StackHeader>
      }
    >
      {document.isIncognito && <IncognitoNote />}
      {page ? (
        <>
          <PageViewer
            page={page}
            label={pageLabel}
            onSwipe={(pageOffset) =>
              pages[selectedIndex + pageOffset] && selectPage(pages[selectedIndex + pageOffset].id)
            }
          />
          <View onLayout={measureControls} style={{ gap: SPACING.md, paddingBottom: bottomPadding }}>
            <PageStrip
              pages={pages}
              selectedIndex={selectedIndex}
              onSelect={selectPage}
              onMove={actions.movePage}
              onAdd={() => setOverlay('addPages')}
            />
            <PageTools page={page} pageCount={pages.length} actions={actions} />
            <ExportBar documentId={document.id} onExported={recordExport} />
          </View>
        </>
      ) : (
        <EmptyState icon="file-plus" title={t('editor.emptyTitle')} message={t('editor.emptyMessage')}>
          <Button icon="plus" label={t('editor.addPages')} onPress={() => setOverlay('addPages')} />
        </EmptyState>
      )}
      <AddPagesSheet documentId={document.id} isOpen={overlay === 'addPages'} onClose={closeOverlay} />
      {overlay === 'rename' && (
        <RenameDialog
          fieldLabel={t('editor.titleField')}
          initialName={document.title}
          onSave={(title) => renameDocument(services, document.id, title)}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
