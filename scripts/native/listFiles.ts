import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** The paths of all files under `directory` whose names end with `suffix`; empty if it does not exist. */
export function listFiles(directory: string, suffix = ''): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(suffix))
    .map((entry) => path.join(entry.parentPath, entry.name));
}
