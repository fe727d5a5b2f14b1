import type { SkImage } from '@shopify/react-native-skia';

import type { PageFilter } from '@/domain/documents/types';

import { drawImage, getImageSize, type SkiaScope } from '../skia';

export function applyFilter(scope: SkiaScope, page: SkImage, filter: PageFilter): SkImage {
  'worklet';
  if (filter !== 'grayscale' && filter !== 'bw') return page;
  return drawImage(scope, getImageSize(page), (canvas, { skia, own }) => {
    const row = filter === 'bw' ? [3, 6, 1, 0, -4.5] : [0.3, 0.6, 0.1, 0, 0];
    const paint = own(skia.Paint());
    paint.setColorFilter(own(skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0])));
    canvas.drawImage(page, 0, 0, paint);
  });
}
