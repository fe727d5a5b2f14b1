import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { openDatabase } from '@/database/openDatabase';

import { createNodeFileStore } from './createNodeFileStore';
import { openNodeConnection } from './openNodeConnection';

/** Creates a migrated SQLite database and a file store in a new temporary directory. */
export async function createTestStorage() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'scanwren-'));
  const connection = openNodeConnection(join(rootDirectory, 'scanwren.db'));
  const listFiles = () =>
    [...readdirSync(rootDirectory, { recursive: true, withFileTypes: true })]
      .filter((entry) => entry.isFile())
      .map((entry) => relative(rootDirectory, join(entry.parentPath, entry.name)));
  return {
    rootDirectory,
    connection,
    database: await openDatabase(connection),
    files: createNodeFileStore(rootDirectory),
    listFiles,
    /** Searches the bytes of every file, including the database and its write-ahead log. */
    findFilesContaining: (content: string | Buffer) =>
      listFiles().filter((path) => readFileSync(join(rootDirectory, path)).includes(content)),
    dispose() {
      connection.close();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
