import type { SqlExecutor, SqlValue } from '@/database/types';
import SqliteDatabase from 'better-sqlite3';

export function openNodeConnection(filePath = ':memory:'): SqlExecutor & { close(): void } {
  const connection = new SqliteDatabase(filePath);
  return {
    execAsync: async (sql) => void connection.exec(sql),
    runAsync: async (sql, parameters) => connection.prepare(sql).run(parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      connection.prepare(sql).all(parameters) as Row[],
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (connection.prepare(sql).get(parameters) ?? null) as Row | null,
    close: () => void connection.close(),
  };
}
