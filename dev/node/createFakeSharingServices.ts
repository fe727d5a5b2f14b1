import { basename } from 'node:path';

import type { FileStore } from '@/platform/files/types';
import type { SharingServices, StagedFile } from '@/platform/sharing/types';

interface ReceivedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Records the files that the gallery, the share sheet and the companion app receive. */
export function createFakeSharingServices(files: FileStore) {
  const savedFiles: ReceivedFile[] = [];
  const sharedFiles: ReceivedFile[] = [];
  const companionFiles: ReceivedFile[] = [];
  const receiveFiles = async (receivedFiles: ReceivedFile[], stagedFiles: StagedFile[]) => {
    for (const { path, mimeType } of stagedFiles) {
      receivedFiles.push({ name: basename(path), mimeType, bytes: await files.readBytes(path) });
    }
  };
  const services = {
    gallery: {
      requestWriteAccess: async () => true,
      saveImage: (stagedFile) => receiveFiles(savedFiles, [stagedFile]),
      openPermissionSettings: async () => undefined,
    },
    openShareSheet: (stagedFiles) => receiveFiles(sharedFiles, stagedFiles).then(() => true),
    companionApp: {
      sendImages: (stagedFiles) => receiveFiles(companionFiles, stagedFiles).then(() => true),
      openStorePage: async () => undefined,
    },
  } satisfies SharingServices;
  return { ...services, savedFiles, sharedFiles, companionFiles };
}
