import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createTaskQueue } from '@/domain/createTaskQueue';
import type { Photo } from '@/domain/documents/types';
import { receiveSharedImage } from '@/services/decode/receiveSharedImage';
import { deleteTemporaryImage } from '@/services/decode/temporaryImages';

/**
 * Holds the latest shared image: undefined while it loads, null when it is unreadable. Its file is deleted
 * when it is replaced or the screen closes, unless `claimImage` has passed it on, which succeeds only once.
 */
export function useSharedImage(): { image: Photo | null | undefined; claimImage(): Photo | null } {
  const services = useServices();
  const [image, setImage] = useState<Photo | null>();
  const ownedImageRef = useRef<Photo>(null);

  useEffect(() => {
    const enqueueTask = createTaskQueue();
    function replaceImage(nextImage: Photo | null) {
      if (ownedImageRef.current) void deleteTemporaryImage(services.files, ownedImageRef.current.uri);
      ownedImageRef.current = nextImage;
      setImage(nextImage);
    }
    const receiveImage = async () => replaceImage(await receiveSharedImage(services));
    void enqueueTask(receiveImage);
    const unsubscribe = services.sharedImages.subscribe(
      () =>
        void enqueueTask(async () => {
          // A link can arrive after its image was taken.
          if (services.sharedImages.hasImage()) await receiveImage();
        }),
    );
    return () => {
      unsubscribe();
      void enqueueTask(async () => replaceImage(null));
    };
  }, [services]);

  function claimImage() {
    const ownedImage = ownedImageRef.current;
    ownedImageRef.current = null;
    return ownedImage;
  }

  return { image, claimImage };
}
