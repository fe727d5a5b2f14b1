import { createTaskQueue } from '@/domain/createTaskQueue';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import type { Database, SqlExecutor } from './types';

const MAX_CACHE_KIB = 65_536;

/**
 * expo-sqlite's own transactions either absorb unrelated statements or open a second connection without the
 * pragmas, so all access is queued on one connection.
 */
function serializeConnection(connection: SqlExecutor): Database {
  const enqueueTask = createTaskQueue();
  return {
    execAsync: (sql) => enqueueTask(() => connection.execAsync(sql)),
    runAsync: (sql, parameters) => enqueueTask(() => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueueTask(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => enqueueTask(() => connection.getFirstAsync(sql, parameters)),
    runTransaction: (work) =>
      enqueueTask(async () => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR, and ROLLBACK then fails.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

export async function openDatabase(connection: SqlExecutor): Promise<Database> {
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  // The cache grows on demand. With this limit, a search of 100,000 scans stays in memory.
  await connection.execAsync(`PRAGMA cache_size = -${MAX_CACHE_KIB}`);
  // A kill can leave deleted secrets in the write-ahead log.
  await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  const database = serializeConnection(connection);
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
