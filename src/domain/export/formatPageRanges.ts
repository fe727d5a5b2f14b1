/** Example: ascending `pageNumbers` 1, 3, 4 and 5 give "1, 3–5". */
export function formatPageRanges(pageNumbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const pageNumber of pageNumbers) {
    const lastRange = ranges.at(-1);
    if (lastRange?.last === pageNumber - 1) lastRange.last = pageNumber;
    else ranges.push({ first: pageNumber, last: pageNumber });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
