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

/** Presses the centre of `locator`, holds for `holdMs` and moves by `offset`. The caller releases the button. */
export async function startDrag(locator, offset, holdMs = 0) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await locator.page().waitForTimeout(holdMs);
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 8 });
}

/** Makes `files.writeBytes` fail as on a full disk, or restores it. */
export function setDiskFull(page, isFull) {
  return page.evaluate((shouldFail) => {
    const { files } = window.scanwrenDev.services;
    window.originalWriteBytes ??= files.writeBytes;
    files.writeBytes = shouldFail ? () => Promise.reject(new Error('ENOSPC')) : window.originalWriteBytes;
  }, isFull);
}
