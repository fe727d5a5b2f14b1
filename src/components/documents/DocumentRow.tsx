import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { RowGroup } from '@/components/primitives/Card';
import { IconButton } from '@/components/primitives/IconButton';
import { ListRow } from '@/components/primitives/ListRow';
import { SPACING } from '@/constants/layout';
import type { DocumentSummary } from '@/domain/documents/types';
import { formatRelativeDay } from '@/i18n/formatDate';

interface DocumentRowProps {
  summary: DocumentSummary;
  onOpenMenu(summary: DocumentSummary): void;
}

export const DocumentRow = memo(function DocumentRow({ summary, onOpenMenu }: DocumentRowProps) {
  const { t } = useTranslation();
  const { id, title, pageCount, createdAt, firstPage } = summary;
  return (
    <View style={styles.row}>
      <RowGroup>
        <ListRow
          isSingleLine
          title={title}
          subtitle={`${t('documents.pageCount', { count: pageCount })} · ${formatRelativeDay(createdAt)}`}
          leading={<PageThumbnail page={firstPage} width={52} height={74} />}
          onPress={() => router.navigate(`/editor/${id}`)}
          onLongPress={() => onOpenMenu(summary)}
          action={
            <IconButton
              variant="plain"
              icon="more-vertical"
              label={t('documents.menu', { title })}
              onPress={() => onOpenMenu(summary)}
            />
          }
        />
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
