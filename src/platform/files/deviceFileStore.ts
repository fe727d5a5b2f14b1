import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoragePath } from './types';

function resolveSegments(path: StoragePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/');
  return [root === 'cache' ? Paths.cache : Paths.document, ...segments];
}

export function getDeviceFile(path: StoragePath): File {
  return new File(...resolveSegments(path));
}

/** Fills a sibling file and then renames it, so that `path` never holds partial content. */
async function replaceFile(path: StoragePath, fillFile: (file: File) => void | Promise<void>): Promise<void> {
  const partialPath: StoragePath = `${path}.partial`;
  const partialFile = getDeviceFile(partialPath);
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await fillFile(partialFile);
    await partialFile.move(getDeviceFile(path), { overwrite: true });
  } catch (error) {
    await deviceFileStore.deletePath(partialPath);
    throw error;
  }
}

export const deviceFileStore: FileStore = {
  readBytes: async (path) => getDeviceFile(path).bytes(),
  writeBytes: (path, bytes) =>
    replaceFile(path, (file) => {
      file.create({ overwrite: true });
      file.write(bytes);
    }),
  copyFile: (sourcePath, targetPath) =>
    replaceFile(targetPath, (file) => getDeviceFile(sourcePath).copy(file, { overwrite: true })),
  async deletePath(path) {
    const uri = Paths.join(...resolveSegments(path));
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  async listDirectory(path) {
    const directory = new Directory(...resolveSegments(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getFileSize(path) {
    const file = getDeviceFile(path);
    return file.exists ? file.size : null;
  },
  getUri: async (path) => getDeviceFile(path).uri,
  readExternalFile: async (uri) => new File(uri).bytes(),
  async deleteExternalFile(uri) {
    // A content: URI belongs to another app, and deleting it would delete the user's original.
    if (!uri.startsWith('file:')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
