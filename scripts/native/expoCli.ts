import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets/brand',
  'plugins',
  'src/constants',
  'src/domain/entryPoints',
];

function runNodeScript(script: string, args: string[], cwd: string): string {
  return execFileSync(process.execPath, [script, ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runExpo(args: string[], cwd = REPOSITORY_ROOT): void {
  runNodeScript(require.resolve('expo/bin/cli'), args, cwd);
}

export function runAutolinking<Result>(command: string, platform: string): Result {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeScript(require.resolve('expo/bin/autolinking'), args, REPOSITORY_ROOT));
}

export async function runInTemporaryDirectory<Result>(
  task: (directory: string) => Result | Promise<Result>,
): Promise<Result> {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'scanwren-')));
  try {
    return await task(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Generates the native projects in the empty `projectRoot`, which leaves the repository's own untouched. */
export function prebuildProject(projectRoot: string, platform: 'android' | 'ios' | 'all'): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install', '--platform', platform], projectRoot);
}
