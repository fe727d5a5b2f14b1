import type { Settings } from '../settings';

export type ExportDestination = 'gallery' | 'share' | 'companion';
export type ExportFormat = Settings['shareFormat'];
export type ExportSize = Settings['exportSize'];
export type PaperSize = Settings['pdfPaperSize'];

export interface ExportOptions {
  format: ExportFormat;
  size: ExportSize;
  paperSize: PaperSize;
}

export const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
  png: { extension: 'png', mimeType: 'image/png' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

/** A PDF is assembled in memory, which takes twice its size. */
export const MAX_PDF_BYTE_COUNT = 150_000_000;

/** The gallery remembers its own format, because it cannot hold a PDF. */
export function getExportOptions(settings: Settings, destination: ExportDestination): ExportOptions {
  return {
    format: destination === 'gallery' ? settings.saveFormat : settings.shareFormat,
    size: settings.exportSize,
    paperSize: settings.pdfPaperSize,
  };
}
