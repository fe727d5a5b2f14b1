import { useState } from 'react';

import type { Page } from '@/domain/documents/types';

/** The selection follows a moved page, goes to the first added or restored page, and leaves a deleted one. */
function getNextIndex(previousPages: Page[], previousIndex: number, pages: Page[]): number {
  const previousIds = previousPages.map(({ id }) => id);
  // During a long import, the selection waits for its page instead of running ahead of the renders.
  const isWaiting = previousPages[previousIndex]?.render === null;
  const candidates = [
    isWaiting ? -1 : pages.findIndex(({ id }) => !previousIds.includes(id)),
    pages.findIndex(({ id }) => id === previousIds[previousIndex]),
    Math.min(previousIndex, pages.length - 1),
  ];
  return candidates.find((index) => index >= 0) ?? 0;
}

/** Returns the selected index, and a stable function that selects a page by its id. */
export function usePageSelection(pages: Page[]): [number, (pageId: string) => void] {
  const [knownPages, setKnownPages] = useState(pages);
  const [selectedId, setSelectedId] = useState<string>();
  let selectedIndex = Math.max(
    0,
    knownPages.findIndex(({ id }) => id === selectedId),
  );
  if (knownPages !== pages) {
    selectedIndex = getNextIndex(knownPages, selectedIndex, pages);
    setKnownPages(pages);
    setSelectedId(pages.at(selectedIndex)?.id);
  }
  return [selectedIndex, setSelectedId];
}
