import { create } from 'zustand';

/** Changes after each committed write to the scans table, so that open lists reload. */
export const useScanRevisionStore = create(() => ({ revision: 0 }));

export function incrementScanRevision(): void {
  useScanRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
