import assert from 'node:assert/strict';

import { checkAndroidManifest } from './native/checkAndroidManifest';
import { checkAndroidResources } from './native/checkAndroidResources';
import { checkAutolinking, listAndroidLibraries } from './native/checkAutolinking';
import { checkIosProject } from './native/checkIosProject';
import { checkReleaseBundles } from './native/checkReleaseBundles';
import { prebuildProject, runInTemporaryDirectory } from './native/expoCli';

async function checkPrebuild(projectRoot: string): Promise<void> {
  prebuildProject(projectRoot, 'all');
  const libraryDirectories = listAndroidLibraries();
  await checkAndroidManifest(projectRoot, libraryDirectories);
  await checkAndroidResources(projectRoot, libraryDirectories);
  checkIosProject(projectRoot);
}

const STEPS = new Map<string, (temporaryDirectory: string) => void | Promise<void>>([
  ['autolinking', checkAutolinking],
  ['prebuild', checkPrebuild],
  ['export', checkReleaseBundles],
]);

async function runSteps(stepNames: string[]): Promise<void> {
  for (const stepName of stepNames) {
    const runStep = STEPS.get(stepName);
    assert(runStep, `Unknown step "${stepName}"; expected one of: ${[...STEPS.keys()].join(', ')}`);
    await runInTemporaryDirectory(runStep);
    console.log(`${stepName}: passed`);
  }
}

const requestedSteps = process.argv.slice(2);
void runSteps(requestedSteps.length > 0 ? requestedSteps : [...STEPS.keys()]);
