import type { Quad } from '../geometry';
import type { Page, PageEdits, PageRender, ScannedDocument } from './types';

/** Three base-36 digits per coordinate resolve 0.1 px of the largest original. */
const COORDINATE_STEP_COUNT = 30_000;

export function getCropKey(corners: Quad): string {
  return corners
    .flatMap(({ x, y }) => [x, y])
    .map((value) =>
      Math.round(value * COORDINATE_STEP_COUNT)
        .toString(36)
        .padStart(3, '0'),
    )
    .join('');
}

/** Identifies the image that `edits` produce from one original. The key is safe in a file name. */
export function getEditsKey({ corners, rotation, filter }: PageEdits): string {
  return `${filter}-${rotation}-${getCropKey(corners)}`;
}

/** Returns the render of `page` when it shows the latest edits. */
export function getCurrentRender(page: Page): PageRender | null {
  return page.render && getEditsKey(page.render.edits) === getEditsKey(page) ? page.render : null;
}

export function updatePages(
  document: ScannedDocument,
  pageIds: readonly string[],
  getChanges: (page: Page) => Partial<Page>,
): ScannedDocument {
  const pages = document.pages.map((page) =>
    pageIds.includes(page.id) ? { ...page, ...getChanges(page) } : page,
  );
  return { ...document, pages };
}

export function removePages(document: ScannedDocument, pageIds: readonly string[]): ScannedDocument {
  return { ...document, pages: document.pages.filter(({ id }) => !pageIds.includes(id)) };
}

/** Puts `page` at `index`, moving it when the document already contains it. */
export function insertPage(document: ScannedDocument, page: Page, index: number): ScannedDocument {
  const { pages } = removePages(document, [page.id]);
  return { ...document, pages: [...pages.slice(0, index), page, ...pages.slice(index)] };
}
