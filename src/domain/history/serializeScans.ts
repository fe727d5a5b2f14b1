import Papa from 'papaparse';

import type { ScanRecord } from '@/domain/scan';

export type ScanExportFormat = 'csv' | 'json';

const CHUNK_RECORD_COUNT = 2000;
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

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns the file as UTF-8. Yields to the event loop between chunks, so that a large export blocks no input. */
export async function serializeScans(records: ScanRecord[], format: ScanExportFormat): Promise<Uint8Array> {
  const { prefix, separator, suffix, stringifyChunk } = SYNTAX_BY_FORMAT[format];
  const encoder = new TextEncoder();
  const parts = [encoder.encode(prefix)];
  for (let startIndex = 0; startIndex < records.length; startIndex += CHUNK_RECORD_COUNT) {
    if (startIndex > 0) {
      parts.push(encoder.encode(separator));
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    parts.push(encoder.encode(stringifyChunk(records.slice(startIndex, startIndex + CHUNK_RECORD_COUNT))));
  }
  return concatenateBytes([...parts, encoder.encode(suffix)]);
}
