import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore, StoragePath } from '@/platform/files/types';

/** Stores files under `rootDirectory`. External files are addressed by file: URIs. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: StoragePath) => join(rootDirectory, path);
  const prepareTarget = async (path: StoragePath) => {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  };
  return {
    readBytes: async (path) => new Uint8Array(await fs.readFile(resolvePath(path))),
    writeBytes: async (path, bytes) => fs.writeFile(await prepareTarget(path), bytes),
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFile(resolvePath(sourcePath), await prepareTarget(targetPath)),
    deletePath: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
    listDirectory: async (path) =>
      existsSync(resolvePath(path)) ? [...(await fs.readdir(resolvePath(path)))] : [],
    getFileSize: async (path) =>
      existsSync(resolvePath(path)) ? (await fs.stat(resolvePath(path))).size : null,
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    readExternalFile: async (uri) => new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    deleteExternalFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
  };
}
