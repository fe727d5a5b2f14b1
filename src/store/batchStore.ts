import { create } from 'zustand';

import { createRecencyWindow } from '@/domain/createRecencyWindow';
import type { ScanRecord } from '@/domain/scan';

/** A value detected again within this time has stayed in view. */
const IN_VIEW_WINDOW_MS = 1000;

export interface BatchItem {
  record: ScanRecord;
  isFlagged: boolean;
}

export const useBatchStore = create(() => ({
  state: 'inactive' as 'inactive' | 'active' | 'finishing',
  /** The newest item is first. */
  items: [] as BatchItem[],
  /** True once an item was scanned in incognito. Such a batch is never saved, even if incognito is then turned off. */
  hasIncognitoItems: false,
  inViewWindow: createRecencyWindow(IN_VIEW_WINDOW_MS),
}));

export function useIsBatchMode(): boolean {
  return useBatchStore(({ state }) => state !== 'inactive');
}
