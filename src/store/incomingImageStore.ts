import { create } from 'zustand';

/** `pendingUri` is the temporary copy of a shared image, which the Scanner decodes and deletes. */
export const useIncomingImageStore = create<{ pendingUri: string | null }>(() => ({ pendingUri: null }));
