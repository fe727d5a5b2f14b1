import sharp from 'sharp';

/** Stores a document of the encoded `photos` through the app's services, waits for its renders and returns its id. */
export async function seedDocument(page, { title, photos }) {
  const photoFiles = await Promise.all(
    photos.map(async (buffer) => {
      const { width, height, format } = await sharp(buffer).metadata();
      return { uri: `data:image/${format};base64,${buffer.toString('base64')}`, width, height };
    }),
  );
  return page.evaluate(
    async (input) => {
      const { services, importDocumentControls } = window.scanwrenDev;
      const { addPage, createDocument, getRenderedPage } = await importDocumentControls();
      const documentId = createDocument(input.title);
      for (const photo of input.photoFiles) {
        await getRenderedPage(services, { id: await addPage(services, documentId, photo), documentId });
      }
      return documentId;
    },
    { title, photoFiles },
  );
}

/** Returns the document's stored full-size JPEGs in page order, once every edit is rendered. */
export async function readRenderedPages(page, documentId) {
  const encodedPages = await page.evaluate(async (id) => {
    const { services, importDocumentControls } = window.scanwrenDev;
    const { getRenderedPage, loadDocument } = await importDocumentControls();
    const { pages } = await loadDocument(services, id);
    return Promise.all(
      pages.map(async (reference) =>
        services.files.readBytes((await getRenderedPage(services, reference)).path),
      ),
    );
  }, documentId);
  return encodedPages.map((bytes) => Buffer.from(bytes));
}
