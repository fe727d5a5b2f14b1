import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { StoragePath } from '@/platform/files/types';

/** Returns the URI of `path` for an image view, or null until it is resolved. */
export function useFileUri(path: StoragePath | null): string | null {
  const { files } = useServices();
  const [resolved, setResolved] = useState<{ path: StoragePath; uri: string }>();
  useEffect(() => {
    if (!path) return;
    let isCurrent = true;
    files.getUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      // A newer render can replace the file before its URI is resolved.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [files, path]);
  return resolved?.path === path ? resolved.uri : null;
}
