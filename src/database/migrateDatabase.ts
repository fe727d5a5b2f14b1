import type { Database } from './types';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}

/** Applies all pending `migrations` in one transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(database: Database, migrations: readonly string[]): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;
  await database.runTransaction(async (transaction) => {
    for (const sql of migrations.slice(storedVersion)) await transaction.execAsync(sql);
    await transaction.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
