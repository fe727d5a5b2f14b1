/**
 * A location in the app's private storage. `documents/` persists; the system may evict `cache/`.
 * Paths are relative because the iOS app container moves on update.
 */
export type StoragePath = `${'documents' | 'cache'}/${string}`;

export interface FileStore {
  readBytes(path: StoragePath): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates parent directories. A failed write leaves no partial file at `path`. */
  writeBytes(path: StoragePath, bytes: Uint8Array): Promise<void>;
  /** Creates the parent directories of `targetPath`. */
  copyFile(sourcePath: StoragePath, targetPath: StoragePath): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Returns entry names, or an empty array when the directory does not exist. */
  listDirectory(path: StoragePath): Promise<string[]>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getFileSize(path: StoragePath): Promise<number | null>;
  /** Returns a URI that image views and native modules can open. */
  getUri(path: StoragePath): Promise<string>;
  /** Reads a temporary file that a picker, the camera or the image manipulator created. */
  readExternalFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes such a temporary file. A missing file is not an error. */
  deleteExternalFile(uri: string): Promise<void>;
}
