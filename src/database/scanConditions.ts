import { getTimestampRange, type ScanFilter } from '@/domain/history/scanFilter';
import { getSearchTerms } from '@/domain/history/scanSearch';
import type { ScanSelection } from '@/domain/history/scanSelection';

import type { SqlValue } from './types';

export interface ScanQuery {
  filter: ScanFilter;
  selection?: ScanSelection | null;
  /** Keeps the scans that follow this one in newest-first order. */
  afterId?: string;
}

export function createWhereClause({ filter, selection, afterId }: ScanQuery) {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  const addCondition = (condition: string, ...values: SqlValue[]) => {
    conditions.push(condition);
    parameters.push(...values);
  };

  const { query, categories, isStarredOnly, date } = filter;
  if (isStarredOnly) addCondition('starred');
  if (categories.length > 0) addCondition(`category IN (${categories.map(() => '?').join()})`, ...categories);
  if (date !== 'any') addCondition('created_at BETWEEN ? AND ?', ...getTimestampRange(date));
  // Unlike LIKE, instr has no wildcards.
  for (const term of getSearchTerms(query)) addCondition('instr(search_text, ?)', term);
  if (selection) {
    const operator = selection.isInverted ? 'NOT IN' : 'IN';
    addCondition(`id ${operator} (SELECT value FROM json_each(?))`, JSON.stringify(selection.ids));
  }
  if (afterId) {
    addCondition('(created_at, sequence) < (SELECT created_at, sequence FROM scans WHERE id = ?)', afterId);
  }
  return { whereClause: conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '', parameters };
}
