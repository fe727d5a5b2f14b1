import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getCropKey } from '@/domain/documents/pageEdits';
import type { Page } from '@/domain/documents/types';
import type { FilterPreviews } from '@/imaging/page/pageTasks';
import { renderFilterPreviews } from '@/services/documents/filterPreviews';

/** Renders the page's crop with every filter ahead of use, so that choosing a filter only swaps an image. */
export function useFilterPreviews(page: Page): FilterPreviews | null {
  const services = useServices();
  const key = page.original && `${page.id}-${getCropKey(page.corners)}`;
  const [result, setResult] = useState<{ key: string; previews: FilterPreviews }>();
  const renderPreviews = useEffectEvent((signal: AbortSignal) =>
    renderFilterPreviews(services, page, signal),
  );
  useEffect(() => {
    if (!key) return;
    const controller = new AbortController();
    renderPreviews(controller.signal).then(
      (previews) => previews && setResult({ key, previews }),
      // The full render takes the place of missing previews, and reports its own failure.
      () => undefined,
    );
    return () => controller.abort();
  }, [key]);
  return result?.key === key ? result.previews : null;
}
