import { MAX_PAGE_LONG_SIDE } from '@/domain/documents/limits';
import { limitLongSide } from '@/domain/documents/pageGeometry';
import type { EncodedImage } from '@/imaging/page/pageTasks';
import { ORIGINAL_QUALITY } from '@/platform/imaging/types';

export async function normalizeBrowserPhoto(uri: string): Promise<EncodedImage | null> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob()).catch(() => null);
  if (!bitmap) return null;
  const { width, height } = limitLongSide(bitmap, MAX_PAGE_LONG_SIDE);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: ORIGINAL_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
