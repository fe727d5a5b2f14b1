import { tmpdir } from 'node:os';

import type { Photo } from '@/domain/documents/types';
import type { DecodeServices } from '@/services/decode/types';

import { createNodeFileStore } from './createNodeFileStore';
import { loadNodeSkia } from './loadNodeSkia';
import { nodeImageDecoder } from './nodeImageDecoder';

export function createNodeDecodeServices(): DecodeServices {
  return {
    files: createNodeFileStore(tmpdir()),
    loadImageDecoder: async () => nodeImageDecoder,
    loadSkia: loadNodeSkia,
  };
}

/** Describes a file as the picker does, which reports a size of 0 for one that is not an image. */
export async function createPickedPhoto(uri: string): Promise<Photo> {
  return { uri, ...(await nodeImageDecoder.getImageSize(uri).catch(() => ({ width: 0, height: 0 }))) };
}

/** A clock for the retry budget that other processes on the machine do not advance. */
export function getCpuTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}
