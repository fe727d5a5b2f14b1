import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { NO_SCANS, type ScanSelection, toggleElement } from '@/domain/history/scanSelection';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { ScanListing } from '@/services/history/scanReads';

/** `selection` is null outside selection mode. It never extends to scans of another filter or a later visit. */
export function useScanSelection(listing: ScanListing | null) {
  const isFocused = useIsFocused();
  const [selection, setSelection] = useState<ScanSelection | null>(null);
  const [selectionFilter, setSelectionFilter] = useState(listing?.filter);
  if (selectionFilter !== listing?.filter) {
    setSelectionFilter(listing?.filter);
    setSelection(selection && NO_SCANS);
  }
  if (selection && (!isFocused || !listing)) setSelection(null);

  useAndroidBack(selection !== null, () => setSelection(null));

  const toggleScan = useCallback(
    (id: string) =>
      setSelection((currentSelection) => {
        const { isInverted, ids } = currentSelection ?? NO_SCANS;
        return { isInverted, ids: toggleElement(ids, id) };
      }),
    [],
  );
  return { selection, setSelection, toggleScan };
}
