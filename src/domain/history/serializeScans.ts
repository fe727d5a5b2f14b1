import Papa from 'papaparse';

import type { ScanRecord } from '@/domain/scan';

export type ScanExportFormat = 'csv' | 'json';

const CSV_COLUMNS: (keyof ScanRecord)[] = ['id', 'value', 'format', 'type', 'starred', 'createdAt'];
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Spreadsheets can trim leading white space, and accept the full-width signs in East Asian locales. */
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

function serializeCsv(records: ScanRecord[]): string {
  // Spreadsheet import dialogs also split unquoted fields at semicolons and tabs.
  const quotes = (field: unknown) => typeof field === 'string' && /[;\t]/.test(field);
  const csv = Papa.unparse({ fields: CSV_COLUMNS, data: records }, { quotes, escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${csv.trimEnd()}\r\n`;
}

/** Writes one record per line. Listing the fields drops any others that a caller's objects have. */
function serializeJson(records: ScanRecord[]): string {
  const lines = records.map(({ id, value, format, type, category, starred, source, createdAt }) =>
    JSON.stringify({ id, value, format, type, category, starred, source, createdAt } satisfies ScanRecord),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}

export function serializeScans(records: ScanRecord[], format: ScanExportFormat): Uint8Array {
  return new TextEncoder().encode(format === 'csv' ? serializeCsv(records) : serializeJson(records));
}
