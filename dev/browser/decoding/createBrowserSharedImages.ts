import type { SharedImageSource } from '@/platform/decoding/types';

/** Treats an image that is pasted into the page or dropped on it as one shared from another app. */
export function createBrowserSharedImages(): SharedImageSource {
  const listeners = new Set<() => void>();
  let pendingFile: File | undefined;

  function receiveFile(event: Event, transfer: DataTransfer | null) {
    if (!transfer?.files.length) return;
    // Otherwise the browser replaces the app with the dropped file.
    event.preventDefault();
    pendingFile = transfer.files[0];
    for (const listener of [...listeners]) listener();
  }

  document.addEventListener('dragover', (event) => event.preventDefault());
  document.addEventListener('drop', (event) => receiveFile(event, event.dataTransfer));
  document.addEventListener('paste', (event) => {
    // Office apps copy text together with a picture of it.
    if (!document.activeElement?.matches('input, textarea')) receiveFile(event, event.clipboardData);
  });

  return {
    hasImage: () => pendingFile !== undefined,
    async takeImage() {
      const file = pendingFile;
      pendingFile = undefined;
      return file ? URL.createObjectURL(file) : null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
