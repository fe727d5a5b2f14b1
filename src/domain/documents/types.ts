import type { Quad, Size } from '../geometry';

export const PAGE_FILTERS = ['original', 'auto', 'grayscale', 'bw', 'document'] as const;
export type PageFilter = (typeof PAGE_FILTERS)[number];

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export interface PageEdits {
  /** The crop in the original, normalised to 0..1. */
  corners: Quad;
  rotation: Rotation;
  filter: PageFilter;
}

/** The upright, metadata-free photo from which every render starts. */
export interface PageOriginal extends Size {
  detectedCorners: Quad | null;
}

/** A stored full-size JPEG and its thumbnail. */
export interface PageRender extends Size {
  byteCount: number;
  edits: PageEdits;
}

export interface Page extends PageEdits {
  id: string;
  documentId: string;
  isIncognito: boolean;
  /** Null until the photo is normalised. */
  original: PageOriginal | null;
  /** The last finished render, which may predate the latest edits. */
  render: PageRender | null;
  /** True until `render` matches the edits and the superseded files are deleted. */
  needsProcessing: boolean;
}

export type PageReference = Pick<Page, 'id' | 'documentId'>;

export interface DocumentHeader {
  id: string;
  title: string;
  /** ISO 8601, UTC. */
  createdAt: string;
  updatedAt: string;
}

export interface ScannedDocument extends DocumentHeader {
  isIncognito: boolean;
  pages: Page[];
}

export interface DocumentSummary extends DocumentHeader {
  pageCount: number;
  firstPage: Page;
}

/** A temporary file from the camera or a picker. */
export interface Photo extends Size {
  uri: string;
}
