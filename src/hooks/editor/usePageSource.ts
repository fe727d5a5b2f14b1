import { getEditsKey } from '@/domain/documents/pageEdits';
import type { Page } from '@/domain/documents/types';
import { useRenderSource, type PageSource } from '@/hooks/documents/useRenderSource';

import { useFilterPreviews } from './useFilterPreviews';

/**
 * Selects the best available image of `page`: its full-size render, else a preview, else an outdated render.
 * An image with another rotation counts as current, because the view rotates it.
 */
export function usePageSource(page: Page): { source: PageSource | null; isCurrent: boolean } {
  const render = useRenderSource(page, 'full');
  const previews = useFilterPreviews(page);
  const isCurrent =
    !!render && getEditsKey({ ...render.edits, rotation: page.rotation }) === getEditsKey(page);
  if (isCurrent || !previews) return { source: render, isCurrent };
  const { dataUris, ...size } = previews;
  return {
    source: { ...size, uri: dataUris[page.filter], edits: { ...page, rotation: 0 } },
    isCurrent: true,
  };
}
