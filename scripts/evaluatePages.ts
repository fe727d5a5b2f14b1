import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import sharp, { type Sharp } from 'sharp';
import { z } from 'zod';

import { rotateQuad } from '@/domain/documents/pageGeometry';
import type { Quad } from '@/domain/geometry';
import { analyzeFrame } from '@/imaging/capture/analyzeFrame';

import { getIntersectionOverUnion } from './pages/getIntersectionOverUnion';
import { createNodeImagingServices } from '../dev/node/createNodeImagingServices';

const USAGE =
  'Usage: npm run eval:pages -- CORPUS_DIRECTORY [--output FILE] [--transform mirror|rotate|darken]';
const MIN_MATCH_IOU = 0.9;
const CAMERA_FRAME_LONG_SIDE = 640;

const pointSchema = z.object({ x: z.number(), y: z.number() });
const manifestSchema = z.array(
  z.object({
    file: z.string(),
    corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).nullish(),
  }),
);

const transformNameSchema = z.enum(['mirror', 'rotate', 'darken']);

interface Transform {
  transformImage: (image: Sharp) => Sharp;
  transformCorners: (corners: Quad) => Quad;
}

const TRANSFORMS: Record<z.infer<typeof transformNameSchema>, Transform> = {
  mirror: {
    transformImage: (image) => image.flop(),
    transformCorners: (corners) => corners.map(({ x, y }) => ({ x: 1 - x, y })).reverse() as Quad,
  },
  rotate: {
    transformImage: (image) => image.rotate(90),
    transformCorners: (corners) => rotateQuad(corners, 90),
  },
  darken: { transformImage: (image) => image.linear(0.4), transformCorners: (corners) => corners },
};

interface PhotoResult {
  file: string;
  /** Null for a photo without a page; undefined for an unlabelled one. */
  expectedCorners: Quad | null | undefined;
  corners: Quad | null;
  liveCorners: Quad | null;
}

const imaging = createNodeImagingServices();

async function loadPhoto(filePath: string, transform?: Transform): Promise<Uint8Array> {
  const photo = await imaging.normalizePhoto(pathToFileURL(filePath).href);
  if (!photo) throw new Error(`Cannot decode ${filePath}`);
  if (!transform) return photo.bytes;
  return transform.transformImage(sharp(photo.bytes)).png({ compressionLevel: 0 }).toBuffer();
}

async function detectLiveCorners(photoBytes: Uint8Array): Promise<Quad | null> {
  const { data, info } = await sharp(photoBytes)
    .resize(CAMERA_FRAME_LONG_SIDE, CAMERA_FRAME_LONG_SIDE, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return analyzeFrame(data, info.width, info.height, info.width).quad;
}

function printSummary(results: PhotoResult[], field: 'corners' | 'liveCorners'): void {
  const overlaps: number[] = [];
  for (const { file, expectedCorners, [field]: detected } of results) {
    if (!expectedCorners) continue;
    const overlap = detected ? getIntersectionOverUnion(detected, expectedCorners) : 0;
    if (overlap < MIN_MATCH_IOU) console.log(`MISS ${field} ${file}: IoU ${overlap.toFixed(2)}`);
    overlaps.push(overlap);
  }
  const negatives = results.filter(({ expectedCorners }) => expectedCorners === null);
  const falseDetections = negatives.filter((result) => result[field]);
  for (const { file } of falseDetections) console.log(`FALSE ${field} ${file}`);

  const matchCount = overlaps.filter((overlap) => overlap >= MIN_MATCH_IOU).length;
  const meanOverlap = overlaps.reduce((mean, overlap) => mean + overlap / overlaps.length, 0);
  console.log(
    `${field}: IoU >= ${MIN_MATCH_IOU} on ${matchCount}/${overlaps.length}, mean IoU ${meanOverlap.toFixed(3)}, ` +
      `false detections ${falseDetections.length}/${negatives.length}`,
  );
}

async function evaluatePages(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' }, transform: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const [corpusDirectory] = positionals;
  const transform = values.transform ? TRANSFORMS[transformNameSchema.parse(values.transform)] : undefined;
  const manifest = manifestSchema.parse(
    JSON.parse(readFileSync(join(corpusDirectory, 'manifest.json'), 'utf8')),
  );

  const results: PhotoResult[] = [];
  for (const { file, corners } of manifest) {
    const photoBytes = await loadPhoto(join(corpusDirectory, file), transform);
    results.push({
      file,
      expectedCorners: corners && transform ? transform.transformCorners(corners) : corners,
      corners: await imaging.runPageTask('detectCorners', photoBytes),
      liveCorners: await detectLiveCorners(photoBytes),
    });
  }
  if (values.output) {
    const entries = results.map(({ file, corners, liveCorners }) => ({ file, corners, liveCorners }));
    writeFileSync(values.output, `${JSON.stringify(entries, null, 2)}\n`);
  }
  printSummary(results, 'corners');
  printSummary(results, 'liveCorners');
}

evaluatePages().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
