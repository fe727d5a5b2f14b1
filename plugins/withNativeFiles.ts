import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, type ModPlatform, withDangerousMod } from 'expo/config-plugins';

interface NativeFilesProps {
  platform: ModPlatform;
  /** Relative to the native project. The keys of `contents` and `copies` are relative to it. */
  directory: string;
  /** File contents by destination. */
  contents: Record<string, string>;
  /** Source files or directories, relative to the repository root, by destination. */
  copies?: Record<string, string>;
}

export const withNativeFiles: ConfigPlugin<NativeFilesProps> = (
  config,
  { platform, directory, contents, copies = {} },
) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, directory);
      for (const [destination, source] of Object.entries(copies)) {
        cpSync(path.join(projectRoot, source), path.join(outputDirectory, destination), { recursive: true });
      }
      for (const [destination, text] of Object.entries(contents)) {
        const filePath = path.join(outputDirectory, destination);
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, text);
      }
      return modConfig;
    },
  ]);
