import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';

import { resolveEntryRoute } from '@/domain/entryPoints/resolveEntryRoute';
import { deviceFileStore } from '@/platform/files/deviceFileStore';

import type { SharedImageSource } from './types';
import { writeTemporaryImage } from './writeTemporaryImage';

export const deviceSharedImages: SharedImageSource = {
  hasImage: () => getSharedPayloads().length > 0,
  async takeImage() {
    try {
      // Resolving a shared link would request it from the network.
      if (getSharedPayloads().some(({ shareType }) => shareType !== 'image')) return null;
      const contentUri = (await getResolvedSharedPayloadsAsync()).at(0)?.contentUri;
      return contentUri
        ? await writeTemporaryImage(await deviceFileStore.readExternalFile(contentUri))
        : null;
    } finally {
      // This also deletes the library's copy of the file.
      clearSharedPayloads();
    }
  },
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      if (resolveEntryRoute(url).name === 'shared-image') listener();
    });
    return () => subscription.remove();
  },
};
