import type { Page, ScannedDocument } from '@/domain/documents/types';
import { type ExportOptions, FILE_TYPES } from '@/domain/export/exportOptions';
import { createPageBaseName } from '@/domain/export/fileNames';

import { getPageContent } from './getPageContent';
import type { DocumentServices } from '../documents/types';
import type { OutgoingFile } from '../sharing/temporaryFiles';

export interface ExportProgress {
  /** The zero-based index, among the exported pages, of the page that is being prepared. */
  pageIndex: number;
  pageCount: number;
}

export interface ExportJob {
  document: ScannedDocument;
  /** The pages to export, in document order. */
  pages: Page[];
  options: ExportOptions;
  signal?: AbortSignal;
  /** Receives null when the files are ready and the export waits for the user. */
  onProgress?(progress: ExportProgress | null): void;
}

/** Describes one image per page. A page is rendered when its `content` is requested. */
export function createImageFiles(
  services: DocumentServices,
  { document, pages, options, signal, onProgress }: ExportJob,
) {
  const { extension, mimeType } = FILE_TYPES[options.format === 'png' ? 'png' : 'jpeg'];
  return pages.map((page, pageIndex) => {
    const pageNumber = document.pages.indexOf(page) + 1;
    return {
      pageNumber,
      name: `${createPageBaseName(document.title, pageNumber, document.pages.length)}.${extension}`,
      mimeType,
      async content() {
        if (signal?.aborted) throw new Error(`Export aborted before page ${pageNumber}`);
        onProgress?.({ pageIndex, pageCount: pages.length });
        return getPageContent(services, page, options);
      },
    };
  });
}

export function createPdfFile(services: DocumentServices, job: ExportJob): OutgoingFile {
  const { title } = job.document;
  const jpegLoaders = createImageFiles(services, job).map((file) => async () => {
    const content = await file.content();
    return typeof content === 'string' ? services.files.readBytes(content) : content;
  });
  return {
    name: `${title}.${FILE_TYPES.pdf.extension}`,
    mimeType: FILE_TYPES.pdf.mimeType,
    async content() {
      const { createPdf } = await import('./createPdf');
      return createPdf(jpegLoaders, { title, paperSize: job.options.paperSize });
    },
  };
}
