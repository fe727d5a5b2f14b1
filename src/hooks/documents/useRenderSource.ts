import { useState } from 'react';

import type { Page, PageEdits } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';
import { getRenderPath } from '@/services/documents/pageFiles';

import { useFileUri } from './useFileUri';

/** An image of a page, and the edits that it shows. */
export interface PageSource extends Size {
  uri: string;
  edits: PageEdits;
}

/** Returns the page's last render. The previous one is returned until the URI of a new one is resolved. */
export function useRenderSource(page: Page, variant: 'full' | 'thumbnail'): PageSource | null {
  const { render } = page;
  const uri = useFileUri(render && getRenderPath(page, render.edits, variant));
  const [source, setSource] = useState<PageSource & { pageId: string }>();
  if (render && uri && uri !== source?.uri) setSource({ ...render, uri, pageId: page.id });
  return source?.pageId === page.id ? source : null;
}
