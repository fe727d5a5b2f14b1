import sharp from 'sharp';

import { canEncodeQrCode } from '@/domain/generator/qrCapacity';

import { loadNodeSkia } from '../../../../dev/node/loadNodeSkia';
import { decodeQrCode } from '../../../../e2e/support/generatorDecoder';
import { createLiveQrSymbol, createQrSymbol } from '../createQrSymbol';
import { renderQrPng } from '../renderQrPng';

test.each([
  ['one byte', 'a', 'M'],
  ['Hindi, Chinese and emoji', 'नमस्ते 你好 👩‍👩‍👧', 'M'],
  ['2,331 bytes', '字'.repeat(777), 'M'],
  ['2,332 bytes', `${'字'.repeat(777)}a`, 'L'],
  ['2,953 bytes', `${'字'.repeat(984)}a`, 'L'],
])('exports %s as a sharp PNG with a quiet zone', async (_, value, errorCorrectionLevel) => {
  const png = renderQrPng(await loadNodeSkia(), value);
  expect(await decodeQrCode(png)).toEqual({ value, errorCorrectionLevel });

  const { data, info } = await sharp(png).extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  const moduleSize = info.width / createQrSymbol(value, 0).moduleCount;
  const snapToModule = (coordinate) => coordinate - (coordinate % moduleSize);
  const getModuleOrigin = (index) =>
    snapToModule((index / info.width) | 0) * info.width + snapToModule(index % info.width);
  expect(info.width).toBeGreaterThanOrEqual(1024);
  expect(data.every((pixel, index) => pixel % 255 === 0 && pixel === data[getModuleOrigin(index)])).toBe(
    true,
  );
  expect(data.indexOf(0)).toBe(4 * moduleSize * (info.width + 1));
});

test.each(['\0', 'U', 'f', '0', '字'])(
  'a live symbol of repeated %j decodes despite its fixed mask',
  async (unit) => {
    const value = unit.repeat(900);
    const { moduleCount, path } = createLiveQrSymbol(value);
    const svg = `<svg viewBox="0 0 ${moduleCount} ${moduleCount}"><path d="${path}"/></svg>`;
    const png = await sharp(Buffer.from(svg))
      .resize(moduleCount * 3)
      .flatten({ background: 'white' })
      .png()
      .toBuffer();
    expect(await decodeQrCode(png)).toMatchObject({ value });
  },
);

test('capacity is counted in UTF-8 bytes', () => {
  expect(['', `${'😀'.repeat(738)}a`, `${'😀'.repeat(738)}ab`].map(canEncodeQrCode)).toEqual([
    false,
    true,
    false,
  ]);
});
