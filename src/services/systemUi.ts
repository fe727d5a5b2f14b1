/** A call can settle, or a link arrive, up to this long before the app state change that it causes. */
const HANDOFF_WINDOW_MS = 2000;

let pendingTaskCount = 0;
let lastTaskEndTime = -Infinity;
let lastExternalLaunchTime = -Infinity;

/** Runs a `task` that opens system UI or another app. The return from it shows no interstitial. */
export async function runWithSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
  pendingTaskCount += 1;
  try {
    return await task();
  } finally {
    pendingTaskCount -= 1;
    lastTaskEndTime = performance.now();
  }
}

/** Records that a widget, tile, link or shared image opened the app. That return shows no interstitial. */
export function markExternalLaunch(): void {
  lastExternalLaunchTime = performance.now();
}

/** `departureTime` is the `performance.now()` at which the app lost the foreground. */
export function hasOpenedSystemUi(departureTime: number): boolean {
  return pendingTaskCount > 0 || lastTaskEndTime >= departureTime - HANDOFF_WINDOW_MS;
}

export function hasExternalLaunch(departureTime: number): boolean {
  return lastExternalLaunchTime >= departureTime - HANDOFF_WINDOW_MS;
}
