import dayjs from 'dayjs';

import { type ScanExportFormat, type ScanLoader, serializeScans } from '@/domain/history/serializeScans';
import type { AppServices } from '@/platform/services';
import { concatenateBytes } from '@/security/bytes';
import { shareFiles, type ShareOptions } from '@/services/sharing/shareFiles';

const MIME_TYPES: Record<ScanExportFormat, string> = { csv: 'text/csv', json: 'application/json' };

export function shareScans(
  services: Pick<AppServices, 'files' | 'openShareSheet'>,
  loadRecords: ScanLoader,
  format: ScanExportFormat,
  options: ShareOptions,
): Promise<boolean> {
  // A cancelled export releases the database at once, because new scans wait for its transaction.
  const loadUntilAborted: ScanLoader = (onChunk) =>
    loadRecords((records) => {
      if (options.signal?.aborted) throw new Error('The export was aborted through options.signal');
      onChunk(records);
    });
  const content = async () => concatenateBytes(...(await serializeScans(loadUntilAborted, format)));
  const name = `Scanwren-${dayjs().format('YYYY-MM-DD-HHmm')}.${format}`;
  return shareFiles(services, [{ name, mimeType: MIME_TYPES[format], content }], options);
}
