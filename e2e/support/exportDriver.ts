import { readFile } from 'node:fs/promises';

import { seedDocument } from './documentDriver';
import { createPagePhoto } from './documentScenes';
import { expect } from './fixtures';

/** Stores a document whose pages show their own page numbers, and returns its id. */
export async function seedNumberedDocument(page, title, pageCount, photoSize = { width: 480, height: 640 }) {
  const photos = await Promise.all(
    Array.from({ length: pageCount }, (_, index) => createPagePhoto({ pageNumber: index + 1, ...photoSize })),
  );
  return seedDocument(page, { title, photos });
}

/** Records downloads. The returned function waits for `expectedCount` new ones and returns them in order. */
export function recordDownloads(page) {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  return async (expectedCount) => {
    await expect.poll(() => downloads.length).toBe(expectedCount);
    return Promise.all(
      downloads.splice(0).map(async (download) => ({
        name: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      })),
    );
  };
}

/** Makes the gallery reject the first attempt to save each file whose name ends with one of `nameSuffixes`. */
export function injectSaveFailures(page, nameSuffixes) {
  return page.evaluate((suffixes) => {
    const { gallery } = window.scanwrenDev.services;
    const { saveImage } = gallery;
    gallery.saveImage = async (file) => {
      const index = suffixes.findIndex((suffix) => file.path.endsWith(suffix));
      if (index < 0) return saveImage(file);
      suffixes.splice(index, 1);
      throw new Error('ENOSPC');
    };
  }, nameSuffixes);
}

/** Suspends the copy of the file whose name ends with `nameSuffix` until the returned function is called. */
export async function suspendFileCopy(page, nameSuffix) {
  const resumeHandle = await page.evaluateHandle((suffix) => {
    const { files } = window.scanwrenDev.services;
    const { copyFile } = files;
    const { promise, resolve } = Promise.withResolvers();
    files.copyFile = async (sourcePath, targetPath) => {
      if (targetPath.endsWith(suffix)) await promise;
      return copyFile(sourcePath, targetPath);
    };
    return resolve;
  }, nameSuffix);
  return () => resumeHandle.evaluate((resume) => resume());
}

export function denyGalleryAccess(page) {
  return page.evaluate(() => {
    window.scanwrenDev.services.gallery.requestWriteAccess = async () => false;
  });
}
