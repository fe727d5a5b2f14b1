import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation/TabHeader';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { IconButton } from '@/components/primitives/IconButton';
import { LoadingState } from '@/components/primitives/LoadingState';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { SPACING } from '@/constants/layout';
import { useDocumentImport } from '@/hooks/documents/useDocumentImport';
import { useDocumentSummaries } from '@/hooks/documents/useDocumentSummaries';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSetting } from '@/store/settingsStore';

import { DocumentList } from './DocumentList';
import { ScanDocumentButton } from './ScanDocumentButton';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const { tabBarClearance } = useScreenLayout();
  const { summaries, hasFailed, reload } = useDocumentSummaries();
  const { isImporting, importDocument } = useDocumentImport();
  const isIncognito = useSetting('incognito');

  const pageCount = summaries?.reduce((sum, summary) => sum + summary.pageCount, 0);
  const subtitle = summaries?.length
    ? `${t('documents.documentCount', { count: summaries.length })} · ${t('documents.pageCount', { count: pageCount })}`
    : undefined;

  const renderContent = () => {
    if (hasFailed) {
      return (
        <EmptyState
          icon="alert-circle"
          title={t('documents.errorTitle')}
          message={t('documents.errorMessage')}
        >
          <Button label={t('common.retry')} onPress={reload} />
        </EmptyState>
      );
    }
    if (!summaries) return <LoadingState />;
    if (summaries.length > 0) return <DocumentList summaries={summaries} />;
    return (
      <EmptyState icon="file-text" title={t('documents.emptyTitle')} message={t('documents.emptyMessage')}>
        <ScanDocumentButton />
      </EmptyState>
    );
  };

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.documents')} subtitle={subtitle}>
          <IconButton
            icon="material:image-plus-outline"
            label={t('documents.import')}
            disabled={isImporting}
            onPress={importDocument}
          />
        </TabHeader>
      }
    >
      <View style={[styles.content, { paddingBottom: tabBarClearance }]}>
        {isIncognito && <Notice tone="primary" icon="eye-off" message={t('documents.incognito')} />}
        {renderContent()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACING.md } });
