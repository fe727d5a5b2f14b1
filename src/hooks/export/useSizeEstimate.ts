import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Page } from '@/domain/documents/types';
import { createSizeEstimator } from '@/services/export/createSizeEstimator';
import type { ImageOptions } from '@/services/export/getPageContent';

/** Returns the estimated size of the export in bytes, or null while it is unknown. */
export function useSizeEstimate(pages: Page[], options: ImageOptions): number | null {
  const services = useServices();
  const [estimateByteCount] = useState(() => createSizeEstimator(services));
  const [estimate, setEstimate] = useState<{ inputKey: string; byteCount: number }>();
  const inputKey = [options.format, options.size, ...pages.map((page) => page.id)].join();
  const runEstimate = useEffectEvent((signal: AbortSignal) => estimateByteCount(pages, options, signal));

  useEffect(() => {
    const abortController = new AbortController();
    runEstimate(abortController.signal).then(
      (byteCount) => !abortController.signal.aborted && setEstimate({ inputKey, byteCount }),
      // The export itself reports a page that cannot be rendered.
      () => undefined,
    );
    return () => abortController.abort();
  }, [inputKey]);

  return estimate?.inputKey === inputKey ? estimate.byteCount : null;
}
