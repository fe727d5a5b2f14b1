import { randomUUID } from 'expo-crypto';

import { deviceFileStore } from '@/platform/files/deviceFileStore';

import { TEMPORARY_IMAGE_DIRECTORY } from './types';

/** Returns the URI of a new file, which the caller deletes. */
export async function writeTemporaryImage(bytes: Uint8Array): Promise<string> {
  // Image loaders detect the encoding from the content, but the one on iOS requires a file extension.
  const path = `${TEMPORARY_IMAGE_DIRECTORY}/${randomUUID()}.jpg` as const;
  await deviceFileStore.writeBytes(path, bytes);
  return deviceFileStore.getUri(path);
}
