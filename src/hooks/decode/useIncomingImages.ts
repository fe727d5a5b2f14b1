export function useIncomingImages(): void {}
