import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runAutolinking } from './expoCli';
import { listFiles } from './listFiles';

const MODULE_NAME = 'scanwren-native';
const MODULE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules', MODULE_NAME);
const ANDROID_ONLY_FUNCTIONS = ['sendImagesToPackage'];

interface AndroidModules {
  modules: { packageName: string; projects: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface AppleModules {
  modules: { packageName: string; modules: { class: string }[]; appDelegateSubscribers: string[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function readModuleSources(extension: string): string[] {
  return listFiles(MODULE_DIRECTORY, extension).map((file) => readFileSync(file, 'utf8'));
}

function listMatches(extension: string, pattern: RegExp): string[] {
  return Array.from(readModuleSources(extension).join('\n').matchAll(pattern), (match) => match[1]).sort();
}

export function assertKotlinClassExists(qualifiedName: string): void {
  const classNames = readModuleSources('.kt').flatMap((source) => {
    const packageName = /^package (\S+)/m.exec(source)?.[1];
    return Array.from(source.matchAll(/^class (\w+)/gm), (match) => `${packageName}.${match[1]}`);
  });
  assert(classNames.includes(qualifiedName), `${MODULE_NAME} has no public Kotlin class ${qualifiedName}`);
}

/** The Gradle project directory of every autolinked library. */
export function listAndroidLibraries(): string[] {
  const { modules } = runAutolinking<AndroidModules>('resolve', 'android');
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects.map((project) => project.sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

/** Asserts that the local module is linked on both platforms and defines the functions of its contract. */
export function checkAutolinking(): void {
  const isLocalModule = ({ packageName }: { packageName: string }) => packageName === MODULE_NAME;

  const androidModule = runAutolinking<AndroidModules>('resolve', 'android').modules.find(isLocalModule);
  assert(androidModule, `${MODULE_NAME} is not linked on Android`);
  assertKotlinClassExists(androidModule.projects[0].modules[0].classifier);

  const appleModule = runAutolinking<AppleModules>('resolve', 'apple').modules.find(isLocalModule);
  assert(appleModule, `${MODULE_NAME} is not linked on iOS`);
  assert.deepEqual(
    [appleModule.modules[0].class, ...appleModule.appDelegateSubscribers].sort(),
    listMatches('.swift', /^public class (\w+)/gm),
  );

  const contractFunctions = listMatches('index.ts', /^ {2}(\w+)\(/gm);
  assert.deepEqual(listMatches('.kt', /Function\("(\w+)"\)/g), contractFunctions);
  assert.deepEqual(
    listMatches('.swift', /Function\("(\w+)"\)/g),
    contractFunctions.filter((name) => !ANDROID_ONLY_FUNCTIONS.includes(name)),
  );
}
