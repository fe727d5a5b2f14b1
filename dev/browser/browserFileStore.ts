import type { FileStore, StoragePath } from '@/platform/files/types';

const objectUrls = new Map<string, string>();

async function openDirectory(segments: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of segments) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function openParent(path: StoragePath, create = false) {
  const segments = path.split('/');
  return { parent: await openDirectory(segments.slice(0, -1), create), name: segments[segments.length - 1] };
}

export async function getBrowserFile(path: StoragePath): Promise<File> {
  const { parent, name } = await openParent(path);
  return (await parent.getFileHandle(name)).getFile();
}

async function resolveMissingAs<Result>(fallback: Result, operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return fallback;
    throw error;
  }
}

function revokeObjectUrls(path: StoragePath): void {
  for (const [cachedPath, url] of objectUrls) {
    if (cachedPath !== path && !cachedPath.startsWith(`${path}/`)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(cachedPath);
  }
}

async function writeBlob(path: StoragePath, content: Blob): Promise<void> {
  const { parent, name } = await openParent(path, true);
  const handle = await parent.getFileHandle(name, { create: true });
  try {
    // The browser writes to a swap file and replaces the content on close.
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
  } catch (error) {
    if ((await handle.getFile()).size === 0) await parent.removeEntry(name);
    throw error;
  }
  revokeObjectUrls(path);
}

/** Stores files in the origin private file system. */
export const browserFileStore: FileStore = {
  readBytes: async (path) => new Uint8Array(await (await getBrowserFile(path)).arrayBuffer()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  copyFile: async (sourcePath, targetPath) => writeBlob(targetPath, await getBrowserFile(sourcePath)),
  deletePath: (path) =>
    resolveMissingAs<void>(undefined, async () => {
      revokeObjectUrls(path);
      const { parent, name } = await openParent(path);
      await parent.removeEntry(name, { recursive: true });
    }),
  listDirectory: (path) =>
    resolveMissingAs<string[]>([], async () =>
      Array.fromAsync((await openDirectory(path.split('/'))).keys()),
    ),
  getFileSize: (path) => resolveMissingAs<number | null>(null, async () => (await getBrowserFile(path)).size),
  async getUri(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await getBrowserFile(path));
    objectUrls.set(path, url);
    return url;
  },
  readExternalFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteExternalFile: async (uri) => URL.revokeObjectURL(uri),
};
