import { tmpdir } from 'node:os';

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

/** A clock for the retry budget that other processes on the machine do not advance. */
export function getCpuTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}
