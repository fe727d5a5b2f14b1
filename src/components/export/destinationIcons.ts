import type { IconName } from '@/components/primitives/Icon';
import type { ExportDestination } from '@/domain/export/exportOptions';

export const DESTINATION_ICONS: Record<ExportDestination, IconName> = {
  gallery: 'download',
  share: 'share-2',
  companion: 'material:file-export-outline',
};
