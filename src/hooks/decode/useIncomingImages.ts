import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { deleteOrphanedImages } from '@/services/decode/temporaryImages';
import { useEntryLinkStore } from '@/store/entryLinkStore';

/** Opens the Shared image screen for each incoming image. Call it once, under the root layout. */
export function useIncomingImages(): void {
  const { files, sharedImages } = useServices();
  // This cannot be deferred: later, the directories may hold an image that is in use.
  useEffect(() => void deleteOrphanedImages(files), [files]);
  useEffect(
    () =>
      sharedImages.subscribe(() =>
        useEntryLinkStore.setState({ pendingRoute: { name: 'shared-image', presentation: 'stack' } }),
      ),
    [sharedImages],
  );
}
