import { insertScans, updateScanStarred } from '@/database/scanRepository';
import type { Database } from '@/database/types';
import type { ScanRecord } from '@/domain/scan';
import { incrementScanRevision } from '@/store/scanRevisionStore';

export async function saveScans(database: Database, records: readonly ScanRecord[]): Promise<void> {
  await insertScans(database, records);
  incrementScanRevision();
}

export async function setScanStarred(database: Database, id: string, starred: boolean): Promise<void> {
  await updateScanStarred(database, id, starred);
  incrementScanRevision();
}
