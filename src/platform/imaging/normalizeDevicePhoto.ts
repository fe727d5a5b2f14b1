import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { SaveFormat } from 'expo-image-manipulator';

import { MAX_PAGE_LONG_SIDE } from '@/domain/documents/limits';
import { supportsTransparency } from '@/domain/documents/photoBytes';
import type { EncodedImage } from '@/imaging/page/pageTasks';

import { encodeImageFile } from './encodeImageFile';
import { ORIGINAL_QUALITY } from './types';
import { deviceFileStore } from '../files/deviceFileStore';

/** Android's JPEG encoder turns transparent pixels black, so such images stay PNG until Skia draws them on white. */
function selectFormat(uri: string): SaveFormat {
  const handle = new File(uri).open();
  try {
    return supportsTransparency(handle.readBytes(8)) ? SaveFormat.PNG : SaveFormat.JPEG;
  } finally {
    handle.close();
  }
}

export async function normalizeDevicePhoto(uri: string): Promise<EncodedImage | null> {
  const saveOptions = { format: selectFormat(uri), compress: ORIGINAL_QUALITY };
  // expo-image subsamples while it decodes; the manipulator alone would allocate 200 MB for a 50 MP photo.
  const source = await Image.loadAsync(
    { uri },
    { maxWidth: MAX_PAGE_LONG_SIDE, maxHeight: MAX_PAGE_LONG_SIDE },
  ).catch((error: Error) => {
    // Null would delete the page as damaged, although a later attempt can succeed.
    if (error.message.includes('OutOfMemoryError')) throw error;
    return null;
  });
  try {
    // The manipulator rejects an animated reference, but reads the first frame from the file.
    return source && (await encodeImageFile(deviceFileStore, source.isAnimated ? uri : source, saveOptions));
  } finally {
    source?.release();
    // loadAsync always writes to the disk cache, where a copy would outlive a deleted or incognito page.
    await Image.clearDiskCache();
  }
}
