import dayjs from 'dayjs';

import { type ScanExportFormat, serializeScans } from '@/domain/history/serializeScans';
import type { ScanRecord } from '@/domain/scan';
import type { AppServices } from '@/platform/services';
import { shareFiles, type ShareOptions } from '@/services/sharing/shareFiles';

const MIME_TYPES: Record<ScanExportFormat, string> = { csv: 'text/csv', json: 'application/json' };

export function shareScans(
  services: Pick<AppServices, 'files' | 'openShareSheet'>,
  loadRecords: () => Promise<ScanRecord[]>,
  format: ScanExportFormat,
  options: ShareOptions,
): Promise<boolean> {
  const content = async () => serializeScans(await loadRecords(), format);
  const name = `Scanwren-${dayjs().format('YYYY-MM-DD-HHmm')}.${format}`;
  return shareFiles(services, [{ name, mimeType: MIME_TYPES[format], content }], options);
}
