import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createTaskQueue } from '@/domain/createTaskQueue';
import type { ScanFilter } from '@/domain/history/scanFilter';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { appendNextPage, loadScanListing, type ScanListing } from '@/services/history/scanReads';
import { useScanRevisionStore } from '@/store/scanRevisionStore';

/** Loads the scans that match `filter` while the screen is visible. The last listing stays until the next. */
export function useScanListing(filter: ScanFilter) {
  const { database } = useServices();
  const isVisible = useIsScreenVisible();
  // A hidden list neither reloads nor renders for each new scan.
  const revision = useScanRevisionStore((state) => (isVisible ? state.revision : null));
  const [enqueueTask] = useState(createTaskQueue);
  const [listing, setListing] = useState<ScanListing | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const getListing = useEffectEvent(() => listing);

  useEffect(() => {
    if (revision === null) return;
    const previousListing = getListing();
    let isCurrent = true;
    // Queueing lets fast typing skip the queries that are outdated before they start.
    enqueueTask(async () => {
      if (!isCurrent) return;
      const loadedListing = await loadScanListing(database, filter, previousListing);
      if (!isCurrent) return;
      setListing(loadedListing);
      setHasFailed(false);
    }).catch(() => isCurrent && setHasFailed(true));
    return () => {
      isCurrent = false;
    };
  }, [database, enqueueTask, filter, revision]);

  const loadNextPage = useCallback(() => {
    if (!listing || listing.records.length >= listing.matchCount) return;
    appendNextPage(database, listing).then(
      (nextListing) =>
        setListing((currentListing) => (currentListing === listing ? nextListing : currentListing)),
      () => setHasFailed(true),
    );
  }, [database, listing]);

  return { listing: hasFailed ? null : listing, hasFailed, loadNextPage };
}
