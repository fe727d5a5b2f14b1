export function pickImage(app, buttonName, buffer) {
  return app.pickFiles(buttonName, { name: 'image.png', mimeType: 'image/png', buffer });
}

/** Delivers `buffer` to the page as a file, in a `paste` or `drop` event. */
export function shareImage(page, eventType, buffer) {
  return page.evaluate(
    ([type, base64]) => {
      const transfer = new DataTransfer();
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      transfer.items.add(new File([bytes], 'image.png', { type: 'image/png' }));
      document.dispatchEvent(
        type === 'paste'
          ? new ClipboardEvent(type, { clipboardData: transfer })
          : new DragEvent(type, { dataTransfer: transfer }),
      );
    },
    [eventType, buffer.toString('base64')],
  );
}

/** Delays the download of Skia, which keeps a decode in progress. Returns the function that resumes it. */
export async function suspendSkiaDownload(page) {
  let resumeDownload;
  const resumption = new Promise((resolve) => (resumeDownload = resolve));
  await page.route(/canvaskit.*\.wasm/, (route) => resumption.then(() => route.continue()));
  return resumeDownload;
}
