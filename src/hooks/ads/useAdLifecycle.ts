export function useAdLifecycle(): void {}
