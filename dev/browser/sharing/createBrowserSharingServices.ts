import { getCompanionStoreUrl } from '@/platform/sharing/companionConfig';
import type { SharingServices, StagedFile } from '@/platform/sharing/types';

import { getBrowserFile } from '../browserFileStore';
import { downloadFile } from './downloadFile';

/** Chromium drops downloads beyond ten per second. */
const DOWNLOAD_INTERVAL_MS = 120;

/** Copies the content, because a download may outlast the temporary file. */
async function readStagedFile({ path, mimeType }: StagedFile): Promise<File> {
  const storedFile = await getBrowserFile(path);
  return new File([await storedFile.arrayBuffer()], storedFile.name, { type: mimeType });
}

async function downloadFiles(files: File[]): Promise<void> {
  for (const file of files) {
    downloadFile(file);
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  }
}

export function createBrowserSharingServices(): SharingServices {
  return {
    gallery: {
      requestWriteAccess: async () => true,
      saveImage: async (stagedFile) => downloadFiles([await readStagedFile(stagedFile)]),
      openPermissionSettings: async () => undefined,
    },
    async openShareSheet(stagedFiles, { title }) {
      const files = await Promise.all(stagedFiles.map(readStagedFile));
      if (navigator.canShare?.({ files })) {
        try {
          await navigator.share({ files, title });
          return true;
        } catch (error) {
          // Web Share also rejects some file types, and any call that comes long after the tap.
          if (error instanceof DOMException && error.name === 'AbortError') return false;
        }
      }
      await downloadFiles(files);
      return true;
    },
    companionApp: {
      sendImages: async () => false,
      openStorePage: async () => void window.open(getCompanionStoreUrl(), '_blank', 'noopener'),
    },
  };
}
