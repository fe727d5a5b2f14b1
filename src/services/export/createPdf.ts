import { PDFDocument } from '@cantoo/pdf-lib';

import type { PaperSize } from '@/domain/export/exportOptions';
import { getPdfPageLayout } from '@/domain/export/getPdfPageLayout';

/** The library copies images byte by byte. A page has three objects, so it yields to the UI after each image. */
const OBJECTS_PER_TICK = 3;

/** Returns a PDF with one page per loader. The JPEG data is embedded unchanged. */
export async function createPdf(
  jpegLoaders: (() => Promise<Uint8Array>)[],
  { title, paperSize }: { title: string; paperSize: PaperSize },
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  for (const loadJpeg of jpegLoaders) {
    const image = await pdf.embedJpg(await loadJpeg());
    const layout = getPdfPageLayout(image, paperSize);
    pdf.addPage([layout.page.width, layout.page.height]).drawImage(image, layout.image);
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
