import { normalizeSearchText } from '../normalizeSearchText';

/** Returns a function that selects the `documents` whose title contains every word of a query. */
export function createDocumentSearch<Document extends { title: string }>(documents: Document[]) {
  let normalizedTitles: string[] | undefined;
  return (query: string): Document[] => {
    const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    if (terms.length === 0) return documents;
    const titles = (normalizedTitles ??= documents.map(({ title }) => normalizeSearchText(title)));
    return documents.filter((_, index) => terms.every((term) => titles[index].includes(term)));
  };
}
