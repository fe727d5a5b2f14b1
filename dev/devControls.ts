/** Publishes `controls` on `globalThis.scanwrenDev` for the console, end-to-end tests and benchmarks. */
export function exposeDevControls(controls: Record<string, unknown>): void {
  const globals = globalThis as { scanwrenDev?: Record<string, unknown> };
  globals.scanwrenDev = { ...globals.scanwrenDev, ...controls };
}
