export function useDocumentRecovery(): void {}
