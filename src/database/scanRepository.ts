// Rows cross the bridge as one JSON text. That takes one round trip for any row count, and keeps NUL characters,
// at which expo-sqlite truncates a bound or returned string on iOS and in the browser.
import { createSearchText } from '@/domain/history/scanSearch';
import type { ScanRecord } from '@/domain/scan';

import { createWhereClause, type ScanQuery } from './scanConditions';
import type { SqlExecutor, SqlValue } from './types';

const COLUMNS = [
  'sequence',
  'id',
  'value',
  'format',
  'type',
  'category',
  'starred',
  'source',
  'created_at',
  'search_text',
];

const RECORD_OBJECT = `json_object('id', id, 'value', value, 'format', format, 'type', type, 'category', category,
  'starred', json(iif(starred, 'true', 'false')), 'source', source, 'createdAt', created_at)`;

async function selectJsonText(database: SqlExecutor, sql: string, parameters: SqlValue[]): Promise<string> {
  const [row] = await database.getAllAsync<Record<string, string>>(sql, parameters);
  return Object.values(row)[0];
}

/** `rowsJson` is a JSON array of rows, each an array in the order of `COLUMNS`. */
export async function insertScanRows(database: SqlExecutor, rowsJson: string): Promise<void> {
  const values = COLUMNS.map((_, index) => `value ->> ${index}`);
  await database.runAsync(`INSERT INTO scans (${COLUMNS.join()}) SELECT ${values.join()} FROM json_each(?)`, [
    rowsJson,
  ]);
}

/** Inserts all of `records` or none. */
export function insertScans(database: SqlExecutor, records: readonly ScanRecord[]): Promise<void> {
  const rows = records.map((record) => {
    const { id, value, format, type, category, starred, source, createdAt } = record;
    return [null, id, value, format, type, category, starred, source, createdAt, createSearchText(record)];
  });
  return insertScanRows(database, JSON.stringify(rows));
}

export async function updateScanStarred(database: SqlExecutor, id: string, starred: boolean): Promise<void> {
  await database.runAsync('UPDATE scans SET starred = ? WHERE id = ?', [Number(starred), id]);
}

function createPageQuery(whereClause: string, limit: number): string {
  return `SELECT * FROM scans ${whereClause} ORDER BY created_at DESC, sequence DESC LIMIT ${limit}`;
}

/** Returns at most `limit` records, newest first. */
export async function selectScans(
  database: SqlExecutor,
  query: ScanQuery,
  limit: number,
): Promise<ScanRecord[]> {
  const { whereClause, parameters } = createWhereClause(query);
  const sql = `SELECT json_group_array(${RECORD_OBJECT}) FROM (${createPageQuery(whereClause, limit)})`;
  return JSON.parse(await selectJsonText(database, sql, parameters));
}

/** Returns the result of `selectScans` and both counts from one statement, so that no write falls between them. */
export async function selectScansWithCounts(
  database: SqlExecutor,
  query: ScanQuery,
  limit: number,
): Promise<{ records: ScanRecord[]; matchCount: number; totalCount: number }> {
  const { whereClause, parameters } = createWhereClause(query);
  const sql = `SELECT json_object(
      'records', json(json_group_array(${RECORD_OBJECT})),
      'matchCount', iif(count(*) < ${limit}, count(*), (SELECT count(*) FROM scans ${whereClause})),
      'totalCount', (SELECT count(*) FROM scans))
    FROM (${createPageQuery(whereClause, limit)})`;
  return JSON.parse(await selectJsonText(database, sql, [...parameters, ...parameters]));
}

/** Returns the deleted rows in the form that `insertScanRows` takes. */
export async function deleteScanRows(transaction: SqlExecutor, query: ScanQuery) {
  const { whereClause, parameters } = createWhereClause(query);
  const sql = `SELECT json_group_array(json_array(${COLUMNS.join()})) FROM scans ${whereClause}`;
  const rowsJson = await selectJsonText(transaction, sql, parameters);
  const { changes } = await transaction.runAsync(`DELETE FROM scans ${whereClause}`, parameters);
  return { rowsJson, rowCount: changes };
}

export function deleteAllScanRows(database: SqlExecutor): Promise<void> {
  return database.execAsync('DELETE FROM scans');
}
