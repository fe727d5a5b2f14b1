import { useTranslation } from 'react-i18next';

import { Text } from '@/components/primitives/Text';
import type { Page } from '@/domain/documents/types';
import type { ExportOptions } from '@/domain/export/exportOptions';
import { useSizeEstimate } from '@/hooks/export/useSizeEstimate';
import { formatByteCount } from '@/services/export/formatByteCount';

interface ExportSummaryProps {
  pages: Page[];
  options: ExportOptions;
  /** A hidden summary stays mounted, so that its sample pages are not encoded again. */
  isHidden: boolean;
}

export function ExportSummary({ pages, options, isHidden }: ExportSummaryProps) {
  const { t } = useTranslation();
  const byteCount = useSizeEstimate(pages, options);
  if (isHidden) return null;
  const fileCount = t('export.fileCount', { count: options.format === 'pdf' ? 1 : pages.length });
  const estimate =
    byteCount === null ? t('export.estimating') : t('export.estimate', { size: formatByteCount(byteCount) });
  return (
    <Text variant="bodySmall" color="textMuted">
      {pages.length === 0 ? t('export.selectionEmpty') : `${fileCount} · ${estimate}`}
    </Text>
  );
}
