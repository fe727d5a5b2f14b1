import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { WIDGET_COLORS } from '../plugins/widgetColors';
import { ENTRY_ACTIONS } from '../src/domain/entryPoints/entryActions';

const BRAND_DIRECTORY = path.join(__dirname, '../assets/brand');
const MARK_SVG = readFileSync(path.join(BRAND_DIRECTORY, 'mark.svg'), 'utf8');
const MARK_SIZE = 96;
const BRAND_COLOR = WIDGET_COLORS.light.primary;

function renderSvg(width: number, height: number, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
  );
}

/** The mark, centred, at `markRatio` of the image's side. */
function renderMark(size: number, markRatio: number, backgroundSvg = ''): Buffer {
  const offset = (size * (1 - markRatio)) / 2;
  const transform = `translate(${offset} ${offset}) scale(${(size * markRatio) / MARK_SIZE})`;
  return renderSvg(size, size, `${backgroundSvg}<g transform="${transform}">${MARK_SVG}</g>`);
}

/** The Android widget without labels, so that one image serves every language. Coordinates are in dp. */
function renderWidgetPreview(colors: typeof WIDGET_COLORS.light): Buffer {
  const density = 3;
  const buttonPitch = 68;
  const width = buttonPitch * ENTRY_ACTIONS.length + 6;
  const height = 70;
  const buttons = ENTRY_ACTIONS.map(
    ({ iconPath }, index) => `<g transform="translate(${5 + index * buttonPitch} 5)">
      <rect width="64" height="60" rx="12" fill="${index === 0 ? colors.primary : colors.button}"/>
      <path d="${iconPath}" transform="translate(18 16) scale(${28 / 24})" fill="none"
        stroke="${index === 0 ? '#fff' : colors.icon}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
    </g>`,
  );
  const card = `<rect width="${width}" height="${height}" rx="16" fill="${colors.background}"/>`;
  return renderSvg(
    width * density,
    height * density,
    `<g transform="scale(${density})">${card}${buttons.join('')}</g>`,
  );
}

const IMAGES = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': sharp(renderMark(1024, 0.68)).flatten({ background: BRAND_COLOR }),
  // Also the monochrome layer. The mark's corners stay inside the safe circle, 66/108 of the side.
  'adaptive-icon.png': sharp(renderMark(1024, 0.41)),
  'favicon.png': sharp(renderMark(96, 0.78, `<rect width="96" height="96" rx="20" fill="${BRAND_COLOR}"/>`)),
  'mark.png': sharp(renderMark(1024, 1)),
  'widget-preview-light.png': sharp(renderWidgetPreview(WIDGET_COLORS.light)),
  'widget-preview-dark.png': sharp(renderWidgetPreview(WIDGET_COLORS.dark)),
};

for (const [fileName, image] of Object.entries(IMAGES)) {
  void image.png({ compressionLevel: 9 }).toFile(path.join(BRAND_DIRECTORY, fileName));
}
