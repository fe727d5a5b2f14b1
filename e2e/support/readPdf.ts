import sharp from 'sharp';

import { readPageNumber } from './documentScenes';

/** Opens a PDF with pdf.js and returns its title and, per page, the size in points and the printed number. */
export async function readPdf(bytes) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), stopAtErrors: true, verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { fnArray, argsArray } = await page.getOperatorList();
    const [imageId] = argsArray[fnArray.indexOf(OPS.paintImageXObject)];
    const { data, width, height } = await new Promise((resolve) => page.objs.get(imageId, resolve));
    const image = await sharp(data, { raw: { width, height, channels: 3 } })
      .png()
      .toBuffer();
    pages.push({ size: page.view.slice(2).map(Math.round), printedNumber: await readPageNumber(image) });
  }
  const { info } = await pdf.getMetadata();
  await pdf.destroy();
  return { title: info.Title, pages };
}
