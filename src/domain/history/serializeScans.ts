import Papa from 'papaparse';

import type { ScanRecord } from '@/domain/scan';

export type ScanExportFormat = 'csv' | 'json';

/** Resolves to the last chunk of records, after passing any earlier chunks to `onChunk`. */
export type ScanLoader = (onChunk: (records: ScanRecord[]) => void) => Promise<ScanRecord[]>;

const CSV_COLUMNS: (keyof ScanRecord)[] = ['id', 'value', 'format', 'type', 'starred', 'createdAt'];
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const CSV_OPTIONS: Papa.UnparseConfig = {
  columns: CSV_COLUMNS,
  header: false,
  // Spreadsheet import dialogs also split unquoted fields at semicolons and tabs.
  quotes: (field: unknown) => typeof field === 'string' && /[;\t]/.test(field),
  // Spreadsheets can trim leading white space, and accept the full-width signs in East Asian locales.
  escapeFormulae: /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/,
};

/** Listing the fields drops any others that the caller's object has. */
function stringifyRecord({
  id,
  value,
  format,
  type,
  category,
  starred,
  source,
  createdAt,
}: ScanRecord): string {
  return JSON.stringify({
    id,
    value,
    format,
    type,
    category,
    starred,
    source,
    createdAt,
  } satisfies ScanRecord);
}

const SYNTAX_BY_FORMAT = {
  csv: {
    prefix: `${BYTE_ORDER_MARK}${CSV_COLUMNS.join()}\r\n`,
    separator: '',
    suffix: '',
    stringifyChunk: (records: ScanRecord[]) => `${Papa.unparse(records, CSV_OPTIONS)}\r\n`,
  },
  json: {
    prefix: '[\n',
    separator: ',\n',
    suffix: '\n]\n',
    stringifyChunk: (records: ScanRecord[]) => records.map(stringifyRecord).join(',\n'),
  },
};

/** Returns the file's parts as UTF-8. Each chunk is encoded as it arrives, so its records are not retained. */
export async function serializeScans(loadRecords: ScanLoader, format: ScanExportFormat) {
  const { prefix, separator, suffix, stringifyChunk } = SYNTAX_BY_FORMAT[format];
  const encoder = new TextEncoder();
  const parts: Uint8Array<ArrayBuffer>[] = [];
  const encodeChunk = (records: ScanRecord[]) => {
    if (records.length === 0) return;
    if (parts.length > 0) parts.push(encoder.encode(separator));
    parts.push(encoder.encode(stringifyChunk(records)));
  };
  encodeChunk(await loadRecords(encodeChunk));
  return [encoder.encode(prefix), ...parts, encoder.encode(suffix)];
}
