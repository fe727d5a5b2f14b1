import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { deleteOrphanedImages } from '@/services/decode/temporaryImages';
import { useEntryLinkStore } from '@/store/entryLinkStore';

function openSharedImageScreen(): void {
  useEntryLinkStore.setState({ pendingRoute: { name: 'shared-image', presentation: 'stack' } });
}

/** Opens the Shared image screen for each incoming image. Call it once, under the root layout. */
export function useIncomingImages(): void {
  const { files, sharedImages } = useServices();
  // This cannot be deferred: later, the directories may hold an image that is in use.
  useEffect(() => void deleteOrphanedImages(files), [files]);
  useEffect(() => {
    // iOS keeps a share that a killed process did not take, and Android drops the link of one during launch.
    if (sharedImages.hasImage()) openSharedImageScreen();
    return sharedImages.subscribe(openSharedImageScreen);
  }, [sharedImages]);
}
