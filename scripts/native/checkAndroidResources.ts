import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { REPOSITORY_ROOT } from './expoCli';
import { listFiles } from './listFiles';

/** Defined by AppCompat, a Maven dependency, and used by Expo's template. */
const APPCOMPAT_RESOURCE_PATTERN = /\/abc_/;

/** Resources in these configurations are alternatives, so each also needs a default. */
const CONDITIONAL_QUALIFIER_PATTERN = /-(night|v\d+|b\+)/;

function listMatches(file: string, pattern: RegExp): string[] {
  return Array.from(readFileSync(file, 'utf8').matchAll(pattern), ([, type, name]) => `${type}/${name}`);
}

/** The `type/name` of each default resource that `file` defines. */
function listDefinitions(file: string): string[] {
  const directoryName = path.basename(path.dirname(file));
  if (CONDITIONAL_QUALIFIER_PATTERN.test(directoryName)) return [];
  const [type] = directoryName.split('-');
  if (type === 'values') return listMatches(file, /<(?:string-)?(\w+) name="([\w.]+)"/g);
  const viewIds = type === 'layout' ? listMatches(file, /@\+(id)\/(\w+)/g) : [];
  return [`${type}/${path.parse(file).name}`, ...viewIds];
}

/** The `type/name` of each resource that a source file references and no resource file defines. */
export function findMissingResources(sourceFiles: string[], resourceFiles: string[]): string[] {
  const definitions = new Set(resourceFiles.flatMap(listDefinitions));
  const references = sourceFiles.flatMap((file) =>
    listMatches(file, file.endsWith('.kt') ? /\bR\.([a-z]+)\.(\w+)/g : /@([a-z]+)\/([\w.]*\w)/g),
  );
  return [...new Set(references)].filter(
    (name) => !definitions.has(name) && !APPCOMPAT_RESOURCE_PATTERN.test(name),
  );
}

export async function checkAndroidResources(
  projectRoot: string,
  libraryDirectories: string[],
): Promise<void> {
  const appDirectory = path.join(projectRoot, 'android/app');
  const listResourceFiles = (directory: string) => listFiles(path.join(directory, 'src/main/res'));

  const xmlFiles = listFiles(path.join(appDirectory, 'src'), '.xml');
  await Promise.all(xmlFiles.map((file) => assert.doesNotReject(XML.readXMLAsync({ path: file }), file)));
  assert.deepEqual(
    findMissingResources(xmlFiles, [appDirectory, ...libraryDirectories].flatMap(listResourceFiles)),
    [],
  );

  // The module's own resources are empty declarations, so the app must override each of them.
  const kotlinFiles = listFiles(path.join(REPOSITORY_ROOT, 'modules'), '.kt');
  assert.deepEqual(findMissingResources(kotlinFiles, listResourceFiles(appDirectory)), []);
  assert.deepEqual(findMissingResources(kotlinFiles, libraryDirectories.flatMap(listResourceFiles)), []);
}
