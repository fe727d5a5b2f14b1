import { create } from 'zustand';

import type { Photo } from '@/domain/documents/types';

/** `pendingPhoto` is the temporary copy of a shared image, which the Scanner decodes and deletes. */
export const useIncomingImageStore = create<{ pendingPhoto: Photo | null }>(() => ({ pendingPhoto: null }));
