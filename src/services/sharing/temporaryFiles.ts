import { randomUUID } from 'expo-crypto';

import { sanitizeFileName } from '@/domain/export/fileNames';
import type { FileStore, StoragePath } from '@/platform/files/types';
import type { StagedFile } from '@/platform/sharing/types';

/** Bytes, or the path of a stored file to copy. */
export type FileContent = Uint8Array | StoragePath;

export interface OutgoingFile {
  /** Includes the extension. Any text is accepted and made safe. */
  name: string;
  mimeType: string;
  /** A function runs just before its file is written, so that one file at a time is in memory. */
  content: FileContent | (() => Promise<FileContent>);
}

export interface TemporaryDirectory {
  stageFile(file: OutgoingFile): Promise<StagedFile>;
  /** Keeps the staged files for another app to read, unless `sendFiles` rejects or resolves to false. */
  retainWhenSent(sendFiles: () => Promise<boolean>): Promise<boolean>;
}

const ROOT_PATH = 'cache/outgoing';
const TIMESTAMP_FILE_NAME = 'sent-at';
const RETENTION_MS = 10 * 60_000;

const activeDirectoryPaths = new Set<StoragePath>();

/** Runs `task` with a new directory, and then deletes the directory unless its files were sent. */
export async function runWithTemporaryDirectory<Result>(
  files: FileStore,
  task: (directory: TemporaryDirectory) => Promise<Result>,
): Promise<Result> {
  const directoryPath: StoragePath = `${ROOT_PATH}/${randomUUID()}`;
  const writeTimestamp = () =>
    files.writeBytes(`${directoryPath}/${TIMESTAMP_FILE_NAME}`, new TextEncoder().encode(`${Date.now()}`));
  let fileCount = 0;
  let isRetained = false;

  activeDirectoryPaths.add(directoryPath);
  try {
    return await task({
      async stageFile({ name, mimeType, content }) {
        // One subdirectory per file keeps equal names from replacing each other.
        const path: StoragePath = `${directoryPath}/${fileCount++}/${sanitizeFileName(name)}`;
        const source = typeof content === 'function' ? await content() : content;
        await (typeof source === 'string' ? files.copyFile(source, path) : files.writeBytes(path, source));
        return { path, mimeType };
      },
      async retainWhenSent(sendFiles) {
        // The first write covers a process that is killed meanwhile; the second restarts the retention period.
        await writeTimestamp();
        isRetained = await sendFiles();
        await writeTimestamp().catch(() => undefined);
        return isRetained;
      },
    });
  } finally {
    // `deleteExpiredFiles` repeats a deletion that fails here.
    if (!isRetained) await files.deletePath(directoryPath).catch(() => undefined);
    activeDirectoryPaths.delete(directoryPath);
  }
}

/** Deletes the files that were sent 10 minutes ago or more, and those of an export that never finished. */
export async function deleteExpiredFiles(files: FileStore): Promise<void> {
  for (const name of await files.listDirectory(ROOT_PATH)) {
    const directoryPath: StoragePath = `${ROOT_PATH}/${name}`;
    if (activeDirectoryPaths.has(directoryPath)) continue;
    const sentAt = await files.readBytes(`${directoryPath}/${TIMESTAMP_FILE_NAME}`).then(
      (bytes) => Number(new TextDecoder().decode(bytes)),
      () => 0,
    );
    // The absolute value also expires files after the clock was set back.
    const isRecent = Math.abs(Date.now() - sentAt) < RETENTION_MS;
    if (!isRecent) await files.deletePath(directoryPath);
  }
}
