import { launchImageLibraryAsync } from 'expo-image-picker';

import { runWithSystemUi } from '@/services/systemUi';

/** Returns the URI of the picker's temporary copy, which the caller deletes, or null when cancelled. */
export async function pickImageUri(): Promise<string | null> {
  // At quality 1 the picker copies the file instead of compressing it again.
  const { assets } = await runWithSystemUi(() =>
    launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }),
  );
  return assets?.[0].uri ?? null;
}
