/** Remembers values for `durationMs` on the monotonic clock. */
export function createRecencyWindow(durationMs: number) {
  const markedAtByValue = new Map<string, number>();

  function listValues(): string[] {
    const now = performance.now();
    for (const [value, markedAt] of markedAtByValue) {
      if (now - markedAt >= durationMs) markedAtByValue.delete(value);
    }
    return [...markedAtByValue.keys()];
  }

  return {
    listValues,
    hasValue: (value: string): boolean => listValues().includes(value),
    /** Starts or restarts the window of `value`. */
    markValue: (value: string): void => void markedAtByValue.set(value, performance.now()),
  };
}
