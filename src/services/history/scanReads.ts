import type { ScanQuery } from '@/database/scanConditions';
import { selectScans, selectScansWithCounts } from '@/database/scanRepository';
import type { Database } from '@/database/types';
import type { ScanFilter } from '@/domain/history/scanFilter';
import type { ScanLoader } from '@/domain/history/serializeScans';
import type { ScanRecord } from '@/domain/scan';

const PAGE_SIZE = 60;
/** Bounds the JSON text that one statement returns, and the time for which an export blocks input. */
const EXPORT_CHUNK_SIZE = 1000;

/** The loaded part of the scans that match `filter`. */
export interface ScanListing {
  filter: ScanFilter;
  records: ScanRecord[];
  matchCount: number;
  totalCount: number;
}

/** Keeps the identity of unchanged records, so that their rows do not render again. Only `starred` can change. */
function reuseRecords(records: ScanRecord[], previousRecords: ScanRecord[] = []): ScanRecord[] {
  const previousRecordsById = new Map(previousRecords.map((record) => [record.id, record]));
  return records.map((record) => {
    const previousRecord = previousRecordsById.get(record.id);
    return previousRecord?.starred === record.starred ? previousRecord : record;
  });
}

/** Loads the first page, or as many records as `previousListing` has if its filter is the same. */
export async function loadScanListing(
  database: Database,
  filter: ScanFilter,
  previousListing?: ScanListing | null,
): Promise<ScanListing> {
  const limit = Math.max(PAGE_SIZE, previousListing?.filter === filter ? previousListing.records.length : 0);
  const { records, ...counts } = await selectScansWithCounts(database, { filter }, limit);
  return { filter, records: reuseRecords(records, previousListing?.records), ...counts };
}

export async function appendNextPage(database: Database, listing: ScanListing): Promise<ScanListing> {
  const { filter, records } = listing;
  const page = await selectScans(database, { filter, afterId: records.at(-1)?.id }, PAGE_SIZE);
  return page.length > 0 ? { ...listing, records: [...records, ...page] } : listing;
}

/** The loader reads every match of `query`, newest first. Its transaction keeps writes from falling between chunks. */
export function createScanLoader(database: Database, query: ScanQuery): ScanLoader {
  return (onChunk) =>
    database.runTransaction(async (transaction) => {
      let chunk = await selectScans(transaction, query, EXPORT_CHUNK_SIZE);
      while (chunk.length === EXPORT_CHUNK_SIZE) {
        onChunk(chunk);
        chunk = await selectScans(transaction, { ...query, afterId: chunk.at(-1)?.id }, EXPORT_CHUNK_SIZE);
      }
      return chunk;
    });
}
