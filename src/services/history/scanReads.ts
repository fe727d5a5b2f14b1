import type { ScanQuery } from '@/database/scanConditions';
import { countScans, selectScans } from '@/database/scanRepository';
import type { Database } from '@/database/types';
import { EMPTY_SCAN_FILTER, type ScanFilter } from '@/domain/history/scanFilter';
import type { ScanRecord } from '@/domain/scan';

const PAGE_SIZE = 60;
/** Bounds the JSON text that one statement returns. */
const EXPORT_CHUNK_SIZE = 2500;

/** The loaded part of the scans that match `filter`. */
export interface ScanListing {
  filter: ScanFilter;
  records: ScanRecord[];
  matchCount: number;
  totalCount: number;
}

function countAllScans(database: Database): Promise<number> {
  return countScans(database, { filter: EMPTY_SCAN_FILTER });
}

/** Loads the first page, or `minRecordCount` records if that is more. */
export async function loadScanListing(
  database: Database,
  filter: ScanFilter,
  minRecordCount = 0,
): Promise<ScanListing> {
  const limit = Math.max(PAGE_SIZE, minRecordCount);
  const records = await selectScans(database, { filter }, limit);
  const matchCount = records.length < limit ? records.length : await countScans(database, { filter });
  return { filter, records, matchCount, totalCount: await countAllScans(database) };
}

export async function appendNextPage(database: Database, listing: ScanListing): Promise<ScanListing> {
  const { filter, records } = listing;
  const page = await selectScans(database, { filter, afterId: records.at(-1)?.id }, PAGE_SIZE);
  return page.length > 0 ? { ...listing, records: [...records, ...page] } : listing;
}

/** Loads every match of `query`, newest first. The transaction keeps writes from falling between chunks. */
export function loadAllScans(database: Database, query: ScanQuery): Promise<ScanRecord[]> {
  return database.runTransaction(async (transaction) => {
    const records: ScanRecord[] = [];
    for (;;) {
      const chunk = await selectScans(
        transaction,
        { ...query, afterId: records.at(-1)?.id },
        EXPORT_CHUNK_SIZE,
      );
      records.push(...chunk);
      if (chunk.length < EXPORT_CHUNK_SIZE) return records;
    }
  });
}
