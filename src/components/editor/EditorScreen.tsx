import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LoadingState } from '@/components/primitives/LoadingState';
import { Screen } from '@/components/primitives/Screen';
import { useDocument } from '@/hooks/documents/useDocument';

import { DocumentEditor } from './DocumentEditor';

export function EditorScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const document = useDocument(documentId);
  if (document) return <DocumentEditor document={document} />;
  return (
    <Screen header={<StackHeader title={t('editor.title')} />}>
      {document === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState icon="file" title={t('editor.missingTitle')} message={t('editor.missingMessage')}>
          <Button label={t('editor.openDocuments')} onPress={() => router.dismissTo('/documents')} />
        </EmptyState>
      )}
    </Screen>
  );
}
