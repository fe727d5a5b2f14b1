/** A selection among the scans that match a filter. Inverting it selects all without loading their ids. */
export interface ScanSelection {
  /** When true, `ids` lists the scans that are not selected. */
  isInverted: boolean;
  ids: readonly string[];
}

export const NO_SCANS: ScanSelection = { isInverted: false, ids: [] };
export const ALL_SCANS: ScanSelection = { isInverted: true, ids: [] };

export function toggleElement<Element>(elements: readonly Element[], element: Element): Element[] {
  return elements.includes(element) ? elements.filter((other) => other !== element) : [...elements, element];
}

export function isScanSelected({ isInverted, ids }: ScanSelection, id: string): boolean {
  return ids.includes(id) !== isInverted;
}

export function countSelectedScans({ isInverted, ids }: ScanSelection, matchCount: number): number {
  return isInverted ? matchCount - ids.length : ids.length;
}
