import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { deleteExpiredFiles } from '@/services/sharing/temporaryFiles';

/** Keeps the file system work off the launch path. */
const LAUNCH_DELAY_MS = 1000;

/** Deletes expired temporary files after launch and on each return to the app. */
export function useSharedFileCleanup(): void {
  const { appState, files } = useServices();

  useEffect(() => {
    // A failed deletion is repeated on the next return.
    const runCleanup = () => void deleteExpiredFiles(files).catch(() => undefined);
    const timer = setTimeout(runCleanup, LAUNCH_DELAY_MS);
    const unsubscribe = appState.subscribe((status) => {
      if (status === 'active') runCleanup();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, files]);
}
