import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';

import { createNodeDecodeServices, createPickedPhoto } from '../../../../dev/node/createNodeDecodeServices';
import { createCodeImage } from '../../../../e2e/support/createCodeImage';
import {
  createBlankImage,
  createOversizedImage,
  createScreenshot,
  EAN_13_VALUE,
} from '../../../../e2e/support/decodeScenes';
import { decodeImage } from '../decodeImage';

const PRODUCT = { format: 'ean_13', value: EAN_13_VALUE };
const LINK = { format: 'qr_code', value: 'https://example.org' };

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'scanwren-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** The default clock is stopped, so that results do not depend on the speed of the machine. */
async function decodeBytes(bytes, options = {}, serviceOverrides = {}) {
  const filePath = join(temporaryDirectory, 'image');
  writeFileSync(filePath, bytes);
  const services = { ...createNodeDecodeServices(), ...serviceOverrides };
  return decodeImage(services, await createPickedPhoto(pathToFileURL(filePath).href), {
    getTimeMs: () => 0,
    ...options,
  });
}

async function overrideDecoder(methods) {
  const imageDecoder = await createNodeDecodeServices().loadImageDecoder();
  return { loadImageDecoder: async () => ({ ...imageDecoder, ...methods }) };
}

const createBlankPng = (width = 40, height = 40) => createBlankImage(width, height).png().toBuffer();

test.each([
  ['qr_code', 'Grüße, 世界'],
  ['ean_13', EAN_13_VALUE],
  ['ean_8', '96385074'],
  ['upc_a', '036000291452'],
  ['upc_e', '04252614'],
  ['code_128', 'Parcel-128'],
  ['code_39', 'AB/C+D'],
  ['code_39', '0CSSBD'],
  ['code_93', 'CODE-93'],
  ['itf', '15400141288763'],
  ['codabar', '40156'],
  ['aztec', 'Aztec ticket'],
  ['data_matrix', 'Data Matrix part'],
  ['pdf417', 'PDF417 boarding pass'],
])('reads a clean %s, %s, without loading Skia', async (format, value) => {
  const loadSkia = jest.fn();
  const outcome = await decodeBytes(await createCodeImage(value, format), {}, { loadSkia });
  expect(outcome).toEqual({ status: 'found', codes: [{ format, value }] });
  expect(loadSkia).not.toHaveBeenCalled();
});

describe('when the first pass finds nothing, the retries read', () => {
  const background = 'white';
  test.each([
    [
      'a dark-mode screenshot',
      PRODUCT,
      { barcolor: 'EEEEEE', backgroundcolor: '111111' },
      (png) => createScreenshot(png, { background: '#111' }),
    ],
    ['a black code on transparency', LINK, { backgroundcolor: undefined }, sharp],
    ['a white code on transparency', PRODUCT, { barcolor: 'FFFFFF', backgroundcolor: undefined }, sharp],
    ['a 1D code without a margin', PRODUCT, { padding: 0 }, sharp],
    ['a 2D code without a margin', LINK, { padding: 0 }, sharp],
    ['a long screenshot', LINK, { scale: 1 }, (png) => createScreenshot(png, { height: 8000, top: 7000 })],
    ['a rotated code in WebP', PRODUCT, { height: 6 }, (png) => sharp(png).rotate(33, { background }).webp()],
    ['a blurred greyscale JPEG', PRODUCT, {}, (png) => sharp(png).blur(1.2).toColourspace('b-w').jpeg()],
    ['a dark photo', PRODUCT, {}, (png) => sharp(png).linear(0.06, 10).jpeg()],
    [
      'a JPEG with EXIF rotation',
      PRODUCT,
      {},
      (png) => createScreenshot(png, { top: 900 }).withMetadata({ orientation: 6 }).jpeg(),
    ],
    ['an encoding that Skia lacks', LINK, {}, (png) => sharp(png).avif({ effort: 0 })],
  ])('%s', async (_title, code, encoderOptions, createScene) => {
    const bytes = await createScene(
      await createCodeImage(code.value, code.format, encoderOptions),
    ).toBuffer();
    const outcome = await decodeBytes(bytes, {}, await overrideDecoder({ decodeFile: async () => [] }));
    expect(outcome).toEqual({ status: 'found', codes: [code] });
  });
});

test.each([
  ['text', 'notFound', () => createScreenshot(null, { width: 120, height: 72 }).toBuffer()],
  ['a single pixel', 'notFound', () => createBlankPng(1, 1)],
  ['an empty file', 'unreadable', () => Buffer.alloc(0)],
  ['a file that is not an image', 'unreadable', () => Buffer.from('%PDF-1.7')],
  ['a truncated image', 'unreadable', async () => (await createBlankPng()).subarray(0, -12)],
  ['an oversized image', 'tooLarge', createOversizedImage],
])('reports %s as %s', async (_title, status, createBytes) => {
  expect(await decodeBytes(await createBytes())).toEqual({ status });
});

test('reports progress and starts no retry after 3 s', async () => {
  const decodeSkiaImage = jest.fn(async () => []);
  const onProgress = jest.fn();
  const getTimeMs = () => decodeSkiaImage.mock.calls.length * 1500;
  const outcome = await decodeBytes(
    await createBlankPng(),
    { getTimeMs, onProgress },
    await overrideDecoder({ decodeSkiaImage }),
  );
  expect(outcome).toEqual({ status: 'notFound' });
  expect(decodeSkiaImage).toHaveBeenCalledTimes(2);
  expect(onProgress).toHaveBeenLastCalledWith(0.5);
});

test('starts no retry after cancellation', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await decodeBytes(await createBlankPng(), { signal: controller.signal, onProgress });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('discards a 1D value that only one retry reads', async () => {
  const decodeSkiaImage = jest
    .fn(async () => [])
    .mockResolvedValueOnce([{ type: 'ean13', data: EAN_13_VALUE }]);
  expect(await decodeBytes(await createBlankPng(), {}, await overrideDecoder({ decodeSkiaImage }))).toEqual({
    status: 'notFound',
  });
});

test('reports a failed retry instead of claiming that there is no code', async () => {
  const error = new Error('ENOSPC');
  const overrides = await overrideDecoder({ decodeSkiaImage: () => Promise.reject(error) });
  expect(await decodeBytes(await createBlankPng(), {}, overrides)).toEqual({ status: 'interrupted', error });
});
