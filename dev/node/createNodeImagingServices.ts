import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { MAX_PAGE_LONG_SIDE } from '@/domain/documents/limits';
import { executePageTask } from '@/imaging/page/pageTasks';
import { ORIGINAL_QUALITY, type ImagingServices } from '@/platform/imaging/types';
import sharp from 'sharp';

import { loadNodeSkia } from './loadNodeSkia';

/** Runs page tasks on the calling thread, and decodes photos with sharp. */
export function createNodeImagingServices(): ImagingServices {
  return {
    loadSkia: loadNodeSkia,
    normalizePhoto: async (uri) =>
      sharp(await readFile(fileURLToPath(uri)))
        .autoOrient()
        .resize(MAX_PAGE_LONG_SIDE, MAX_PAGE_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: ORIGINAL_QUALITY * 100 })
        .toBuffer({ resolveWithObject: true })
        .then(
          ({ data, info }) => ({ bytes: new Uint8Array(data), width: info.width, height: info.height }),
          () => null,
        ),
    runPageTask: async (name, input) => executePageTask(await loadNodeSkia(), name, input),
  };
}
