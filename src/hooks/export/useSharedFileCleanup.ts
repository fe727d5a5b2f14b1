export function useSharedFileCleanup(): void {}
