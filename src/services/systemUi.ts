export function runWithSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
  return task();
}

export function markExternalLaunch(): void {}
