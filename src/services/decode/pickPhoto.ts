import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photo } from '@/domain/documents/types';
import { runWithSystemUi } from '@/services/systemUi';

/** Returns the picker's temporary copy, which the caller deletes, or null when cancelled. */
export async function pickPhoto(): Promise<Photo | null> {
  // At quality 1 the picker copies the file instead of compressing it again.
  const { assets } = await runWithSystemUi(() =>
    launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }),
  );
  return assets?.[0] ?? null;
}
