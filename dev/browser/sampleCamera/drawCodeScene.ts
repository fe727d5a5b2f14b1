import { getEncoderOptions } from '@/domain/getEncoderOptions';
import type { DecodedCode } from '@/domain/scan';

import { drawDesk, drawPaper, type SceneContext } from './drawDesk';

const LABEL_WIDTH = 290;

export const SAMPLE_CODES = {
  Link: { format: 'qr_code', value: 'https://example.org/menu?table=12' },
  'Wi-Fi': { format: 'qr_code', value: 'WIFI:T:WPA;S:Cafe Guest;P:espresso-2027;;' },
  Contact: {
    format: 'qr_code',
    value: 'MECARD:N:Front desk;ORG:Example Hotel;TEL:+12025550143;EMAIL:desk@example.org;;',
  },
  Event: {
    format: 'qr_code',
    value:
      'BEGIN:VEVENT\nSUMMARY:Spring concert\nDTSTART:20270305T180000Z\nDTEND:20270305T200000Z\nLOCATION:Town hall\nEND:VEVENT',
  },
  UPI: { format: 'qr_code', value: 'upi://pay?pa=corner.shop@example&pn=Corner%20Shop&am=249.00&cu=INR' },
  Product: { format: 'ean_13', value: '4006381333931' },
  'Seed phrase': { format: 'qr_code', value: `${'abandon '.repeat(11)}about` },
} satisfies Record<string, DecodedCode>;

export async function renderCode(code: DecodedCode): Promise<HTMLImageElement> {
  const { toSVG } = await import('bwip-js/generic');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(toSVG({ ...getEncoderOptions(code), padding: 10 }))}`;
  await image.decode();
  return image;
}

export function drawCodeScene(context: SceneContext, codeImage: HTMLImageElement): void {
  const height = (LABEL_WIDTH * codeImage.height) / codeImage.width;
  drawDesk(context);
  drawPaper(context, { width: LABEL_WIDTH, height, centerY: 594, angle: -0.07 }, () =>
    context.drawImage(codeImage, 0, 0, LABEL_WIDTH, height),
  );
}
