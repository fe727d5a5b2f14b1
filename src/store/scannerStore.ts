import { create } from 'zustand';

import { createRecencyWindow } from '@/domain/createRecencyWindow';
import type { ScanRecord } from '@/domain/scan';

const DUPLICATE_WINDOW_MS = 3000;

export interface NewScanResult {
  origin: 'scan';
  record: ScanRecord;
  /** `undecided` is a flagged value that the user has neither kept nor put in the vault. */
  storage: 'stored' | 'undecided' | 'notStored';
}

export type ScanResult = NewScanResult | { origin: 'history'; record: ScanRecord };

export const useScannerStore = create(() => ({
  result: null as NewScanResult | null,
  duplicateWindow: createRecencyWindow(DUPLICATE_WINDOW_MS),
}));
