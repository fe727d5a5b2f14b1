import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';
import { listFiles } from './listFiles';

const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE_PATTERN = /^\/dev\/|^\/src\/.*__tests__|\/node_modules\/scanwren-dev\//;

/** Exports the release entry as Hermes bytecode, and reads each bundle's modules from its source map. */
export function checkReleaseBundles(outputDirectory: string): void {
  // hermes-compiler ships no binary for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', outputDirectory]);

  for (const platform of PLATFORMS) {
    const sources = listFiles(path.join(outputDirectory, '_expo/static/js', platform), '.map').flatMap(
      (file): string[] => JSON.parse(readFileSync(file, 'utf8')).sources,
    );
    for (const expectedSource of [
      '/index.tsx',
      '/src/app/+native-intent.ts',
      '/modules/scanwren-native/index.ts',
    ]) {
      assert(sources.includes(expectedSource), `The ${platform} bundle lacks ${expectedSource}`);
    }
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
    );
  }
}
